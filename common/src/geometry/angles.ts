import type { Point } from "./types";

/** A skewed scan stays below this. */
const MIN_DIAGONAL_DEGREES = 10;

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

/** Whether a direction is clearly neither horizontal nor vertical. */
export function isDiagonal(degrees: number): boolean {
  const remainder = Math.abs(Math.round(degrees)) % 90;
  return Math.min(remainder, 90 - remainder) >= MIN_DIAGONAL_DEGREES;
}

/** Returns the equivalent angle from -180 to 180. */
export function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
