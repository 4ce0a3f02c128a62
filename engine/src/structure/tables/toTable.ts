import { WHITE } from "@sheaf/common/color/namedColors";
import { containsPoint, getBounds } from "@sheaf/common/geometry/rects";
import type { Cell, Table } from "../DocumentModel";
import {
  getLength,
  getMidpoint,
  getSpread,
  getXInterval,
  toIntervals,
  type Interval,
} from "../intervals";
import { appendPhrase } from "../joinLines";
import type { Fill, Span } from "../PageContent";
import type { Phrase } from "../phrases";
import { isRightToLeft } from "../spans";
import { isAbsorbed, isOccupied, type Grid, type GridCell } from "./Grid";
import { groupTextRows, isNumeric } from "./textRows";

/** In points. */
const ALIGNMENT_TOLERANCE = 2;
/** Of the free width in a cell. */
const MAX_CENTER_OFFSET_FRACTION = 0.12;

export interface FoundTable {
  table: Table;
  /** The phrases that its cells hold. */
  phrases: Phrase[];
}

function getLines(phrases: readonly Phrase[]): Phrase[][] {
  if (phrases.some(({ angle }) => angle !== 0))
    return phrases.map((phrase) => [phrase]);
  return groupTextRows(phrases).map((row) =>
    row.phrases.some(({ text }) => isRightToLeft(text))
      ? row.phrases.reverse()
      : row.phrases,
  );
}

function toSpans(phrases: readonly Phrase[]): Span[] {
  const spans: Span[] = [];
  for (const line of getLines(phrases)) {
    appendPhrase(spans, "\n", { words: line.flatMap(({ words }) => words) });
  }
  return spans;
}

function getTextExtent({ phrases }: Pick<GridCell, "phrases">): Interval {
  return getXInterval(getBounds(phrases));
}

/** Returns the edge that a column's texts share, or null if their widths do not tell. */
function findSharedAlignment(
  cells: readonly GridCell[],
): Cell["alignment"] | null {
  const extents = cells.map(getTextExtent);
  const isLeft =
    getSpread(extents.map(({ start }) => start)) <= ALIGNMENT_TOLERANCE;
  const isRight =
    getSpread(extents.map(({ end }) => end)) <= ALIGNMENT_TOLERANCE;
  if (isLeft === isRight) return null;
  return isLeft ? "left" : "right";
}

function getAlignment(cell: GridCell): Cell["alignment"] {
  if (!isOccupied(cell)) return "left";
  const offset = getMidpoint(getTextExtent(cell)) - getMidpoint(cell.x);
  if (
    Math.abs(offset) <=
    MAX_CENTER_OFFSET_FRACTION *
      (getLength(cell.x) - getLength(getTextExtent(cell)))
  )
    return "center";
  return offset > (cell.phrases.every(isNumeric) ? 0 : 2 * ALIGNMENT_TOLERANCE)
    ? "right"
    : "left";
}

function findFillColor(
  { x, y }: GridCell,
  topmostFills: readonly Fill[],
): string | null {
  const center = { x: getMidpoint(x), y: getMidpoint(y) };
  const fill = topmostFills.find(
    ({ rect }) => rect.w >= getLength(x) / 2 && containsPoint(rect, center),
  );
  return fill && fill.color !== WHITE ? fill.color : null;
}

export function toTable(
  grid: Grid,
  xEdges: readonly number[],
  borders: Table["borders"],
  fills: readonly Fill[],
): FoundTable {
  const cells = grid.flat();
  const topmostFills = [...fills].reverse();
  const columns = toIntervals(xEdges);
  const cellsByColumn = columns.map((_, index) =>
    grid
      .map((row) => row[index]!)
      .filter((cell) => isOccupied(cell) && cell.columnSpan === 1),
  );
  const alignments = cellsByColumn.map(
    (column) =>
      findSharedAlignment(column) ??
      findSharedAlignment(column.slice(column.length / 2)),
  );
  const textExtents = cellsByColumn.map((column, index) =>
    column.length > 0
      ? getTextExtent({ phrases: column.flatMap(({ phrases }) => phrases) })
      : columns[index]!,
  );
  const toCell = (cell: GridCell, columnIndex: number): Cell => ({
    spans: toSpans(cell.phrases),
    columnSpan: cell.columnSpan,
    rowSpan: cell.rowSpan,
    alignment:
      (cell.columnSpan === 1 && alignments[columnIndex]) || getAlignment(cell),
    fillColor: findFillColor(cell, topmostFills),
  });
  const rect = getBounds(
    cells.map(({ x, y }) => ({
      rect: { x: x.start, y: y.start, w: getLength(x), h: getLength(y) },
    })),
  );
  const rows = grid.map((row) =>
    row.map((cell, index) => (isAbsorbed(cell) ? null : toCell(cell, index))),
  );
  const minRowHeight = Math.min(...cells.map(({ y }) => getLength(y)));
  return {
    table: {
      kind: "table",
      rect,
      columns,
      textExtents,
      rows,
      minRowHeight,
      borders,
    },
    phrases: cells.flatMap(({ phrases }) => phrases),
  };
}
