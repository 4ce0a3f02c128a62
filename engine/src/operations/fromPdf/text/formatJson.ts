import type { Block, ModelPage, Table } from "../../../structure/DocumentModel";
import { getCellText, getText } from "../../../structure/spans";
import {
  describeBlock,
  describePage,
  describeStyle,
  EXPORT_VERSION,
} from "./exportedModel";

function listMergedCells({ rows }: Table): object[] {
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) =>
      cell && cell.rowSpan * cell.columnSpan > 1
        ? [
            {
              rowIndex,
              columnIndex,
              rowSpan: cell.rowSpan,
              columnSpan: cell.columnSpan,
            },
          ]
        : [],
    ),
  );
}

function describeContent(block: Block): object {
  if (block.kind === "picture") return { text: block.text };
  if (block.kind === "table")
    return {
      rows: block.rows.map((row) => row.map(getCellText)),
      mergedCells: listMergedCells(block),
    };
  return {
    text: getText(block.spans),
    spans: block.spans.map(({ text, style }) => ({
      text,
      ...describeStyle(style),
    })),
  };
}

export function formatJson(
  modelPages: readonly ModelPage[],
  title: string,
): string {
  const pages = modelPages.map((page) => ({
    ...describePage(page),
    blocks: page.blocks.map((block) => ({
      type: block.kind,
      ...describeBlock(block),
      ...describeContent(block),
    })),
  }));
  return `${JSON.stringify({ version: EXPORT_VERSION, title, pages }, null, 2)}\n`;
}
