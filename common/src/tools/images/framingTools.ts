import * as z from "zod";
import { UNIT_SQUARE } from "../../geometry/createRect";
import { fitInRect } from "../../geometry/fitInRect";
import type { Rect, Size } from "../../geometry/types";
import { MIME_TYPES } from "../../mimeTypes";
import { defineTool } from "../ToolDefinition";
import { IMAGE_TOOL } from "./imageToolDefaults";

export const CROP_RATIOS = [
  "free",
  "original",
  "1:1",
  "4:5",
  "4:3",
  "3:4",
  "3:2",
  "2:3",
  "16:9",
  "9:16",
] as const;
export type CropRatio = (typeof CROP_RATIOS)[number];

const offsetSchema = z.number().min(0).lt(1);
const extentSchema = z.number().positive().max(1);

/** In fractions of the upright picture. Null is the largest centred box. */
const boxSchema = z
  .object({
    x: offsetSchema,
    y: offsetSchema,
    w: extentSchema,
    h: extentSchema,
  })
  .nullable()
  .default(null);

export const cropImageTool = defineTool({
  ...IMAGE_TOOL,
  id: "crop-image",
  optionsSchema: z.object({
    box: boxSchema,
    /** Applies when `box` is null. */
    ratio: z.enum(CROP_RATIOS).default("1:1"),
  }),
});

export const circleCropTool = defineTool({
  ...IMAGE_TOOL,
  id: "circle-crop",
  outputType: MIME_TYPES.png,
  optionsSchema: z.object({ box: boxSchema }),
});

const rotateSchema = z.object({
  /** Clockwise, before the flips. */
  degrees: z.literal([0, 90, 180, 270]).default(90),
  flipsHorizontally: z.boolean().default(false),
  flipsVertically: z.boolean().default(false),
});

export type RotateImageOptions = z.infer<typeof rotateSchema>;

export const rotateImageTool = defineTool<RotateImageOptions>({
  ...IMAGE_TOOL,
  id: "rotate-image",
  optionsSchema: rotateSchema,
});

/** Returns width divided by height. */
export function getAspectRatio(ratio: CropRatio, source: Size): number {
  const [width = 1, height] = ratio.split(":").map(Number);
  return height ? width / height : source.width / source.height;
}

/** Returns the largest centred box of `ratio`, in fractions of `source`. */
export function getCenteredBox(ratio: CropRatio, source: Size): Rect {
  const width = getAspectRatio(ratio, source);
  return fitInRect(
    { width, height: source.width / source.height },
    UNIT_SQUARE,
  );
}

/** Whole pixels, so that cropping resamples nothing. */
export function getCropRegion(box: Rect, { width, height }: Size): Rect {
  const w = Math.max(1, Math.round(Math.min(box.w, 1 - box.x) * width));
  const h = Math.max(1, Math.round(Math.min(box.h, 1 - box.y) * height));
  return {
    x: Math.min(Math.round(box.x * width), width - w),
    y: Math.min(Math.round(box.y * height), height - h),
    w,
    h,
  };
}
