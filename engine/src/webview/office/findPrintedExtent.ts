import { transformRect } from "@sheaf/common/geometry/matrix";
import type { Cell, Worksheet } from "@silurus/ooxml/xlsx";
import { listDrawingRanges } from "./listDrawingRanges";
import { findContentRange, hasValue, type CellRange } from "./sheetRanges";
import { BORDER_BLEED, type SheetRenderer } from "./SheetRenderer";

const LAST_COLUMN = 16_384;
/** How far text may overflow past the last column that has a value. */
const MAX_OVERFLOW_COLUMN_COUNT = 60;
/** Borders and fills of empty cells are a form's blanks within these limits, and whole-row formatting beyond. */
const MAX_BLANK_COLUMN_COUNT = 8;
const MAX_BLANK_ROW_COUNT = 50;
const MAX_SAMPLE_ROW_COUNT = 100;

function getTextLength({ value }: Cell): number {
  return value.type === "text" ? value.text.length : 0;
}

/** Returns, for each column and style that a row ends in, the row with the longest text there. */
function chooseSampleRows({ rows }: Worksheet): number[] {
  const longestCells = new Map<string, Cell>();
  for (const { cells, hidden } of rows) {
    for (const cell of [cells.at(-1), cells.filter(hasValue).at(-1)]) {
      if (!cell || hidden) continue;
      const key = `${cell.col} ${cell.styleIndex}`;
      const longest = longestCells.get(key);
      if (!longest || getTextLength(cell) > getTextLength(longest))
        longestCells.set(key, cell);
    }
  }
  const rowNumbers = [...longestCells.values()]
    .sort((first, second) => getTextLength(second) - getTextLength(first))
    .map((cell) => cell.row);
  return [...new Set(rowNumbers)].slice(0, MAX_SAMPLE_ROW_COUNT);
}

function findLastStoredColumn({ rows }: Worksheet, row: number): number {
  return rows.find(({ index }) => index === row)?.cells.at(-1)?.col ?? 0;
}

/** Returns how far a row's text, and its borders and fills, reach from column A. */
async function measureRowExtent(
  renderer: SheetRenderer,
  row: number,
  right: number,
): Promise<{ text: number; path: number }> {
  const sliceColumns = await renderer.recordRange({
    top: row,
    bottom: row,
    left: 1,
    right,
  });
  const { items, matrix } = sliceColumns(1, right);
  const rowWidth = renderer.measureColumns(1, right);
  const extent = { text: 0, path: 0 };
  for (const item of items) {
    if (item.kind === "image" || (item.kind === "path" && item.isWhite))
      continue;
    const { x, w } = transformRect(item.bounds, matrix);
    extent[item.kind] = Math.max(
      extent[item.kind],
      renderer.sheet.rightToLeft ? rowWidth - x : x + w,
    );
  }
  return extent;
}

/** Returns the range that holds everything visible on a sheet, or null if it is empty. */
export async function findPrintedExtent(
  renderer: SheetRenderer,
): Promise<CellRange | null> {
  const { sheet } = renderer;
  const content = findContentRange(sheet, listDrawingRanges(renderer));
  if (!content) return null;

  const lastColumn = Math.min(
    content.right + MAX_OVERFLOW_COLUMN_COUNT,
    LAST_COLUMN,
  );
  const findColumn = (x: number): number => {
    let column = content.right;
    while (column < lastColumn && renderer.measureColumns(1, column) < x)
      column++;
    return column;
  };
  let { right } = content;
  for (const row of chooseSampleRows(sheet)) {
    const extent = await measureRowExtent(renderer, row, lastColumn);
    // Gridlines have no end, and cannot be told from borders.
    const blankColumn = sheet.showGridlines
      ? findLastStoredColumn(sheet, row)
      : findColumn(extent.path - BORDER_BLEED * 2);
    if (blankColumn <= content.right + MAX_BLANK_COLUMN_COUNT)
      right = Math.max(right, blankColumn);
    right = Math.max(right, findColumn(extent.text));
  }
  const lastRow = Math.min(
    sheet.rows.at(-1)?.index ?? 0,
    content.bottom + MAX_BLANK_ROW_COUNT,
  );
  return { ...content, right, bottom: Math.max(content.bottom, lastRow) };
}
