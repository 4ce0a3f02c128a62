import {
  getArea,
  getBounds,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import { getSum } from "@sheaf/common/math/getSum";
import { isWrappedText } from "../../readingOrder/PageLines";
import {
  getGap,
  getHorizontalGap,
  getMidpoint,
  getSpread,
  getXInterval,
  getYInterval,
  type Interval,
} from "../intervals";
import type { PageGraphics } from "../PageContent";
import { isProse } from "../phrases";
import { findColumns, type TextColumn } from "./findColumns";
import { createGrid, mergeCrossedCells } from "./Grid";
import type { Rule } from "./rules";
import { splitAtColumnEdges } from "./splitAtColumnEdges";
import { splitRecords } from "./splitRecords";
import { hasSeveralPhrases, isNumeric, type TextRow } from "./textRows";
import { toTable, type FoundTable } from "./toTable";

/** In font sizes. */
const ALIGNMENT_TOLERANCE = 0.3;
const MIN_ALIGNED_FRACTION = 0.7;
const MIN_CELL_COUNT = 6;
/** A curve that covers this fraction of the rows makes them the labels of a diagram. */
const DIAGRAM_COVERAGE = { min: 0.05, max: 0.95 };
const MIN_DIAGRAM_CURVE_COUNT = 2;
/** In points. */
const CELL_PADDING = 4;
const MAX_SPACE_DIFFERENCE = 1;
/** Displayed mathematics and program code line up too. */
const FORMULA = /[=⇒⇔→↦∈⊆≤≥∀∃∑∫{}\uf8e5-\uf8fe]/;
const CLAUSE_NUMBER =
  /^(\d{1,3}(\.\d\d?)*\.?|\(?(\p{L}|\d\d?|[ivx]+|[IVX]+)[.)])$/u;
const MAX_FORMULA_FRACTION = 0.15;

const ANCHORS: ((extent: Interval) => number)[] = [
  ({ start }) => start,
  ({ end }) => end,
  getMidpoint,
];

/** Counts the phrases that share their left edge, right edge or centre with another. */
function countAlignedPhrases({ phrases }: TextColumn): number {
  const tolerance =
    ALIGNMENT_TOLERANCE * getMedian(phrases.map(({ fontSize }) => fontSize));
  const extents = phrases.map(({ rect }) => getXInterval(rect));
  return extents.filter((extent) =>
    extents.some(
      (other) =>
        other !== extent &&
        ANCHORS.some(
          (getAnchor) =>
            Math.abs(getAnchor(other) - getAnchor(extent)) <= tolerance,
        ),
    ),
  ).length;
}

/** Whether the phrases of `row` are the words of a justified line: unequal in width, and equally spaced. */
function isStretchedLine({ phrases }: TextRow): boolean {
  const gaps = phrases
    .slice(1)
    .map(({ rect }, index) => getHorizontalGap(phrases[index]!.rect, rect));
  return (
    gaps.length > 1 &&
    !phrases.some((phrase) => isNumeric(phrase) || phrase.text.includes(" ")) &&
    getSpread(gaps) <= MAX_SPACE_DIFFERENCE &&
    getSpread(phrases.map(({ rect }) => rect.w)) > MAX_SPACE_DIFFERENCE
  );
}

/** Whether `records` are numbered clauses or footnotes, whose text hangs beside their numbers. */
function areClauses(records: readonly TextRow[]): boolean {
  return (
    records.every(
      ({ phrases: [number, text, third] }) =>
        !third && CLAUSE_NUMBER.test(number!.text) && !isNumeric(text!),
    ) && records.some(({ phrases }) => isProse(phrases[1]!))
  );
}

function isTabular(
  rows: readonly TextRow[],
  columns: readonly TextColumn[],
): boolean {
  const phrases = rows.flatMap((row) => row.phrases);
  const records = rows.filter(hasSeveralPhrases);
  const recordCount = records.length;
  const filledColumns = columns.filter(
    (column) => column.phrases.length >= Math.max(2, recordCount / 2),
  );
  const hasValueColumn = filledColumns.some(
    (column) =>
      column.phrases.filter(isProse).length < column.phrases.length / 4 &&
      !isWrappedText(column.phrases),
  );
  return (
    recordCount > 1 &&
    filledColumns.length > 1 &&
    recordCount * filledColumns.length >= MIN_CELL_COUNT &&
    hasValueColumn &&
    !areClauses(records) &&
    !records.every(isStretchedLine) &&
    phrases.filter(({ text }) => FORMULA.test(text)).length <=
      MAX_FORMULA_FRACTION * phrases.length &&
    getSum(columns.map(countAlignedPhrases)) >=
      MIN_ALIGNED_FRACTION * phrases.length
  );
}

export function isInDiagram(bounds: Rect, curves: readonly Rect[]): boolean {
  const crossingCurves = curves.filter((curve) => {
    const overlap = intersectRects(bounds, curve);
    const coverage =
      overlap && curve.w < bounds.w ? getArea(overlap) / getArea(bounds) : 0;
    return coverage > DIAGRAM_COVERAGE.min && coverage < DIAGRAM_COVERAGE.max;
  });
  return crossingCurves.length >= MIN_DIAGRAM_CURVE_COUNT;
}

/** Returns the y of each rule that runs between two of the lines, across most of the table. */
function findRowRules(
  rows: readonly TextRow[],
  bounds: Rect,
  rules: readonly Rule[],
): number[] {
  const wideRules = rules.filter(
    (rule) => -getGap(rule, getXInterval(bounds)) > bounds.w / 2,
  );
  const centers = rows.map(({ rect }) => getMidpoint(getYInterval(rect)));
  return centers
    .slice(1)
    .flatMap(
      (center, index) =>
        wideRules.find(
          ({ position }) => position > centers[index]! && position < center,
        )?.position ?? [],
    );
}

function findRowBoundaries(
  rows: readonly TextRow[],
  xEdges: readonly number[],
  ruleYs: readonly number[],
): number[] {
  return [...ruleYs, Infinity]
    .flatMap((endY, index) => {
      const bandRows = rows.filter(({ rect }) => {
        const y = getMidpoint(getYInterval(rect));
        return y > (ruleYs[index - 1] ?? -Infinity) && y < endY;
      });
      const recordCount = bandRows.filter(
        (row) => hasSeveralPhrases(row) && row.phrases.some(isNumeric),
      ).length;
      const isOneRecord =
        ruleYs.length > 1 &&
        recordCount <= 1 &&
        bandRows.filter(hasSeveralPhrases).length <= rows.length / 2;
      return [...(isOneRecord ? [] : splitRecords(bandRows, xEdges)), endY];
    })
    .slice(0, -1);
}

/** Returns an edge in each gap between the ascending `extents`, and one on either side of `outerExtent`. */
export function getCellEdges(
  extents: readonly Interval[],
  outerExtent: Interval,
): number[] {
  const gapCenters = extents
    .slice(1)
    .map(({ start }, index) => (extents[index]!.end + start) / 2);
  return [
    outerExtent.start - CELL_PADDING,
    ...gapCenters,
    outerExtent.end + CELL_PADDING,
  ];
}

/** Returns the table that `textRows` form by their alignment alone, if they do. */
export function findAlignedTable(
  textRows: readonly TextRow[],
  horizontalRules: readonly Rule[],
  { curves, fills }: PageGraphics,
): FoundTable | null {
  const rows = splitAtColumnEdges(textRows);
  const columns = findColumns(rows);
  const bounds = getBounds(rows);
  if (!isTabular(rows, columns) || isInDiagram(bounds, curves)) return null;

  const { y, h } = inflateRect(bounds, CELL_PADDING);
  const xEdges = getCellEdges(columns, getXInterval(bounds));
  const ruleYs = findRowRules(rows, bounds, horizontalRules);
  const yEdges = [y, ...findRowBoundaries(rows, xEdges, ruleYs), y + h];
  const grid = createGrid(
    xEdges,
    yEdges,
    rows.flatMap(({ phrases }) => phrases),
  );
  grid.forEach(mergeCrossedCells);
  return grid.length > 1
    ? toTable(grid, xEdges, ruleYs.length > 0 ? "horizontal" : "none", fills)
    : null;
}
