import { transposeRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { GrayImage } from "../grayscale/GrayImage";
import { findComponents } from "./findComponents";

const MIN_LETTER_PIXELS = 5;
const MAX_SIZE_RATIO = 2;
/** Limits between two letters of a word, in letter sizes. */
const MAX_GAP = 0.5;
const MAX_MISALIGNMENT = 0.15;

export interface Letters {
  /** Ink shapes that are aligned with a similar neighbor, as letters are and noise seldom is. */
  letters: Rect[];
  /** Every ink shape, including punctuation and single digits. */
  components: Rect[];
  /** The median of the letters' longer sides, in pixels. */
  letterSize: number;
}

function getLongerSide({ w, h }: Rect): number {
  return Math.max(w, h);
}

function areSideBySide(first: Rect, second: Rect): boolean {
  const size = Math.min(first.h, second.h);
  const gap =
    Math.max(first.x, second.x) -
    Math.min(first.x + first.w, second.x + second.w);
  const misalignment = Math.min(
    Math.abs(first.y - second.y),
    Math.abs(first.y + first.h - second.y - second.h),
  );
  return (
    size >= MIN_LETTER_PIXELS &&
    Math.max(getLongerSide(first), getLongerSide(second)) <=
      MAX_SIZE_RATIO * size &&
    Math.abs(gap) <= MAX_GAP * size &&
    misalignment <= MAX_MISALIGNMENT * size
  );
}

/** Returns the indexes of the rectangles that have a neighbor on their left or right. */
function findHorizontalNeighbors(rects: readonly Rect[]): number[] {
  const sorted = rects
    .map((rect, index) => ({ rect, index }))
    .sort((first, second) => first.rect.y - second.rect.y);
  return sorted.flatMap(({ rect, index }, position) => {
    const indexes: number[] = [];
    for (let next = position + 1; ; next++) {
      const other = sorted[next];
      if (!other || other.rect.y > rect.y + rect.h / 2) return indexes;
      if (areSideBySide(rect, other.rect)) indexes.push(index, other.index);
    }
  });
}

/** Finds letters at any quarter turn without recognizing them. */
export function findLetters(image: GrayImage): Letters {
  const components = findComponents(image);
  const candidates = components.filter(
    (rect) => getLongerSide(rect) >= MIN_LETTER_PIXELS,
  );
  const indexes = new Set([
    ...findHorizontalNeighbors(candidates),
    ...findHorizontalNeighbors(candidates.map(transposeRect)),
  ]);
  const letters = candidates.filter((_, index) => indexes.has(index));
  return {
    letters,
    components,
    letterSize: getMedian(letters.map(getLongerSide)),
  };
}
