import { getSum } from "@sheaf/common/math/getSum";
import {
  BorderStyle,
  Paragraph,
  ShadingType,
  TableCell,
  TableLayoutType,
  TableRow,
  WidthType,
  Table as WordTable,
  type IIndentAttributesProperties,
  type IShadingAttributesProperties,
  type ITableBordersOptions,
  type ITableOptions,
} from "docx";
import type { Cell, Table } from "../../../structure/DocumentModel";
import { getLength } from "../../../structure/intervals";
import {
  ensureLegibleColors,
  getCellText,
  getMainStyle,
  isRightToLeft,
} from "../../../structure/spans";
import { hasHeaderRow } from "../../../structure/tables/joinTables";
import { toHalfPoints, toTwips } from "../units";
import { createRuns } from "./createRuns";

/** Narrower than Word's own, so that text which filled its cell in the PDF still fits. In font sizes. */
const CELL_MARGIN = 0.2;
/** In points. */
const INDENT_SLACK = 6;
const VISIBLE_BORDER = { style: BorderStyle.SINGLE, size: 4, color: "808080" };
const NO_BORDER = { style: BorderStyle.NONE, size: 0, color: "auto" };

function getBorders({ borders }: Table): ITableBordersOptions {
  const horizontal = borders === "none" ? NO_BORDER : VISIBLE_BORDER;
  const vertical = borders === "grid" ? VISIBLE_BORDER : NO_BORDER;
  return {
    top: vertical,
    bottom: horizontal,
    insideHorizontal: horizontal,
    left: vertical,
    right: vertical,
    insideVertical: vertical,
  };
}

/** An unruled column's edges lie in the middle of the gaps, away from its text. */
function getCellIndent(
  { borders, columns, textExtents }: Table,
  { alignment, columnSpan }: Cell,
  columnIndex: number,
): IIndentAttributesProperties {
  const [column, text] = [columns[columnIndex], textExtents[columnIndex]];
  if (
    !column ||
    !text ||
    borders === "grid" ||
    columnSpan > 1 ||
    alignment === "center"
  )
    return {};
  const distance =
    alignment === "left" ? text.start - column.start : column.end - text.end;
  return { [alignment]: toTwips(Math.max(0, distance - INDENT_SLACK)) };
}

export function getShading(
  fillColor?: string | null,
): IShadingAttributesProperties | undefined {
  return fillColor ? { type: ShadingType.CLEAR, fill: fillColor } : undefined;
}

function createCell(
  cell: Cell,
  widthTwips: number,
  fontSize: number,
  indent: IIndentAttributesProperties,
): TableCell {
  const { spans, fillColor, alignment, columnSpan, rowSpan } = cell;
  const paragraph = new Paragraph({
    ...(isRightToLeft(getCellText(cell))
      ? { bidirectional: true }
      : { alignment, indent }),
    run: { size: toHalfPoints(fontSize) },
    children: createRuns(ensureLegibleColors(spans, fillColor)),
  });
  return new TableCell({
    width: { size: widthTwips, type: WidthType.DXA },
    columnSpan: columnSpan > 1 ? columnSpan : undefined,
    rowSpan,
    shading: getShading(fillColor),
    verticalAlign: "center",
    children: [paragraph],
  });
}

/** `columnWidths` are in twips. */
export function getColumnLayout(
  columnWidths: number[],
): Omit<ITableOptions, "rows"> {
  return {
    columnWidths,
    width: { size: getSum(columnWidths), type: WidthType.DXA },
    layout: TableLayoutType.FIXED,
  };
}

/** `indent` and `maxWidth` are in points. */
export function createTable(
  table: Table,
  indent: number,
  maxWidth: number,
): WordTable {
  const scale = Math.min(1, maxWidth / table.rect.w);
  const columnWidths = table.columns.map((column) =>
    toTwips(scale * getLength(column)),
  );
  const { fontSize } = getMainStyle(
    table.rows.flat().flatMap((cell) => cell?.spans ?? []),
  );
  const margin = toTwips(CELL_MARGIN * fontSize);
  const rows = table.rows.map(
    (row, rowIndex) =>
      new TableRow({
        tableHeader:
          (rowIndex === 0 &&
            hasHeaderRow(table) &&
            row.every((cell) => !cell || cell.rowSpan === 1)) ||
          undefined,
        height: { value: toTwips(table.minRowHeight), rule: "atLeast" },
        children: row.flatMap((cell, index) =>
          cell
            ? createCell(
                cell,
                getSum(columnWidths.slice(index, index + cell.columnSpan)),
                fontSize,
                getCellIndent(table, cell, index),
              )
            : [],
        ),
      }),
  );
  return new WordTable({
    ...getColumnLayout(columnWidths),
    rows,
    indent: {
      size: toTwips(Math.max(0, Math.min(indent, maxWidth - table.rect.w))),
      type: WidthType.DXA,
    },
    borders: getBorders(table),
    margins: { left: margin, right: margin },
  });
}
