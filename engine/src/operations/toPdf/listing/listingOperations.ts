import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import type {
  ProseOptions,
  TextOptions,
} from "@sheaf/common/tools/toPdf/printTools";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { getFontSize, getFontStyles, getLayout } from "../print/pageSetup";
import { printDocument } from "../print/printDocument";
import { JSON_INDENT, JSON_STYLES, TEXT_STYLES } from "../print/printStyles";
import {
  MAX_TEXT_MEGABYTES,
  readText,
  validateLineCount,
} from "../print/readText";
import { indentJson } from "./indentJson";
import {
  canWriteListing,
  writeListing,
  type ListingLine,
} from "./writeListing";

/** Layout time grows faster than the length of a block. */
const LINES_PER_BLOCK = 200;
/** Deeper levels would leave no room for their values. */
const MAX_INDENTED_DEPTH = 20;

function formatTextSection(lines: string[]): string {
  // The HTML parser drops one newline after <pre>.
  const blocks = chunkItems(lines, LINES_PER_BLOCK).map(
    (block) => `<pre>\n${escapeMarkup(block.join("\n"))}\n</pre>`,
  );
  return `<section>${blocks.join("")}</section>`;
}

export async function convertText(
  [input]: OperationInputs,
  options: TextOptions,
  context: OperationContext,
): Promise<void> {
  const source = await readText(input, MAX_TEXT_MEGABYTES, context);
  const sections = source
    .trimEnd()
    .split("\f")
    .map((section) => section.trimEnd().split("\n"));
  validateLineCount(sections.flat().length);
  const layout = getLayout(options);
  if (options.fontFamily === "mono" && (await canWriteListing(source)))
    return writeListing(
      {
        layout,
        fontSize: getFontSize(options),
        hangingIndent: 0,
        sections: sections.map((lines) =>
          lines.map((text) => ({ indent: 0, key: "", text })),
        ),
      },
      context,
    );
  const markup = sections.map(formatTextSection).join("");
  const styles = getFontStyles(options) + TEXT_STYLES;
  await printDocument({ layout, styles, markup }, context);
}

function formatJsonLine({ indent, key, text }: ListingLine): string {
  const keyMarkup = key && `<b>${escapeMarkup(key)}</b>`;
  return `<div style="margin-left:${indent}ch">${keyMarkup}${escapeMarkup(text)}</div>`;
}

export async function convertJson(
  [input]: OperationInputs,
  proseOptions: ProseOptions,
  context: OperationContext,
): Promise<void> {
  const source = await readText(input, MAX_TEXT_MEGABYTES, context);
  // A comment can have several lines.
  const lines = indentJson(source).flatMap(({ depth, key, text }) =>
    text.split(/[\n\f]/).map((part) => ({
      indent: JSON_INDENT * Math.min(depth, MAX_INDENTED_DEPTH),
      key,
      text: part,
    })),
  );
  validateLineCount(lines.length);
  const options: TextOptions = { ...proseOptions, fontFamily: "mono" };
  const layout = getLayout(options);
  if (await canWriteListing(lines.map(({ key, text }) => key + text).join("")))
    return writeListing(
      {
        layout,
        fontSize: getFontSize(options),
        hangingIndent: JSON_INDENT,
        sections: [lines],
      },
      context,
    );
  const markup = lines.map(formatJsonLine).join("");
  const styles = getFontStyles(options) + JSON_STYLES;
  await printDocument({ layout, styles, markup }, context);
}
