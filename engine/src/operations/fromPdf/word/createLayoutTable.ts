import { Table, TableBorders, TableCell, TableRow, type Paragraph } from "docx";
import { getLength, type Interval } from "../../../structure/intervals";
import { toTwips } from "../units";
import { getColumnLayout, getShading } from "./createTable";

interface LayoutCell extends Interval {
  children: (Paragraph | Table)[];
  fillColor?: string;
}

/** Returns one row without borders that holds content side by side. Without `height`, it grows with the content. */
export function createLayoutTable(
  cells: readonly LayoutCell[],
  height?: number,
): Table {
  const row = new TableRow({
    height: height ? { value: toTwips(height), rule: "exact" } : undefined,
    children: cells.map(
      ({ children, fillColor }) =>
        new TableCell({ children, shading: getShading(fillColor) }),
    ),
  });
  return new Table({
    ...getColumnLayout(
      cells.map((cell) => toTwips(Math.max(1, getLength(cell)))),
    ),
    rows: [row],
    borders: TableBorders.NONE,
    margins: { left: 0, right: 0 },
  });
}
