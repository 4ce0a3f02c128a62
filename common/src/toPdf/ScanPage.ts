import * as z from "zod";
import type { Point } from "../geometry/types";

export const SCAN_FILTERS = ["clean", "gray", "blackWhite", "none"] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** Clockwise from the top left, as fractions of the upright photo's width and height. */
export type Quadrilateral = [Point, Point, Point, Point];

export const WHOLE_PHOTO: Quadrilateral = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The cross product of two edges of 5% of the photo at a right angle. */
const MIN_CORNER_CROSS_PRODUCT = 0.0025;

/** Whether `corners` are clockwise, convex and far enough apart to be straightened. */
export function isConvexQuadrilateral(corners: Quadrilateral): boolean {
  "worklet";
  let [, , first, second] = corners;
  for (const third of corners) {
    const crossProduct =
      (second.x - first.x) * (third.y - second.y) -
      (second.y - first.y) * (third.x - second.x);
    if (crossProduct < MIN_CORNER_CROSS_PRODUCT) return false;
    first = second;
    second = third;
  }
  return true;
}

const fractionSchema = z.number().min(0).max(1);
const cornerSchema = z.object({ x: fractionSchema, y: fractionSchema });

export const scanPageSchema = z.object({
  /** Detected when absent. */
  corners: z
    .tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema])
    .refine(isConvexQuadrilateral)
    .optional(),
  /** Clockwise, after straightening. */
  quarterTurns: z.int().min(0).max(3).default(0),
});

export type ScanPage = z.infer<typeof scanPageSchema>;
