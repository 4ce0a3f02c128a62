import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { hasWord, type Phrase } from "./findPhrases";
import { isOnSameRow } from "./sortByReadingOrder";

/** In points. */
const MAX_VERTICAL_GAP = 14;
const MAX_CAPTION_GAP = 20;
const ALIGNMENT_TOLERANCE = 12;
const EDGE_TOLERANCE = 2;
const MAX_LINE_GAP = 4;
const MAX_JOINED_LINE_COUNT = 3;
/** Unlike "b Dividends", which starts with the letter of its item. */
const MID_SENTENCE_START = /^\(?\p{Ll}{2}/u;

// A candidate's cost is its gap, weighted by how often forms put a label there.
const LEFT_GAP_WEIGHT = 0.25;
const MAX_LEFT_COST = 12;
const LEFT_PENALTY = 3;
const BELOW_PENALTY = 8;
const OBSTRUCTION_PENALTY = 25;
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
  lineNumberEnd: number,
): number {
  if (label.x > getRectCenter(rect).x) {
    const gap = label.x - rect.x - rect.w;
    return isToggle && gap <= MAX_CAPTION_GAP ? gap - TOGGLE_PENALTY : Infinity;
  }
  if (label.x > rect.x) return 0;
  const hasLineNumber = rect.x - lineNumberEnd < ALIGNMENT_TOLERANCE;
  const isObstructed =
    !hasLineNumber && rowRects.some(({ x }) => x > label.x && x < rect.x);
  const labelEnd = label.x + label.w;
  const gap = Math.max(0, rect.x - Math.max(labelEnd, lineNumberEnd));
  return (
    Math.min(gap * LEFT_GAP_WEIGHT, MAX_LEFT_COST) +
    (isObstructed ? OBSTRUCTION_PENALTY : LEFT_PENALTY) +
    // This keeps the nearer of two distant labels cheaper.
    (rect.x - labelEnd) / 1000
  );
}

function areCentered(first: Rect, second: Rect): boolean {
  return (
    Math.abs(getRectCenter(first).x - getRectCenter(second).x) < EDGE_TOLERANCE
  );
}

function getColumnCost(label: Rect, { rect }: LabelTarget): number {
  const startsOverField =
    label.x >= rect.x - ALIGNMENT_TOLERANCE && label.x < rect.x + rect.w;
  const isAbove = label.y < rect.y;
  const gap = isAbove ? rect.y - label.y - label.h : label.y - rect.y - rect.h;
  if (gap > MAX_VERTICAL_GAP) return Infinity;
  if (isAbove && areCentered(label, rect)) return Math.max(0, gap);
  if (!startsOverField) return Infinity;
  const overhang = label.x + label.w - rect.x - rect.w - ALIGNMENT_TOLERANCE;
  const indent = Math.abs(label.x - rect.x) / rect.w;
  return (
    Math.max(0, gap) +
    Math.max(0, overhang) +
    indent +
    (isAbove ? 0 : BELOW_PENALTY)
  );
}

/** Whether `line` continues `previous`: as the rest of a sentence, or of a column's wrapped heading. */
function isContinuation(
  previous: Rect,
  line: Phrase,
  isHeading: boolean,
): boolean {
  const { x, y } = line.rect;
  const gap = Math.abs(previous.y + previous.h - y);
  if (isHeading && Math.hypot(previous.x - x, gap) < EDGE_TOLERANCE)
    return true;
  const spansStart =
    previous.x < x + EDGE_TOLERANCE && previous.x + previous.w > x;
  return spansStart && gap < MAX_LINE_GAP && MID_SENTENCE_START.test(line.text);
}

function joinPreviousLines(
  label: Phrase,
  phrases: Phrase[],
  isHeading: boolean,
): string {
  const lines = [label];
  while (lines.length < MAX_JOINED_LINE_COUNT) {
    const [first = label] = lines;
    const previous = phrases.find(({ rect }) =>
      isContinuation(rect, first, isHeading),
    );
    if (!previous) break;
    lines.unshift(previous);
  }
  return lines.map(({ text }) => text).join(" ");
}

/** Returns the printed text that most likely names a widget, or null. */
export function findPrintedLabel(
  target: LabelTarget,
  phrases: Phrase[],
  widgetRects: Rect[],
): string | null {
  const isOnRow = (rect: Rect): boolean => isOnSameRow(rect, target.rect);
  const rowRects = widgetRects.filter(isOnRow);
  const labels = phrases.filter(({ text }) => hasWord(text));
  // A line number that is repeated beside the widget ties it to a distant label.
  const lineNumberEnd = Math.max(
    ...phrases
      .filter(
        ({ text, rect }) =>
          !hasWord(text) && isOnRow(rect) && rect.x < target.rect.x,
      )
      .map(({ rect }) => rect.x + rect.w),
  );
  const label = findNearest(
    labels,
    ({ rect }) =>
      isOnRow(rect)
        ? getRowCost(rect, target, rowRects, lineNumberEnd)
        : getColumnCost(rect, target),
    Number.MAX_VALUE,
  );
  return label && joinPreviousLines(label, labels, !isOnRow(label.rect));
}
