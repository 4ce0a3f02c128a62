import type { Size } from "./types";

/** Portrait, in points. */
const PAPER_SIZES = {
  a3: { width: 841.89, height: 1190.55 },
  a4: { width: 595.28, height: 841.89 },
  a5: { width: 419.53, height: 595.28 },
  letter: { width: 612, height: 792 },
  legal: { width: 612, height: 1008 },
  tabloid: { width: 792, height: 1224 },
} satisfies Record<string, Size>;

export type PaperName = keyof typeof PAPER_SIZES;

export const PAGE_ORIENTATIONS = ["portrait", "landscape"] as const;
export type PageOrientation = (typeof PAGE_ORIENTATIONS)[number];

export function getPaperSize(
  paperName: PaperName,
  orientation: PageOrientation = "portrait",
): Size {
  const { width, height } = PAPER_SIZES[paperName];
  return orientation === "portrait"
    ? { width, height }
    : { width: height, height: width };
}

export const ORIENTATION_CHOICES = ["auto", ...PAGE_ORIENTATIONS] as const;
