import type { Point, Rect } from "./types";

export function getRectCenter({ x, y, w, h }: Rect): Point {
  "worklet";
  return { x: x + w / 2, y: y + h / 2 };
}

/** Returns the top-left, top-right, bottom-right and bottom-left corners. */
export function getRectCorners({
  x,
  y,
  w,
  h,
}: Rect): [Point, Point, Point, Point] {
  "worklet";
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

/** `rects` must not be empty. A point counts as a rectangle without area. */
export function getUnionRect(rects: readonly (Point & Partial<Rect>)[]): Rect {
  "worklet";
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, w = 0, h = 0 } of rects) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + w);
    bottom = Math.max(bottom, y + h);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** `points` must not be empty. */
export function getBoundingRect(points: readonly Point[]): Rect {
  "worklet";
  return getUnionRect(points);
}

/** Moves every edge outwards by `margin`, or inwards if it is negative. */
export function inflateRect({ x, y, w, h }: Rect, margin: number): Rect {
  "worklet";
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function containsPoint({ x, y, w, h }: Rect, point: Point): boolean {
  "worklet";
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** Returns the shared area, or null if there is none. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  "worklet";
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const w = Math.min(first.x + first.w, second.x + second.w) - x;
  const h = Math.min(first.y + first.h, second.y + second.h) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/** Returns 0 for a point inside the rectangle. */
export function getDistanceToRect(point: Point, { x, y, w, h }: Rect): number {
  "worklet";
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - w),
    Math.max(y - point.y, 0, point.y - y - h),
  );
}

export function transposeRect({ x, y, w, h }: Rect): Rect {
  "worklet";
  return { x: y, y: x, w: h, h: w };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

export function scaleRect({ x, y, w, h }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, w: w * scale, h: h * scale };
}

/** Returns the union of the items' rectangles. `items` must not be empty. */
export function getBounds(items: readonly { rect: Rect }[]): Rect {
  return getUnionRect(items.map(({ rect }) => rect));
}

export function getArea({ w, h }: Rect): number {
  "worklet";
  return w * h;
}

export function containsCenter(outer: Rect, inner: Rect): boolean {
  return containsPoint(outer, getRectCenter(inner));
}
