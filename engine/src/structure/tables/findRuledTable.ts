import {
  containsCenter,
  getBoundingRect,
  getRectCenter,
} from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import { findIntervalIndex, toIntervals } from "../intervals";
import type { Fill } from "../PageContent";
import type { Phrase } from "../phrases";
import {
  createGrid,
  hasPageColumn,
  isAbsorbed,
  isOccupied,
  mergeUnruledCells,
  type Grid,
} from "./Grid";
import { getEdges, type Rule, type Rules } from "./rules";
import { countStackedNumbers, splitRecords } from "./splitRecords";
import {
  groupTextRows,
  hasSeveralPhrases,
  isNumeric,
  type TextRow,
} from "./textRows";
import { toTable, type FoundTable } from "./toTable";

/** This many labelled numbers under one another are records, not the lines of one cell. */
const MIN_STACKED_NUMBER_COUNT = 3;
/** The boxes of a form share few edges, so each spans many columns of its grid. */
const MAX_TYPICAL_COLUMN_SPAN = 3;

/** Returns the rules that a table omits between records, as statements do under their header. */
function inferRowRules(
  rows: readonly TextRow[],
  xEdges: readonly number[],
  yEdges: readonly number[],
): Rule[] {
  const recordCount = rows.filter(hasSeveralPhrases).length;
  return toIntervals(yEdges).flatMap((_, bandIndex) => {
    const bandRows = rows.filter(
      ({ rect }) =>
        findIntervalIndex(yEdges, getRectCenter(rect).y) === bandIndex,
    );
    const numberCount = countStackedNumbers(
      bandRows.filter(hasSeveralPhrases),
      xEdges,
    );
    const holdsRecords =
      numberCount >= MIN_STACKED_NUMBER_COUNT ||
      (numberCount > 1 && numberCount >= recordCount / 2);
    return holdsRecords
      ? splitRecords(bandRows, xEdges).map((position) => ({
          position,
          start: -Infinity,
          end: Infinity,
        }))
      : [];
  });
}

/** Whether most lines have several numbers between two vertical rules, which then only group columns. */
function hasUnruledColumns(
  rows: readonly TextRow[],
  xEdges: readonly number[],
): boolean {
  const multiValueRows = rows.filter(({ phrases }) => {
    const indexes = phrases
      .filter(isNumeric)
      .map(({ rect }) => findIntervalIndex(xEdges, getRectCenter(rect).x));
    return new Set(indexes).size < indexes.length;
  });
  return multiValueRows.length > rows.length / 2;
}

function isTabular(grid: Grid, columnCount: number): boolean {
  const occupiedCounts = grid.map((row) => row.filter(isOccupied).length);
  const cellCounts = grid.map(
    (row) => row.filter((cell) => !isAbsorbed(cell)).length,
  );
  const hasRecords =
    occupiedCounts.filter((count) => count > 1).length > 1 ||
    (occupiedCounts[0] ?? 0) > columnCount / 2;
  return (
    hasRecords &&
    getMedian(cellCounts) * MAX_TYPICAL_COLUMN_SPAN >= columnCount &&
    !hasPageColumn(grid)
  );
}

/** Returns the table that `lattice` draws, or null for a frame, a chart or the boxes of a form. */
export function findRuledTable(
  lattice: Rules,
  pagePhrases: readonly Phrase[],
  fills: readonly Fill[],
): FoundTable | null {
  if (lattice.horizontal.length === 0) return null;
  const xEdges = getEdges(lattice.vertical, lattice.horizontal);
  const ruledYEdges = getEdges(lattice.horizontal, lattice.vertical);
  if (xEdges.length < 3 || ruledYEdges.length < 2) return null;
  const bounds = getBoundingRect(
    xEdges.flatMap((x) => ruledYEdges.map((y) => ({ x, y }))),
  );
  const phrases = pagePhrases.filter(
    ({ rect, angle }) => angle % 90 === 0 && containsCenter(bounds, rect),
  );
  const rows = groupTextRows(phrases.filter(({ angle }) => angle === 0));
  if (phrases.length === 0 || hasUnruledColumns(rows, xEdges)) return null;

  const horizontal = [
    ...lattice.horizontal,
    ...inferRowRules(rows, xEdges, ruledYEdges),
  ];
  const grid = createGrid(
    xEdges,
    getEdges(horizontal, lattice.vertical),
    phrases,
  );
  mergeUnruledCells(grid, { ...lattice, horizontal });
  return isTabular(grid, xEdges.length - 1)
    ? toTable(grid, xEdges, "grid", fills)
    : null;
}
