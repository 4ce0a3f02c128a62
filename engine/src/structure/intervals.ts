import { getArea } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";

/** A stretch of one axis, in points. */
export interface Interval {
  start: number;
  end: number;
}

export function getXInterval({ x, w }: Rect): Interval {
  return { start: x, end: x + w };
}

export function getYInterval({ y, h }: Rect): Interval {
  return { start: y, end: y + h };
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

/** Negative if the intervals overlap. */
export function getGap(first: Interval, second: Interval): number {
  return Math.max(first.start, second.start) - Math.min(first.end, second.end);
}

export function getHorizontalGap(first: Rect, second: Rect): number {
  return getGap(getXInterval(first), getXInterval(second));
}

export function getVerticalGap(first: Rect, second: Rect): number {
  return getGap(getYInterval(first), getYInterval(second));
}

/** Returns the intervals between ascending `edges`. */
export function toIntervals(edges: readonly number[]): Interval[] {
  return edges.slice(1).map((end, index) => ({ start: edges[index]!, end }));
}

/** Returns the index of the interval between `edges` that holds `position`, or of the nearest. */
export function findIntervalIndex(
  edges: readonly number[],
  position: number,
): number {
  let index = 0;
  while (index < edges.length - 2 && position >= edges[index + 1]!) index++;
  return index;
}

export function coversMostOfPage(rect: Rect, { width, height }: Size): boolean {
  return getArea(rect) >= (width * height) / 2;
}

export function getSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}
