import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";

const PIXELS_PER_INCH = 96;
const TWIPS_PER_POINT = 20;

export function toTwips(points: number): number {
  return Math.round(points * TWIPS_PER_POINT);
}

export function toHalfPoints(points: number): number {
  return Math.round(points * 2);
}

/** HTML and the docx library size pictures in CSS pixels. */
export function toPixels(points: number): number {
  return Math.max(1, Math.round((points * PIXELS_PER_INCH) / POINTS_PER_INCH));
}
