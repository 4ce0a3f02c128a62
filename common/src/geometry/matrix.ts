import { getBoundingRect, getRectCorners } from "./rects";
import type { Point, Rect } from "./types";

/** An affine transform `[a, b, c, d, e, f]`, as in PDF and SVG. */
export type Matrix = readonly [number, number, number, number, number, number];

/** Returns the transform that applies `first`, then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d, e, f] = first;
  return [
    a * second[0] + b * second[2],
    a * second[1] + b * second[3],
    c * second[0] + d * second[2],
    c * second[1] + d * second[3],
    e * second[0] + f * second[2] + second[4],
    e * second[1] + f * second[3] + second[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint(
  { x, y }: Point,
  [a, b, c, d, e, f]: Matrix,
): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Returns the bounding rectangle of the transformed corners. */
export function transformRect(rect: Rect, matrix: Matrix): Rect {
  return getBoundingRect(
    getRectCorners(rect).map((corner) => transformPoint(corner, matrix)),
  );
}
