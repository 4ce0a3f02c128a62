import type { Cell, XlsxWorkbook } from "@silurus/ooxml/xlsx";
import { POINTS_PER_PIXEL } from "../../operations/toPdf/print/printStyles";
import type { CellStyle } from "./cellStyles";
import { hasExactWidths } from "./fontSubstitution";
import { hasValue } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";
import { measureText } from "./textItems";

/** The digits of a narrow font, such as Garamond, in the columns of a wide one, as a fraction of Arial's. */
const MIN_WIDTH_RATIO = 0.75;
/** In CSS pixels, on both sides together. */
const CELL_PADDING = 5;
/** The General format rounds such a number to its column in any font. */
const LONG_FRACTION = /[.,]\d{5}/;
const STARTS_RIGHT_TO_LEFT =
  /^\P{L}*(?=\p{L})[\p{scx=Arabic}\p{scx=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/u;

function measureInArial(text: string, { fontSize }: CellStyle): number {
  return measureText(text, `${fontSize / POINTS_PER_PIXEL}px Arial`);
}

function isRightToLeft(text: string, { direction }: CellStyle): boolean {
  return direction === "auto"
    ? STARTS_RIGHT_TO_LEFT.test(text)
    : direction === "rtl";
}

/**
 * Shrinks to fit the numbers that only a substitute font would turn into ### or round,
 * right-aligns right-to-left text that has no alignment of its own, and shows check boxes.
 */
export function restyleCells(
  renderer: SheetRenderer,
  workbook: XlsxWorkbook,
  styles: readonly CellStyle[],
): void {
  const { sheet } = renderer;
  const hasExactColumns = hasExactWidths(sheet.defaultFontFamily ?? "");
  const findLastColumn = ({ row, col }: Cell): number =>
    renderer.findMergedRange(row, col).right;

  function canFitInExcel(cell: Cell, style: CellStyle): boolean {
    const text = workbook.cellText(sheet, cell);
    if (style.hasGeneralFormat && LONG_FRACTION.test(text)) return false;
    const width = renderer.measureColumns(cell.col, findLastColumn(cell));
    return (
      measureInArial(text, style) * MIN_WIDTH_RATIO <= width - CELL_PADDING
    );
  }

  /** Such text would run off the sheet's left edge, and has room on its right. */
  function overflowsRight(
    cell: Cell,
    nextCell: Cell | undefined,
    style: CellStyle,
  ): boolean {
    return (
      !sheet.rightToLeft &&
      !style.wrapsText &&
      findLastColumn(cell) === cell.col &&
      !(nextCell?.col === cell.col + 1 && hasValue(nextCell)) &&
      measureInArial(workbook.cellText(sheet, cell), style) >
        renderer.measureColumns(1, cell.col)
    );
  }

  for (const { cells } of sheet.rows) {
    for (const [index, cell] of cells.entries()) {
      const style = styles[cell.styleIndex ?? 0];
      if (!style) continue;
      if (cell.value.type === "bool" && style.checkBoxIndexes)
        cell.styleIndex = style.checkBoxIndexes[Number(cell.value.bool)];
      if (
        cell.value.type === "number" &&
        !(hasExactColumns && hasExactWidths(style.fontName)) &&
        canFitInExcel(cell, style)
      )
        cell.styleIndex = style.shrunkIndex;
      if (
        cell.value.type === "text" &&
        style.hasGeneralAlignment &&
        isRightToLeft(cell.value.text, style) &&
        !overflowsRight(cell, cells[index + 1], style)
      )
        cell.styleIndex = style.rightAlignedIndex;
    }
  }
}
