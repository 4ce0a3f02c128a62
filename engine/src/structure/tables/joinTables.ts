import {
  getBodyBlocks,
  type Block,
  type Cell,
  type ModelPage,
  type PlainBlock,
  type Table,
  type TableRow,
} from "../DocumentModel";
import { findIntervalIndex, getMidpoint, type Interval } from "../intervals";
import { getCellText, getMainStyle, getText } from "../spans";
import { joinDividedRow } from "./joinDividedRow";
import { isNumeric } from "./textRows";

const MAX_HEADER_ROW_COUNT = 4;
const EMPTY_CELL: Cell = {
  spans: [],
  columnSpan: 1,
  rowSpan: 1,
  alignment: "left",
  fillColor: null,
};

function formatRow(row: TableRow | undefined): string | undefined {
  return row?.map(getCellText).join("\t");
}

/** Counts the leading rows that `next` repeats. */
export function countRepeatedRows(table: Table, next: Table): number {
  const leadingRows = next.rows.slice(0, MAX_HEADER_ROW_COUNT);
  const count = leadingRows.findIndex(
    (row, index) => formatRow(row) !== formatRow(table.rows[index]),
  );
  // A header ends where its spans do, so an equal record under it is kept.
  const headerRowCount =
    1 +
    Math.max(
      0,
      leadingRows.findIndex((row) =>
        row.every((cell) => !cell || cell.columnSpan * cell.rowSpan === 1),
      ),
    );
  const repeatedCount = Math.min(
    count < 0 ? leadingRows.length : count,
    headerRowCount,
  );
  const cutsSpan = leadingRows
    .slice(0, repeatedCount)
    .some((row, index) =>
      row.some((cell) => cell && index + cell.rowSpan > repeatedCount),
    );
  return cutsSpan ? 0 : repeatedCount;
}

function isAscending(indexes: readonly number[]): boolean {
  return indexes.every(
    (index, position) => index > (indexes[position - 1] ?? -1),
  );
}

/** Returns the index in `table` of each column of `next`, or null if they do not line up. */
function matchColumns(table: Table, next: Table): number[] | null {
  const findColumnIndex = (extent: Interval): number =>
    table.columns.findIndex(
      ({ start, end }) =>
        start <= getMidpoint(extent) && getMidpoint(extent) < end,
    );
  const indexes = next.textExtents.map(findColumnIndex);

  // Only an unruled table loses a column on a page where that column is empty.
  const mayLackColumns =
    next.borders !== "grid" && next.rows.every((row) => !row.includes(null));
  const minColumnCount = mayLackColumns
    ? Math.floor(table.columns.length / 2) + 1
    : table.columns.length;
  return isAscending(indexes) && indexes.length >= minColumnCount
    ? indexes
    : null;
}

function getContinuedRows(table: Table, next: Table): TableRow[] | null {
  const repeatedCount = countRepeatedRows(table, next);
  if (repeatedCount > 0) return next.rows.slice(repeatedCount);
  const indexes = matchColumns(table, next);
  if (
    !indexes ||
    (table.borders === "grid") !== (next.borders === "grid") ||
    hasHeaderRow(next)
  )
    return null;
  return next.rows.map((row) =>
    table.columns.map((_, index) =>
      indexes.includes(index)
        ? (row[indexes.indexOf(index)] ?? null)
        : EMPTY_CELL,
    ),
  );
}

/** Whether the first row stands out in bold. */
export function hasHeaderRow({ rows }: Table): boolean {
  const isBold = (row: TableRow): boolean =>
    row.every((cell) => !cell || cell.spans.every(({ style }) => style.isBold));
  const [firstRow, ...otherRows] = rows;
  return firstRow !== undefined && isBold(firstRow) && !otherRows.every(isBold);
}

/** A last row alone on its page looks like a line of text with tabs. */
function toContinuedRow(
  table: Table,
  { spans, rect, format }: PlainBlock,
  frame: Interval,
): TableRow[] | null {
  const startXs = [
    rect.x,
    ...format.tabStops.map(({ position }) => frame.start + position),
  ];
  const xEdges = [...table.columns.map(({ start }) => start), Infinity];
  const indexes = startXs.map((x) => findIntervalIndex(xEdges, x));
  const isRow =
    format.linePitch === null &&
    isAscending(indexes) &&
    indexes.length > table.columns.length / 2;
  if (!isRow || table.borders === "grid") return null;
  const [texts, style] = [getText(spans).split("\t"), getMainStyle(spans)];
  const row = table.columns.map((_, index) => {
    const text = texts[indexes.indexOf(index)];
    const { alignment } = table.rows.at(-1)?.[index] ?? EMPTY_CELL;
    return { ...EMPTY_CELL, alignment, spans: text ? [{ text, style }] : [] };
  });
  const continuesNumbers = row.some(
    ({ spans: cellSpans }, index) =>
      cellSpans.some(isNumeric) &&
      table.rows.at(-1)?.[index]?.spans.some(isNumeric),
  );
  return continuesNumbers && texts.length === indexes.length ? [row] : null;
}

function findContinuation(
  table: Table,
  block: Block | undefined,
  frame: Interval,
): TableRow[] | null {
  if (block?.kind === "table") return getContinuedRows(table, block);
  return block?.kind === "paragraph"
    ? toContinuedRow(table, block, frame)
    : null;
}

/** The rest of one cell, with nothing beside it, looks like a paragraph. */
function toDividedRow(table: Table, block: Block | undefined): TableRow {
  if (block?.kind !== "paragraph") return [];
  const { x, w } = block.rect;
  return table.columns.map(({ start, end }) => ({
    ...EMPTY_CELL,
    spans: start <= x && x + w <= end ? block.spans : [],
  }));
}

/** Moves what continues `table` from the start of `blocks` into it, and returns the moved blocks. */
function extendTable(
  table: Table,
  blocks: readonly Block[],
  frame: Interval,
): Block[] {
  const startIndex = joinDividedRow(table.rows, [
    toDividedRow(table, blocks[0]),
  ])
    ? 1
    : 0;
  const rows = findContinuation(table, blocks[startIndex], frame);
  if (!rows) return blocks.slice(0, startIndex);
  table.rows.push(...rows.slice(joinDividedRow(table.rows, rows) ? 1 : 0));
  return blocks.slice(0, startIndex + 1);
}

/** Moves the rows of a table that opens a page to the table that closed the page before. */
export function joinContinuedTables(pages: readonly ModelPage[]): void {
  let openTable: Table | undefined;
  for (const page of pages) {
    const body = getBodyBlocks(page).filter(({ kind }) => kind !== "aside");
    const moved = openTable ? extendTable(openTable, body, page.frame) : [];
    page.continuesTable = moved.length > 0;
    page.blocks = page.blocks.filter((block) => !moved.includes(block));
    const last = body.at(-1);
    if (!last || !moved.includes(last))
      openTable = last?.kind === "table" ? last : undefined;
  }
}
