import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import { escapeMarkup } from "@sheaf/common/text/escapeMarkup";
import type {
  PageOptions,
  ProseOptions,
  SvgOptions,
  TableOptions,
  TextOptions,
} from "@sheaf/common/tools/toPdf/printTools";
import type { ConversionReport } from "@sheaf/common/toPdf/ConversionReport";
import type * as printLayoutModule from "../../../webview/modules/printLayout";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { createPageModuleClient } from "../../../worker/remoteClients";
import { indentJson, type JsonLine } from "./indentJson";
import { parseCsv } from "./parseCsv";
import { printDocument } from "./printDocument";
import {
  FONT_STACKS,
  HTML_STYLES,
  JSON_STYLES,
  MARKDOWN_STYLES,
  TEXT_STYLES,
} from "./printStyles";
import {
  MAX_MARKUP_MEGABYTES,
  MAX_TEXT_MEGABYTES,
  readText,
  validateLineCount,
} from "./readText";
import { renderMarkdown } from "./renderMarkdown";

/** Leaves room on A4 for 80 columns of medium fixed-pitch text. */
const PAGE_MARGIN = 54;
const FONT_SIZES = { small: 9.5, medium: 11, large: 14 };
const MONO_SIZE_RATIO = 0.9;
/** Layout time grows faster than the length of a block. */
const LINES_PER_BLOCK = 200;
/** Deeper levels would leave no room for their values. */
const MAX_INDENTED_DEPTH = 20;

const callPrintLayout =
  createPageModuleClient<typeof printLayoutModule>("printLayout");

function getLayout({ pageSize, orientation }: PageOptions): PrintLayout {
  return { ...getPaperSize(pageSize, orientation), margin: PAGE_MARGIN };
}

function getFontStyles({ fontFamily, textSize }: TextOptions): string {
  const fontSize =
    FONT_SIZES[textSize] * (fontFamily === "mono" ? MONO_SIZE_RATIO : 1);
  return `body { font: ${fontSize}pt/1.45 ${FONT_STACKS[fontFamily]} }`;
}

function formatTextSection(text: string): string {
  // The HTML parser drops one newline after <pre>.
  const blocks = chunkItems(text.split("\n"), LINES_PER_BLOCK).map(
    (lines) => `<pre>\n${escapeMarkup(lines.join("\n"))}\n</pre>`,
  );
  return `<section>${blocks.join("")}</section>`;
}

export async function convertText(
  [input]: OperationInputs,
  options: TextOptions,
  context: OperationContext,
): Promise<void> {
  const text = await readText(input, MAX_TEXT_MEGABYTES, context);
  validateLineCount(text.split("\n").length);
  const markup = text.trimEnd().split("\f").map(formatTextSection).join("");
  const styles = getFontStyles(options) + TEXT_STYLES;
  await printDocument({ layout: getLayout(options), styles, markup }, context);
}

function formatJsonLine({ depth, key, text }: JsonLine): string {
  const indent = 2 * Math.min(depth, MAX_INDENTED_DEPTH);
  const keyMarkup = key && `<b>${escapeMarkup(key)}</b>`;
  return `<div style="margin-left:${indent}ch">${keyMarkup}${escapeMarkup(text)}</div>`;
}

export async function convertJson(
  [input]: OperationInputs,
  options: ProseOptions,
  context: OperationContext,
): Promise<void> {
  const lines = indentJson(await readText(input, MAX_TEXT_MEGABYTES, context));
  validateLineCount(lines.length);
  const markup = lines.map(formatJsonLine).join("");
  const styles =
    getFontStyles({ ...options, fontFamily: "mono" }) + JSON_STYLES;
  await printDocument({ layout: getLayout(options), styles, markup }, context);
}

async function printUntrustedHtml(
  html: string,
  styles: string,
  options: PageOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const { markup, linkedPictureCount } = await callPrintLayout(
    "sanitizeHtml",
    html,
    context,
  );
  await printDocument({ layout: getLayout(options), styles, markup }, context);
  return { linkedPictureCount };
}

export async function convertHtml(
  [input]: OperationInputs,
  options: PageOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const html = await readText(input, MAX_MARKUP_MEGABYTES, context);
  return printUntrustedHtml(html, HTML_STYLES, options, context);
}

export async function convertMarkdown(
  [input]: OperationInputs,
  options: ProseOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const source = await readText(input, MAX_MARKUP_MEGABYTES, context);
  validateLineCount(source.split("\n").length);
  const html = renderMarkdown(source);
  const styles =
    getFontStyles({ ...options, fontFamily: "sans" }) + MARKDOWN_STYLES;
  return printUntrustedHtml(html, styles, options, context);
}

export async function convertCsv(
  [input]: OperationInputs,
  options: TableOptions,
  context: OperationContext,
): Promise<void> {
  const table = parseCsv(await readText(input, MAX_TEXT_MEGABYTES, context));
  validateLineCount(table.rows.length);
  await printDocument(
    await callPrintLayout("paginateTable", { table, options }, context),
    context,
  );
}

export async function convertSvg(
  [input]: OperationInputs,
  options: SvgOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const source = await readText(input, MAX_MARKUP_MEGABYTES, context);
  const { linkedPictureCount, ...document } = await callPrintLayout(
    "layoutSvg",
    { source, options },
    context,
  );
  await printDocument(document, context);
  return { linkedPictureCount };
}
