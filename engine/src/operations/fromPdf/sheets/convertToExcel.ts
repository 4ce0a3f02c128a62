import { clamp } from "@sheaf/common/math/clamp";
import { getSum } from "@sheaf/common/math/getSum";
import type { TableOptions } from "@sheaf/common/tools/fromPdf/documentTools";
import type { TableReport } from "@sheaf/common/tools/fromPdf/extractionReport";
import writeXlsxFile, {
  type Cell as SheetCell,
} from "write-excel-file/universal-single-thread";
import type { Cell, TableRow } from "../../../structure/DocumentModel";
import { isUnspacedScript } from "../../../structure/phrases";
import {
  ensureLegibleColors,
  getCellText,
  getMainStyle,
} from "../../../structure/spans";
import { hasHeaderRow } from "../../../structure/tables/joinTables";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { parseNumber, type DecimalMark } from "./parseNumber";
import { groupTables, readTables, stackRows } from "./readTables";

/** In characters. */
const COLUMN_WIDTHS = { min: 8, max: 60, padding: 3 };
/** In points. */
const ROW_HEIGHTS = { line: 16, max: 409 };
const BORDER_COLOR = "#bfbfbf";
/** Keeps a cell as text when the user edits it, too. */
const TEXT_FORMAT = "@";

function toSheetCell(cell: Cell, decimalMark: DecimalMark): SheetCell {
  const text = getCellText(cell);
  const style =
    text === ""
      ? null
      : getMainStyle(ensureLegibleColors(cell.spans, cell.fillColor));
  const lineCount = getSum(
    text
      .split("\n")
      .map(({ length }) =>
        Math.ceil(length / (COLUMN_WIDTHS.max * cell.columnSpan)),
      ),
  );
  const appearance = {
    align: cell.alignment,
    alignVertical: "top",
    wrap: lineCount > 1,
    // Spreadsheets do not fit a row that has a merged cell.
    height:
      lineCount > cell.rowSpan
        ? Math.min(
            (lineCount - cell.rowSpan + 1) * ROW_HEIGHTS.line,
            ROW_HEIGHTS.max,
          )
        : undefined,
    fontWeight: style?.isBold ? "bold" : undefined,
    fontStyle: style?.isItalic ? "italic" : undefined,
    textColor: style?.color,
    backgroundColor: cell.fillColor ?? undefined,
    borderColor: BORDER_COLOR,
    borderStyle: "thin",
    ...(cell.columnSpan * cell.rowSpan > 1 && {
      columnSpan: cell.columnSpan,
      rowSpan: cell.rowSpan,
    }),
  } as const;
  const number = parseNumber(text, decimalMark);
  if (number) return { ...appearance, ...number, type: Number };
  return text === ""
    ? appearance
    : { ...appearance, value: text, type: String, format: TEXT_FORMAT };
}

function measureColumns(rows: readonly TableRow[]): { width: number }[] {
  const lengths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      const lines = getCellText(cell?.columnSpan === 1 ? cell : null).split(
        "\n",
      );
      lengths[index] = Math.max(
        lengths[index] ?? 0,
        ...lines.map((line) => line.length * (isUnspacedScript(line) ? 2 : 1)),
      );
    });
  }
  return lengths.map((length) => ({
    width: clamp(
      length + COLUMN_WIDTHS.padding,
      COLUMN_WIDTHS.min,
      COLUMN_WIDTHS.max,
    ),
  }));
}

export async function convertToExcel(
  [input]: OperationInputs,
  options: TableOptions,
  context: OperationContext,
): Promise<TableReport> {
  const { tables, decimalMark, report } = await readTables(
    input,
    options,
    context,
  );
  const sheets = groupTables(tables, options.separatesTables).map(
    (group, index) => {
      const rows = stackRows(group);
      return {
        sheet: `${context.locale.startsWith("es") ? "Tabla" : "Table"} ${index + 1}`,
        data: rows.map((row) =>
          row.map((cell) => cell && toSheetCell(cell, decimalMark)),
        ),
        columns: measureColumns(rows),
        stickyRowsCount:
          group.length === 1 && group.every(hasHeaderRow) ? 1 : 0,
      };
    },
  );
  const workbook = await writeXlsxFile(sheets).toArrayBuffer();
  await context.writeOutput(new Uint8Array(workbook), {
    extension: "xlsx",
  });
  return report;
}
