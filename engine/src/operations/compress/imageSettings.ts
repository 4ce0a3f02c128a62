import type { CompressOptions } from "@sheaf/common/tools/privacy/compressTool";

export interface ImageSettings {
  dpi: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
  /** Black and white text needs more pixels than grey text to stay legible. */
  bilevelDpi: number;
}

type FixedLevel = Exclude<CompressOptions["level"], "targetSize">;

export const LEVEL_SETTINGS: Record<FixedLevel, ImageSettings> = {
  light: { dpi: 150, quality: 85, bilevelDpi: 300 },
  recommended: { dpi: 110, quality: 70, bilevelDpi: 240 },
  strong: { dpi: 72, quality: 50, bilevelDpi: 200 },
};

/** What "Fit a size" chooses from, best first. Fifteen steps take four passes to bisect. */
export const TARGET_SIZE_STEPS: readonly ImageSettings[] = [
  { dpi: 300, quality: 85, bilevelDpi: 600 },
  { dpi: 250, quality: 85, bilevelDpi: 400 },
  { dpi: 210, quality: 85, bilevelDpi: 300 },
  { dpi: 180, quality: 85, bilevelDpi: 300 },
  LEVEL_SETTINGS.light,
  { dpi: 150, quality: 76, bilevelDpi: 300 },
  { dpi: 130, quality: 72, bilevelDpi: 300 },
  LEVEL_SETTINGS.recommended,
  { dpi: 105, quality: 58, bilevelDpi: 220 },
  { dpi: 96, quality: 52, bilevelDpi: 200 },
  { dpi: 84, quality: 50, bilevelDpi: 200 },
  LEVEL_SETTINGS.strong,
  { dpi: 72, quality: 35, bilevelDpi: 170 },
  { dpi: 60, quality: 30, bilevelDpi: 150 },
  { dpi: 50, quality: 22, bilevelDpi: 120 },
];
