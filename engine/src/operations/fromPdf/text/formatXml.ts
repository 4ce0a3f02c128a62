import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import type { Block, Cell, ModelPage } from "../../../structure/DocumentModel";
import { getCellText } from "../../../structure/spans";
import {
  describeBlock,
  describePage,
  describeStyle,
  EXPORT_VERSION,
} from "./exportedModel";
import {
  formatElement,
  formatStartTag,
  type Attributes,
} from "./formatElement";

/** Returns the lines of an element that holds only other elements. */
function formatParent(
  tagName: string,
  attributes: Attributes,
  childLines: readonly string[],
): string[] {
  return [
    formatStartTag(tagName, attributes),
    ...childLines.map((line) => `  ${line}`),
    `</${tagName}>`,
  ];
}

function formatCell(cell: Cell): string {
  const { rowSpan, columnSpan } = cell;
  return formatElement(
    "cell",
    rowSpan * columnSpan > 1 ? { rowSpan, columnSpan } : {},
    escapeMarkup(getCellText(cell)),
  );
}

function formatBlock(block: Block): string[] {
  const attributes = describeBlock(block);
  if (block.kind === "picture")
    return [formatElement(block.kind, attributes, escapeMarkup(block.text))];
  if (block.kind === "table") {
    const rows = block.rows.flatMap((row) =>
      formatParent(
        "row",
        {},
        row.filter((cell) => cell !== null).map(formatCell),
      ),
    );
    return formatParent(block.kind, attributes, rows);
  }
  const spans = block.spans.map(({ text, style }) =>
    formatElement("span", describeStyle(style), escapeMarkup(text)),
  );
  return [formatElement(block.kind, attributes, spans.join(""))];
}

export function formatXml(pages: readonly ModelPage[], title: string): string {
  const pageLines = pages.flatMap((page) =>
    formatParent("page", describePage(page), page.blocks.flatMap(formatBlock)),
  );
  const lines = formatParent(
    "document",
    { version: EXPORT_VERSION, title },
    pageLines,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n${lines.join("\n")}\n`;
}
