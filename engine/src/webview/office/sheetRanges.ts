import type { Cell, MergeCell, Worksheet } from "@silurus/ooxml/xlsx";
import type { Span } from "./SheetAxis";

/** Inclusive row and column numbers, counting from 1. */
export type CellRange = MergeCell;

const COLUMN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const AREA_REFERENCE = /!\$?([A-Z]*)\$?(\d*)(?::\$?([A-Z]*)\$?(\d*))?(?=,|$)/g;
const QUOTED_SHEET_NAME = /'[^']*'/g;
const COLUMNS_REFERENCE = /!\$?([A-Z]+):\$?([A-Z]+)/;
const ROWS_REFERENCE = /!\$?(\d+):\$?(\d+)/;

export function hasValue({ value }: Cell): boolean {
  return (
    value.type !== "empty" && !(value.type === "text" && !value.text.trim())
  );
}

/** Returns the range from A1 to the last value, merged cell or drawing, or null for an empty sheet. */
export function findContentRange(
  sheet: Worksheet,
  drawingRanges: readonly CellRange[],
): CellRange | null {
  const range = { top: 1, left: 1, bottom: 0, right: 0 };
  function includeCell(row: number, column: number): void {
    range.bottom = Math.max(range.bottom, row);
    range.right = Math.max(range.right, column);
  }
  for (const { cells } of sheet.rows)
    for (const cell of cells)
      if (hasValue(cell)) includeCell(cell.row, cell.col);
  const merges = sheet.mergeCells.filter(
    ({ top, left }) => top <= range.bottom && left <= range.right,
  );
  for (const { bottom, right } of [...merges, ...drawingRanges])
    includeCell(bottom, right);
  return range.bottom > 0 ? range : null;
}

function findDefinedName(sheet: Worksheet, name: string): string {
  return (
    sheet.definedNames?.find((defined) => defined.name === name)?.formula ?? ""
  );
}

export function parseColumnLetters(letters: string): number {
  return [...letters].reduce(
    (column, letter) =>
      column * COLUMN_LETTERS.length + COLUMN_LETTERS.indexOf(letter) + 1,
    0,
  );
}

/** Returns the parts of `extent` inside the sheet's print areas, or `extent` if it has none or calculates them. */
export function listPrintAreas(
  sheet: Worksheet,
  extent: CellRange,
): CellRange[] {
  const formula = findDefinedName(sheet, "_xlnm.Print_Area").replace(
    QUOTED_SHEET_NAME,
    "",
  );
  const references = [...formula.matchAll(AREA_REFERENCE)];
  const callsFunction = formula.includes("(");
  if (references.length === 0 || callsFunction) return [extent];
  return references
    .map(([, left = "", top, right = left, bottom = top]) => ({
      top: Number(top) || 1,
      left: parseColumnLetters(left) || 1,
      bottom: Math.min(Number(bottom) || Infinity, extent.bottom),
      right: Math.min(parseColumnLetters(right) || Infinity, extent.right),
    }))
    .filter(({ top, left, bottom, right }) => top <= bottom && left <= right);
}

/** Returns the rows to repeat on each page: the print titles, or else the frozen rows inside `area`. */
export function findTitleRows(sheet: Worksheet, area: CellRange): Span | null {
  const [, top = area.top, bottom = sheet.freezeRows] =
    ROWS_REFERENCE.exec(findDefinedName(sheet, "_xlnm.Print_Titles")) ?? [];
  return Number(bottom) >= Number(top) ? [Number(top), Number(bottom)] : null;
}

export function findTitleColumns(sheet: Worksheet): Span | null {
  const [, left, right] =
    COLUMNS_REFERENCE.exec(findDefinedName(sheet, "_xlnm.Print_Titles")) ?? [];
  return left && right
    ? [parseColumnLetters(left), parseColumnLetters(right)]
    : null;
}
