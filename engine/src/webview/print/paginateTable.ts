import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import { getSum } from "@sheaf/common/math/getSum";
import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import type { TableOptions } from "@sheaf/common/tools/toPdf/printTools";
import type { CsvTable } from "../../operations/toPdf/print/parseCsv";
import type { PrintableDocument } from "../../operations/toPdf/print/printDocument";
import {
  FONT_STACKS,
  POINTS_PER_PIXEL,
} from "../../operations/toPdf/print/printStyles";
import { splitByCapacity } from "../../operations/toPdf/splitByCapacity";
import {
  CELL_PADDING,
  measureColumns,
  measureHeights,
  type TableColumn,
} from "./measureTable";
import { planColumns, type PlannedColumn } from "./planColumns";

const PAGE_MARGIN = 36;
const FONT_SIZE = 9;
const MIN_FONT_SIZE = 6.5;
/** Leaves room for the print engine to round differently. */
const USABLE_HEIGHT_RATIO = 0.97;

interface TableDesign {
  layout: PrintLayout;
  styles: string;
  columns: readonly TableColumn[];
}

function chooseLayout(
  columns: readonly TableColumn[],
  { pageSize, orientation }: TableOptions,
): PrintLayout {
  const naturalWidth =
    FONT_SIZE * getSum(columns.map((column) => column.naturalWidth));
  const fitsPortrait =
    naturalWidth <= getPaperSize(pageSize).width - 2 * PAGE_MARGIN;
  const automatic = fitsPortrait ? "portrait" : "landscape";
  return {
    ...getPaperSize(pageSize, orientation === "auto" ? automatic : orientation),
    margin: PAGE_MARGIN,
  };
}

/** Shrinks the text only if that makes every column fit one page. */
function chooseFontSize(
  columns: readonly TableColumn[],
  contentWidth: number,
): number {
  const fittingSize =
    (contentWidth - 1) / getSum(columns.map((column) => column.minWidth));
  return fittingSize < MIN_FONT_SIZE
    ? FONT_SIZE
    : Math.min(fittingSize, FONT_SIZE);
}

function createStyles(fontSize: number, contentWidth: number): string {
  // Whole pixels, because table rows are rounded to them.
  const lineHeight = Math.round((1.3 * fontSize) / POINTS_PER_PIXEL);
  return `
header, table { font: ${fontSize}pt/${lineHeight}px ${FONT_STACKS.sans}; font-variant-ligatures: no-common-ligatures; color: #1f2328; white-space: pre-wrap; overflow-wrap: anywhere }
header { width: ${contentWidth}pt; padding-bottom: 12px; font-size: 11pt; line-height: 20px; font-weight: bold; unicode-bidi: plaintext }
table { width: 0; table-layout: fixed; border-spacing: 0 }
table + table { break-before: page }
tr { break-inside: avoid }
td { padding: 3px ${CELL_PADDING}em; border: solid #d1d9e0; border-width: 0 1px 1px 0; vertical-align: top; unicode-bidi: plaintext }
td:first-child { border-left-width: 1px }
td:empty { height: ${lineHeight}px }
thead td { border-top-width: 1px; background: #eff1f3; font-weight: bold; vertical-align: bottom }
.numeric { text-align: right }`;
}

/** Returns one table per page for a group of columns, each under the header row. */
function formatColumnGroup(
  rows: readonly string[][],
  group: readonly PlannedColumn[],
  { layout, styles, columns }: TableDesign,
  titleHeight: number,
): string[] {
  const [header, ...records] = rows.map((row, rowIndex) => ({
    markup: `<tr>${group.map(({ columnIndex }) => `<td${columns[columnIndex]?.isNumeric ? " class=numeric" : ""}>${escapeMarkup(row[columnIndex] ?? "")}`).join("")}`,
    isWrapped: group.some(
      ({ columnIndex, width }) =>
        (columns[columnIndex]?.singleLineWidths[rowIndex] ?? 0) > width,
    ),
  }));
  const columnMarkup = group.map(
    ({ width }) => `<col style="width:${width}em">`,
  );
  const formatTable = (body: readonly { markup: string }[]): string =>
    `<table>${columnMarkup.join("")}<thead>${header?.markup}<tbody>${body.map(({ markup }) => markup).join("")}</table>`;

  // Only rows that wrap are laid out: the rest are as tall as an empty one.
  const [headerHeight = 0, singleLineHeight = 0, ...wrappedHeights] =
    measureHeights(
      formatTable([
        { markup: "<tr><td>" },
        ...records.filter(({ isWrapped }) => isWrapped),
      ]),
      styles,
      "tr",
    );
  let wrappedIndex = 0;
  const heights = records.map(
    ({ isWrapped }, index) =>
      (isWrapped ? (wrappedHeights[wrappedIndex++] ?? 0) : singleLineHeight) +
      (index === 0 ? titleHeight : 0),
  );
  const pageHeight =
    ((layout.height - 2 * layout.margin) / POINTS_PER_PIXEL) *
    USABLE_HEIGHT_RATIO;
  const pages = splitByCapacity(heights, pageHeight - headerHeight).map(
    ({ start, end }) => formatTable(records.slice(start, end)),
  );
  return pages.length > 0 ? pages : [formatTable([])];
}

/** Breaks the table into pages itself, because iOS does not repeat a <thead>. */
export async function paginateTable({
  table: { titleLines, rows },
  options,
}: {
  table: CsvTable;
  options: TableOptions;
}): Promise<PrintableDocument> {
  const columns = await measureColumns(rows);
  const layout = chooseLayout(columns, options);
  const contentWidth = layout.width - 2 * layout.margin;
  const fontSize = chooseFontSize(columns, contentWidth);
  const styles = createStyles(fontSize, contentWidth);

  const titleText = escapeMarkup(titleLines.join("\n"));
  const title = titleText && `<header>${titleText}</header>`;
  const titleHeight = getSum(measureHeights(title, styles, "header"));
  const tables = planColumns(columns, contentWidth / fontSize).flatMap(
    (group, groupIndex) =>
      formatColumnGroup(
        rows,
        group,
        { layout, styles, columns },
        groupIndex === 0 ? titleHeight : 0,
      ),
  );
  return { layout, styles, markup: title + tables.join("") };
}
