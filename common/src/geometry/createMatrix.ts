import { toRadians } from "./angles";
import type { Matrix } from "./matrix";
import type { Point, Rect } from "./types";

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Returns the scale and translation that map `source` onto `target`. */
export function getRectToRectMatrix(source: Rect, target: Rect): Matrix {
  const [scaleX, scaleY] = [target.w / source.w, target.h / source.h];
  return [
    scaleX,
    0,
    0,
    scaleY,
    target.x - source.x * scaleX,
    target.y - source.y * scaleY,
  ];
}

/** Turns the x axis towards the y axis: counterclockwise in PDF space, clockwise as displayed. */
export function getRotationMatrix(degrees: number, { x, y }: Point): Matrix {
  const radians = toRadians(degrees);
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return [cos, sin, -sin, cos, x - x * cos + y * sin, y - x * sin - y * cos];
}
