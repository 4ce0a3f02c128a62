import * as z from "zod";
import type { Size } from "../../geometry/types";
import { defineTool, type OptionIssue } from "../ToolDefinition";
import { BATCH_IMAGE_TOOL, IMAGE_TOOL } from "./imageToolDefaults";

export const MAX_ENLARGED_MEGAPIXELS = 50;
export const UPSCALE_FACTORS = [2, 4] as const;
/** The longest side that every output format and canvas allows. */
const MAX_SIDE_PIXELS = 16_383;
export const MAX_RESIZE_PERCENT = 200;

const sideSchema = z
  .int("IMAGE_SIDE_INVALID")
  .min(1)
  .max(MAX_SIDE_PIXELS)
  .nullable()
  .default(null);

const resizeSchema = z.object({
  /** Applies when `width` and `height` are both null. */
  percent: z.number().min(1).max(MAX_RESIZE_PERCENT).default(50),
  /** In pixels. A null side follows from the other. */
  width: sideSchema,
  height: sideSchema,
  /** Whether a picture is fitted within `width` and `height`, instead of stretched to them. */
  keepsAspectRatio: z.boolean().default(true),
});

export type ResizeImageOptions = z.infer<typeof resizeSchema>;

export const resizeImageTool = defineTool<ResizeImageOptions>({
  ...BATCH_IMAGE_TOOL,
  id: "resize-image",
  optionsSchema: resizeSchema,
});

export const upscaleImageTool = defineTool({
  ...IMAGE_TOOL,
  id: "upscale-image",
  optionsSchema: z.object({ factor: z.literal(UPSCALE_FACTORS).default(2) }),
});

export function scalePixelSize({ width, height }: Size, factor: number): Size {
  return {
    width: Math.max(1, Math.round(width * factor)),
    height: Math.max(1, Math.round(height * factor)),
  };
}

export function getResizedSize(
  source: Size,
  { percent, width, height, keepsAspectRatio }: ResizeImageOptions,
): Size {
  if (width === null && height === null)
    return scalePixelSize(source, percent / 100);
  if (width !== null && height !== null && !keepsAspectRatio)
    return { width, height };
  return scalePixelSize(
    source,
    Math.min(
      (width ?? Infinity) / source.width,
      (height ?? Infinity) / source.height,
    ),
  );
}

/** Returns the reason why `source` cannot grow to `output`, if any. */
export function findEnlargementIssue(
  source: Size,
  { width, height }: Size,
): OptionIssue | null {
  const maxPixelCount = Math.max(
    MAX_ENLARGED_MEGAPIXELS * 1e6,
    source.width * source.height,
  );
  if (width * height <= maxPixelCount) return null;
  return {
    optionName: "",
    code: "IMAGE_OUTPUT_TOO_LARGE",
    message: `output size ${width}x${height} exceeds ${MAX_ENLARGED_MEGAPIXELS} megapixels`,
    details: { maximum: MAX_ENLARGED_MEGAPIXELS },
  };
}
