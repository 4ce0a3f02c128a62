import { getRectCenter, getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PageText } from "@sheaf/common/text/PageText";
import { getRangeRects } from "@sheaf/common/text/textBoxes";
import { isOnSameRow } from "./sortByReadingOrder";

/** The text between underscores and dot leaders. */
const PHRASE = /[^\s_.](?:(?!_|\s?\.\s?\.).)*/g;
/** Line numbers such as "1a" name nothing. */
const WORD = /\p{L}{2}|\p{Lo}/u;
const TRAILING_PUNCTUATION = /[\s:.$]+$/;

/** In points. */
const MAX_VERTICAL_GAP = 14;
const MAX_CAPTION_GAP = 20;
const ALIGNMENT_TOLERANCE = 12;

// A candidate's cost is its gap, weighted by how often forms put a label there.
const LEFT_GAP_WEIGHT = 0.25;
const MAX_LEFT_COST = 12;
const BELOW_PENALTY = 4;
const TOGGLE_PENALTY = MAX_CAPTION_GAP;

export interface Phrase {
  text: string;
  rect: Rect;
}

interface LabelTarget {
  rect: Rect;
  /** Check boxes and radio buttons are usually captioned on their right. */
  isToggle: boolean;
}

export function findPhrases(pageText: PageText): Phrase[] {
  return pageText.lines.flatMap((line) =>
    [...line.text.matchAll(PHRASE)].flatMap(({ 0: text, index }) => {
      const start = line.start + index;
      const end = start + text.length;
      const rects = getRangeRects(pageText, { start, end });
      if (rects.length === 0 || !WORD.test(text)) return [];
      return {
        text: text.replace(TRAILING_PUNCTUATION, ""),
        rect: getUnionRect(rects),
      };
    }),
  );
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
  return isObstructed ? Infinity : cost;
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
  let best: { text: string | null; cost: number } = {
    text: null,
    cost: Infinity,
  };
  for (const { text, rect } of phrases) {
    const cost = isOnSameRow(rect, target.rect)
      ? getRowCost(rect, target, rowRects)
      : getColumnCost(rect, target);
    if (cost < best.cost) best = { text, cost };
  }
  return best.text;
}
