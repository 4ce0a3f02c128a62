import { getUnionRect, containsCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { hasWord, type Phrase } from "./findPhrases";
import { isOnSameRow } from "./sortByReadingOrder";

const MIN_COLUMN_COUNT = 3;
// Lengths are in points.
const EDGE_TOLERANCE = 2;
const MAX_ROW_GAP = 8;

function isCellAbove(upper: Rect, lower: Rect): boolean {
  return (
    upper.y < lower.y &&
    lower.y - upper.y - upper.h <= MAX_ROW_GAP &&
    Math.hypot(upper.x - lower.x, upper.w - lower.w) <= EDGE_TOLERANCE
  );
}

/** Returns the first widget of the table column that `rect` is in, or null if it is not below one. */
export function findColumnTop(
  rect: Rect,
  phrases: Phrase[],
  widgetRects: Rect[],
): Rect | null {
  const row = widgetRects.filter((other) => isOnSameRow(other, rect));
  if (row.length < MIN_COLUMN_COUNT) return null;
  const bounds = getUnionRect(row);
  if (
    phrases.some(
      (phrase) => hasWord(phrase.text) && containsCenter(bounds, phrase.rect),
    )
  )
    return null;
  const above = widgetRects.find((other) => isCellAbove(other, rect));
  return above ? (findColumnTop(above, phrases, widgetRects) ?? above) : null;
}
