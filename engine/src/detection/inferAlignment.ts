import type { Rect } from "@sheaf/common/geometry/types";
import {
  FREE_SPACE_RATIOS,
  TEXT_ALIGNMENTS,
  type TextAlignment,
} from "@sheaf/common/text/textStyle";
import { isRightToLeft } from "../structure/spans";
import type { TextCell } from "./textCells";

// In points.
const EDGE_TOLERANCE = 0.75;
const MAX_COLUMN_DISTANCE = 150;
// In line heights.
const MAX_NEIGHBOR_DISTANCE = 3;
const MIN_PROSE_WIDTH = 10;
const MAX_INDENT = 4;
/** In page widths. */
const MAX_TITLE_WIDTH = 0.6;

const AMOUNT = /^[-(]?\p{Sc}?[\d\s.,]*\d[.,]\d+\s?[\p{Sc}%)]?$/u;

function sharesEdge(first: Rect, second: Rect, align: TextAlignment): boolean {
  const offset =
    first.x - second.x + (first.w - second.w) * FREE_SPACE_RATIOS[align];
  return Math.abs(offset) <= EDGE_TOLERANCE;
}

/** Returns the phrases above and below `rect`, nearest first. */
function listColumn(rect: Rect, cells: readonly TextCell[]): Rect[] {
  const getDistance = ({ y }: Rect): number => Math.abs(y - rect.y);
  return [...new Set(cells.map(({ phraseRect }) => phraseRect))]
    .filter(
      (other) =>
        other !== rect &&
        other.x < rect.x + rect.w &&
        rect.x < other.x + other.w &&
        getDistance(other) <= MAX_COLUMN_DISTANCE,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/** Whether `rect` is a full line of a paragraph with a straight left edge. Its first line can be indented. */
function isJustified(rect: Rect, column: readonly Rect[]): boolean {
  const isFlushLeft = (line: Rect): boolean =>
    [rect, ...column].some(
      (other) => other !== line && sharesEdge(line, other, "left"),
    );
  return (
    rect.w >= MIN_PROSE_WIDTH * rect.h &&
    column.some(
      (line) =>
        sharesEdge(rect, line, "right") &&
        Math.abs(line.x - rect.x) <= MAX_INDENT * rect.h &&
        isFlushLeft(line),
    )
  );
}

/** Counts the phrases that continue an edge of `rect` upwards and downwards without a break. */
function countAlignedPhrases(
  rect: Rect,
  column: readonly Rect[],
  align: TextAlignment,
): number {
  const [nearest, ...others] = [
    column.filter(({ y }) => y < rect.y),
    column.filter(({ y }) => y > rect.y),
  ].flatMap((side) => {
    const breakIndex = side.findIndex(
      (other) => !sharesEdge(rect, other, align),
    );
    return breakIndex < 0 ? side : side.slice(0, breakIndex);
  });
  if (!nearest) return 0;
  // One distant phrase often shares a centre or a right edge by chance.
  const isCoincidence =
    align !== "left" &&
    others.length === 0 &&
    Math.abs(nearest.y - rect.y) > MAX_NEIGHBOR_DISTANCE * rect.h;
  return isCoincidence ? 0 : 1 + others.length;
}

/** Returns the edge that `cell` shares with most of its column. The content decides a tie. */
export function inferAlignment(
  { text, rect: cellRect, phraseRect: rect }: TextCell,
  cells: readonly TextCell[],
  pageWidth: number,
): TextAlignment {
  const column = listColumn(rect, cells);
  const lineStart = isRightToLeft(text) ? "right" : "left";
  const isPartOfPhrase = cellRect.w < rect.w;
  if (isPartOfPhrase || isJustified(rect, column)) return lineStart;

  // A line that fills the text block is centred whatever its alignment.
  const isCenteredOnPage =
    rect.w <= MAX_TITLE_WIDTH * pageWidth &&
    sharesEdge(rect, { ...rect, x: 0, w: pageWidth }, "center");
  const getScore = (align: TextAlignment): number =>
    countAlignedPhrases(rect, column, align) +
    (align === "center" && isCenteredOnPage ? 1 : 0);
  return TEXT_ALIGNMENTS.reduce(
    (best, align) => (getScore(align) > getScore(best) ? align : best),
    AMOUNT.test(text) ? "right" : lineStart,
  );
}
