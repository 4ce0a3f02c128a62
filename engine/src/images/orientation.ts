import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Size } from "@sheaf/common/geometry/types";

/** By EXIF orientation: maps the stored unit square to the upright one, with y down. */
const UPRIGHT_MATRICES = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
} as const;

export type ExifOrientation = keyof typeof UPRIGHT_MATRICES;

export const UPRIGHT: ExifOrientation = 1;

/** Treats a missing or invalid tag as upright. */
export function toExifOrientation(value: number = UPRIGHT): ExifOrientation {
  return value in UPRIGHT_MATRICES ? (value as ExifOrientation) : UPRIGHT;
}

export function getCanvasUprightMatrix(orientation: ExifOrientation): Matrix {
  return UPRIGHT_MATRICES[orientation];
}

/** The same mapping with y up. */
export function getPdfUprightMatrix(orientation: ExifOrientation): Matrix {
  const [a, b, c, d, e, f] = UPRIGHT_MATRICES[orientation];
  return [a, -b, -c, d, c + e, 1 - d - f];
}

/** Converts a stored size to the upright size, or the reverse. */
export function orientSize(
  { width, height }: Size,
  orientation: ExifOrientation,
): Size {
  const swapsAxes = UPRIGHT_MATRICES[orientation][0] === 0;
  return swapsAxes ? { width: height, height: width } : { width, height };
}
