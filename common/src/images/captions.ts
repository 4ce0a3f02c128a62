import * as z from "zod";
import { colorSchema } from "../color/colorSchema";
import { BLACK, WHITE } from "../color/namedColors";
import type { Size } from "../geometry/types";
import { getContrastRatio } from "../color/getContrastRatio";
import { FONT_FAMILIES, TEXT_ALIGNMENTS } from "../text/textStyle";
import { stampTextSchema } from "../tools/layout/layoutOptions";

const SHORT_SIDE_POINTS = 400;
const MAX_WIDTH_FRACTION = 0.94;
/** The contrast with black above which a colour gets a black outline. */
const LIGHT_COLOR_CONTRAST = 7;

export const CAPTION_FONT_SIZE_RANGE = { min: 4, max: 288 };
/** The width of the stroke behind the letters, in font sizes. */
export const CAPTION_OUTLINE_RATIO = 0.09;

/** In fractions of the picture. */
export const markCenterSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});

export const captionSchema = z.object({
  text: stampTextSchema,
  center: markCenterSchema.default({ x: 0.5, y: 0.5 }),
  /** Clockwise, in degrees. */
  rotation: z.number().default(0),
  /** In the points of `getSizeInPoints`. */
  fontSize: z
    .number()
    .min(CAPTION_FONT_SIZE_RANGE.min)
    .max(CAPTION_FONT_SIZE_RANGE.max)
    .default(48),
  fontFamily: z.enum(FONT_FAMILIES).default("sans"),
  bold: z.boolean().default(true),
  italic: z.boolean().default(false),
  align: z.enum(TEXT_ALIGNMENTS).default("center"),
  color: colorSchema.default(WHITE),
  hasOutline: z.boolean().default(true),
});

export type Caption = z.infer<typeof captionSchema>;

/** Treats a picture as a page, so that a font size looks the same at every resolution. */
export function getSizeInPoints({ width, height }: Size): Size {
  const pointsPerPixel = SHORT_SIDE_POINTS / Math.min(width, height);
  return { width: width * pointsPerPixel, height: height * pointsPerPixel };
}

/** In points. Longer lines wrap. */
export function getMaxCaptionWidth(pictureSize: Size): number {
  return getSizeInPoints(pictureSize).width * MAX_WIDTH_FRACTION;
}

export function getOutlineColor(textColor: string): string {
  return getContrastRatio(textColor, BLACK) > LIGHT_COLOR_CONTRAST
    ? BLACK
    : WHITE;
}
