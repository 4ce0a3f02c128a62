import type { Point, Rect } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";

const MAX_ZOOM = 6;

/** The part of a picture that the crop stage shows. All values are fractions of the picture. */
export interface CropWindow extends Point {
  side: number;
}

export const FULL_WINDOW: CropWindow = { x: 0, y: 0, side: 1 };

/** Keeps the point that was under `startFocus` under `focus`. Both are fractions of the stage. */
export function zoomWindow(
  start: CropWindow,
  scale: number,
  startFocus: Point,
  focus: Point,
): CropWindow {
  "worklet";
  const side = clamp(start.side / scale, 1 / MAX_ZOOM, 1);
  return {
    x: clamp(start.x + startFocus.x * start.side - focus.x * side, 0, 1 - side),
    y: clamp(start.y + startFocus.y * start.side - focus.y * side, 0, 1 - side),
    side,
  };
}

/** Converts `frame` from fractions of the window to fractions of the picture. */
export function toPictureBox(frame: Rect, { x, y, side }: CropWindow): Rect {
  return {
    x: x + frame.x * side,
    y: y + frame.y * side,
    w: frame.w * side,
    h: frame.h * side,
  };
}
