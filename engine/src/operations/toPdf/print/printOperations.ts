import type {
  PageOptions,
  ProseOptions,
  SvgOptions,
  TableOptions,
} from "@sheaf/common/tools/toPdf/printTools";
import type { ConversionReport } from "@sheaf/common/toPdf/ConversionReport";
import type * as printLayoutModule from "../../../webview/modules/printLayout";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { createPageModuleClient } from "../../../worker/remoteClients";
import { getFontStyles, getLayout } from "./pageSetup";
import { parseCsv } from "./parseCsv";
import { printDocument } from "./printDocument";
import { HTML_STYLES, MARKDOWN_STYLES } from "./printStyles";
import {
  MAX_MARKUP_MEGABYTES,
  MAX_TEXT_MEGABYTES,
  readText,
  validateLineCount,
} from "./readText";
import { renderMarkdown } from "./renderMarkdown";

const callPrintLayout =
  createPageModuleClient<typeof printLayoutModule>("printLayout");

async function printUntrustedHtml(
  html: string,
  styles: string,
  options: PageOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const layout = getLayout(options);
  const { markup, linkedPictureCount } = await callPrintLayout(
    "sanitizeHtml",
    { html, layout },
    context,
  );
  await printDocument({ layout, styles, markup }, context);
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
