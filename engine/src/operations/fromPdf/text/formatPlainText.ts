import type { Block, ModelPage } from "../../../structure/DocumentModel";
import { getCellText, getText } from "../../../structure/spans";
import { groupBlocks } from "./groupBlocks";

function formatBlock(block: Block): string {
  switch (block.kind) {
    case "picture":
      return block.text;
    case "table":
      return block.rows
        .map((row) =>
          row.map((cell) => getCellText(cell).replaceAll("\n", " ")).join("\t"),
        )
        .join("\n");
    case "listItem":
      return `${"  ".repeat(block.level - 1)}${block.marker.text} ${getText(block.spans)}`;
    default:
      return getText(block.spans);
  }
}

/** One line per paragraph, and tabs between the cells of a table. */
export function formatPlainText(pages: readonly ModelPage[]): string {
  const paragraphs = groupBlocks(pages).map((group) =>
    group.map(formatBlock).join("\n"),
  );
  return `${paragraphs.filter(Boolean).join("\n\n")}\n`;
}
