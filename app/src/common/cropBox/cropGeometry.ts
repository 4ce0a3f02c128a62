import type { Point, Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";

/** How far from an edge a touch still takes it, in pixels. */
export const HANDLE_HIT_SLOP = 24;
const MIN_SIDE = 28;

/** Per axis: -1 for the start edge, 1 for the end edge. Both 0 moves the whole box. */
export type CropHandle = Point;

export interface CropLimits {
  bounds: Size;
  /** Width divided by height. */
  aspectRatio?: number;
}

function findEdge(
  position: number,
  start: number,
  length: number,
): number | null {
  "worklet";
  const offset = position - start;
  if (offset < -HANDLE_HIT_SLOP || offset > length + HANDLE_HIT_SLOP)
    return null;
  // The middle of even the smallest box moves it.
  const innerHitSlop = Math.min(HANDLE_HIT_SLOP, length / 4);
  if (offset < innerHitSlop) return -1;
  return offset > length - innerHitSlop ? 1 : 0;
}

export function findCropHandle(rect: Rect, point: Point): CropHandle | null {
  "worklet";
  const x = findEdge(point.x, rect.x, rect.w);
  const y = findEdge(point.y, rect.y, rect.h);
  return x === null || y === null ? null : { x, y };
}

/** Returns the greatest length of a span that grows at `edge`, or at both ends if `edge` is 0. */
function getMaxLength(
  start: number,
  length: number,
  edge: number,
  limit: number,
): number {
  "worklet";
  if (edge !== 0) return edge < 0 ? start + length : limit - start;
  return length + 2 * Math.min(start, limit - start - length);
}

/** Returns `rect` after `handle` was dragged by `offset`. All values are in pixels. */
export function dragCropHandle(
  rect: Rect,
  handle: CropHandle,
  offset: Point,
  { bounds, aspectRatio }: CropLimits,
): Rect {
  "worklet";
  if (handle.x === 0 && handle.y === 0) {
    return {
      x: clamp(rect.x + offset.x, 0, bounds.width - rect.w),
      y: clamp(rect.y + offset.y, 0, bounds.height - rect.h),
      w: rect.w,
      h: rect.h,
    };
  }
  const maxWidth = getMaxLength(rect.x, rect.w, handle.x, bounds.width);
  const maxHeight = getMaxLength(rect.y, rect.h, handle.y, bounds.height);
  let w = clamp(
    rect.w + handle.x * offset.x,
    Math.min(MIN_SIDE, rect.w),
    maxWidth,
  );
  let h = clamp(
    rect.h + handle.y * offset.y,
    Math.min(MIN_SIDE, rect.h),
    maxHeight,
  );
  if (aspectRatio) {
    const draggedWidth = Math.max(
      Math.abs(handle.x) * w,
      Math.abs(handle.y) * h * aspectRatio,
    );
    w = Math.min(draggedWidth, maxWidth, maxHeight * aspectRatio);
    h = w / aspectRatio;
  }
  return {
    x: rect.x - ((w - rect.w) * (1 - handle.x)) / 2,
    y: rect.y - ((h - rect.h) * (1 - handle.y)) / 2,
    w,
    h,
  };
}

export function toPixelRect(
  { x, y, w, h }: Rect,
  { width, height }: Size,
): Rect {
  "worklet";
  return { x: x * width, y: y * height, w: w * width, h: h * height };
}

/** The result stays from 0 to 1 despite rounding. */
export function toFractionRect(
  { x, y, w, h }: Rect,
  { width, height }: Size,
): Rect {
  "worklet";
  return {
    x: clamp(x / width, 0, 1),
    y: clamp(y / height, 0, 1),
    w: clamp(w / width, 0, 1),
    h: clamp(h / height, 0, 1),
  };
}
