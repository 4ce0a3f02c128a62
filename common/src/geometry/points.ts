import { toRadians } from "./angles";
import type { Point } from "./types";

export function interpolatePoints(
  start: Point,
  end: Point,
  ratio: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
  };
}

/** Rotates clockwise. */
export function rotatePoint(
  point: Point,
  center: Point,
  degrees: number,
): Point {
  "worklet";
  const angle = toRadians(degrees);
  const [dx, dy] = [point.x - center.x, point.y - center.y];
  return {
    x: center.x + dx * Math.cos(angle) - dy * Math.sin(angle),
    y: center.y + dx * Math.sin(angle) + dy * Math.cos(angle),
  };
}
