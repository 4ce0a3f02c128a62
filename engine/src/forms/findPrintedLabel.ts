import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Phrase } from "./findPhrases";
import { isOnSameRow } from "./sortByReadingOrder";

/** In points. */
const MAX_VERTICAL_GAP = 14;
const MAX_CAPTION_GAP = 20;
const ALIGNMENT_TOLERANCE = 12;
const LINE_JOIN_TOLERANCE = 2;

// A candidate's cost is its gap, weighted by how often forms put a label there.
const LEFT_GAP_WEIGHT = 0.25;
const MAX_LEFT_COST = 12;
const LEFT_PENALTY = 3;
const BELOW_PENALTY = 8;
const TOGGLE_PENALTY = MAX_CAPTION_GAP;

interface LabelTarget {
  rect: Rect;
  /** Check boxes and radio buttons are usually captioned on their right. */
  isToggle: boolean;
}

function getRowCost(
  label: Rect,
  { rect, isToggle }: LabelTarget,
  rowRects: Rect[],
): number {
  if (label.x > getRectCenter(rect).x) {
    const gap = label.x - rect.x - rect.w;
    return isToggle && gap <= MAX_CAPTION_GAP ? gap - TOGGLE_PENALTY : Infinity;
  }
  if (label.x > rect.x) return 0;
  const isObstructed = rowRects.some(({ x }) => x > label.x && x < rect.x);
  const gap = Math.max(0, rect.x - label.x - label.w);
  // The small remainder keeps the nearer of two distant labels cheaper.
  const cost = Math.min(gap * LEFT_GAP_WEIGHT, MAX_LEFT_COST + gap / 1000);
  return isObstructed ? Infinity : cost + LEFT_PENALTY;
}

function getColumnCost(label: Rect, { rect }: LabelTarget): number {
  const startsOverField =
    label.x >= rect.x - ALIGNMENT_TOLERANCE && label.x < rect.x + rect.w;
  const isAbove = label.y < rect.y;
  const gap = isAbove ? rect.y - label.y - label.h : label.y - rect.y - rect.h;
  if (!startsOverField || gap > MAX_VERTICAL_GAP) return Infinity;
  const overhang = label.x + label.w - rect.x - rect.w - ALIGNMENT_TOLERANCE;
  const indent = Math.abs(label.x - rect.x) / rect.w;
  return (
    Math.max(0, gap) +
    Math.max(0, overhang) +
    indent +
    (isAbove ? 0 : BELOW_PENALTY)
  );
}

/** Returns the printed text that most likely names a widget, or null. */
export function findPrintedLabel(
  target: LabelTarget,
  phrases: Phrase[],
  widgetRects: Rect[],
): string | null {
  const rowRects = widgetRects.filter((rect) => isOnSameRow(rect, target.rect));
  const label = findNearest(
    phrases,
    ({ rect }) =>
      isOnSameRow(rect, target.rect)
        ? getRowCost(rect, target, rowRects)
        : getColumnCost(rect, target),
    Number.MAX_VALUE,
  );
  if (!label || isOnSameRow(label.rect, target.rect))
    return label?.text ?? null;
  // A column's heading often wraps.
  const previousLine = phrases.find(
    ({ rect }) =>
      Math.hypot(rect.x - label.rect.x, rect.y + rect.h - label.rect.y) <
      LINE_JOIN_TOLERANCE,
  );
  return previousLine ? `${previousLine.text} ${label.text}` : label.text;
}
