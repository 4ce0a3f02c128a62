import type { Point } from "./types";

export function toRadians(degrees: number): number {
  "worklet";
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  "worklet";
  return (radians * 180) / Math.PI;
}

/** Returns the direction from `start` to `end`, from -180 to 180 degrees clockwise as displayed. */
export function getDirectionDegrees(start: Point, end: Point): number {
  "worklet";
  return toDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

/** Returns the equivalent angle from -180 to 180. */
export function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
