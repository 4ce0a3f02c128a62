import type { Point, Rect, Size } from "./types";

export const EMPTY_RECT: Rect = { x: 0, y: 0, w: 0, h: 0 };

export const UNIT_SQUARE: Rect = { x: 0, y: 0, w: 1, h: 1 };

/** Returns the rectangle of `size` whose top-left corner is the origin. */
export function toOriginRect({ width, height }: Size): Rect {
  "worklet";
  return { x: 0, y: 0, w: width, h: height };
}

export function createCenteredRect(center: Point, w: number, h: number): Rect {
  "worklet";
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}
