import type { TextOptions } from "@sheaf/common/tools/fromPdf/documentTools";
import type { ExtractionReport } from "@sheaf/common/tools/fromPdf/extractionReport";
import { strToU8 } from "fflate";
import type { ModelPage } from "../../../structure/DocumentModel";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { getTitle } from "../getTitle";
import { assertHasOutput, readModel } from "../readModel";
import { formatHtml } from "./formatHtml";
import { formatJson } from "./formatJson";
import { formatMarkdown } from "./formatMarkdown";
import { formatPlainText } from "./formatPlainText";
import { formatXml } from "./formatXml";

const FORMATTERS = {
  txt: formatPlainText,
  html: formatHtml,
  md: formatMarkdown,
  json: formatJson,
  xml: formatXml,
} satisfies Record<
  string,
  (pages: readonly ModelPage[], title: string) => string
>;

export async function convertToText(
  extension: keyof typeof FORMATTERS,
  [input]: OperationInputs,
  options: TextOptions,
  context: OperationContext,
): Promise<ExtractionReport> {
  const { pages, report } = await readModel(input, options, context);
  assertHasOutput(pages);
  const text = FORMATTERS[extension](pages, getTitle(input));
  await context.writeOutput(strToU8(text), { extension });
  return report;
}
