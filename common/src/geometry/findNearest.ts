import { getDistanceToRect, getRectCenter } from "./rects";
import type { Point, Rect } from "./types";

/** Decides between the overlapping boxes of tightly set lines. */
const CENTER_DISTANCE_WEIGHT = 0.01;

/** Returns the nearest item within `tolerance`; of equally near ones the last, which is drawn on top. */
export function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  tolerance: number,
): Item | null {
  "worklet";
  let nearest: Item | null = null;
  let nearestDistance = tolerance;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance > nearestDistance) continue;
    nearest = item;
    nearestDistance = distance;
  }
  return nearest;
}

export function findWord<Word extends { rect: Rect }>(
  words: readonly Word[],
  point: Point,
  tolerance: number,
): Word | null {
  "worklet";
  const getDistance = ({ rect }: Word): number =>
    getDistanceToRect(point, rect) +
    Math.abs(getRectCenter(rect).y - point.y) * CENTER_DISTANCE_WEIGHT;
  return findNearest(words, getDistance, tolerance);
}
