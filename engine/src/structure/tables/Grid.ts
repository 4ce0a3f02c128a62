import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getRectCenter } from "@sheaf/common/geometry/rects";
import { findIntervalIndex, toIntervals, type Interval } from "../intervals";
import { isProse, type Phrase } from "../phrases";
import { isRuled, SNAP_DISTANCE, type Rule, type Rules } from "./rules";
import { isNumeric } from "./textRows";

/** A cell with more lines of prose is a column of a framed page. */
const MAX_PROSE_LINE_COUNT = 25;

/** A cell under construction. A span of 0 marks one that a neighbor has absorbed. */
export interface GridCell {
  x: Interval;
  y: Interval;
  phrases: Phrase[];
  columnSpan: number;
  rowSpan: number;
}

export type Grid = GridCell[][];

type CellRun = [GridCell, ...GridCell[]];

export function isOccupied({ phrases }: GridCell): boolean {
  return phrases.length > 0;
}

export function isAbsorbed({ rowSpan }: GridCell): boolean {
  return rowSpan === 0;
}

export function hasPageColumn(grid: Grid): boolean {
  return grid
    .flat()
    .some(
      ({ phrases }) => phrases.filter(isProse).length > MAX_PROSE_LINE_COUNT,
    );
}

export function createGrid(
  xEdges: readonly number[],
  yEdges: readonly number[],
  phrases: readonly Phrase[],
): Grid {
  const grid: Grid = toIntervals(yEdges).map((y) =>
    toIntervals(xEdges).map((x) => ({
      x,
      y,
      phrases: [],
      columnSpan: 1,
      rowSpan: 1,
    })),
  );
  for (const phrase of phrases) {
    const { x, y } = getRectCenter(phrase.rect);
    grid[findIntervalIndex(yEdges, y)]?.[
      findIntervalIndex(xEdges, x)
    ]?.phrases.push(phrase);
  }
  return grid;
}

function mergeCells(
  [first, ...others]: CellRun,
  spanKey: "columnSpan" | "rowSpan",
): void {
  for (const cell of others) {
    first.x = { start: first.x.start, end: cell.x.end };
    first.y = { start: first.y.start, end: cell.y.end };
    first[spanKey] += cell[spanKey];
    first.phrases.push(...cell.phrases.splice(0));
    cell.columnSpan = cell.rowSpan = 0;
  }
}

function isCrossedByPhrase(cells: readonly GridCell[], x: number): boolean {
  return cells.some(({ phrases }) =>
    phrases.some(
      ({ rect }) =>
        rect.x < x - SNAP_DISTANCE && rect.x + rect.w > x + SNAP_DISTANCE,
    ),
  );
}

/** Merges the cells of one row that a phrase runs across, unless that would join two values. */
export function mergeCrossedCells(cells: readonly GridCell[]): void {
  const runs = groupConsecutive(
    cells,
    (left, right) =>
      isCrossedByPhrase(cells, left.x.end) &&
      !(isOccupied(left) && isOccupied(right)),
  );
  for (const run of runs) mergeCells(run, "columnSpan");
}

function mergeRowCells(
  row: readonly GridCell[],
  vertical: readonly Rule[],
): void {
  for (const run of groupConsecutive(
    row,
    ({ x, y }) => !isRuled(vertical, x.end, y),
  )) {
    if (run.filter(isOccupied).length <= 1) mergeCells(run, "columnSpan");
    else mergeCrossedCells(run);
  }
}

function mergeColumnCells(
  column: readonly GridCell[],
  horizontal: readonly Rule[],
): void {
  const runs = groupConsecutive(
    column,
    (above, cell) =>
      !isAbsorbed(cell) &&
      above.columnSpan === cell.columnSpan &&
      !isRuled(horizontal, above.y.end, above.x),
  );
  for (const run of runs) {
    const holdsSeveralValues =
      run.filter(({ phrases }) => phrases.some(isNumeric)).length > 1 ||
      (run.length > 2 && run.every(isOccupied));
    if (!holdsSeveralValues) mergeCells(run, "rowSpan");
  }
}

/** Merges neighbors that no rule separates, except where each plainly holds a value of its own. */
export function mergeUnruledCells(
  grid: Grid,
  { horizontal, vertical }: Rules,
): void {
  for (const row of grid) mergeRowCells(row, vertical);
  grid[0]?.forEach((_, columnIndex) =>
    mergeColumnCells(
      grid.map((row) => row[columnIndex]!),
      horizontal,
    ),
  );
}
