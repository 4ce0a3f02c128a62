import { ToolError } from "@sheaf/common/errors/ToolError";
import type { InputInfo } from "@sheaf/common/model/files";
import type { ExcelOptions } from "@sheaf/common/tools/toPdf/officeTools";
import type { ConversionReport } from "@sheaf/common/toPdf/ConversionReport";
import { ObjectModel, type PageNode } from "../../../pdf/objects/ObjectModel";
import { writeRewrittenOutput } from "../../../pdf/objects/savePdfObjects";
import { transformOperators } from "../../../pdf/writing/operators";
import type * as excelLayoutModule from "../../../webview/modules/excelLayout";
import type * as wordLayoutModule from "../../../webview/modules/wordLayout";
import type { OperationInputs } from "../../../worker/bindings";
import type { OperationContext } from "../../../worker/OperationContext";
import { createPageModuleClient } from "../../../worker/remoteClients";
import { addContentPage } from "../addContentPage";
import { addLinks } from "./addLinks";
import type { DrawnPage, PageLink } from "./Drawing";
import { DrawingWriter, type SessionClient } from "./DrawingWriter";
import { normalizeWordPackage } from "./normalizeWordPackage";
import { removeUnprintedDrawings } from "./removeUnprintedDrawings";
import { validateUnpackedSize } from "./unpackedSize";

const callWordLayout =
  createPageModuleClient<typeof wordLayoutModule>("wordLayout");
const callExcelLayout =
  createPageModuleClient<typeof excelLayoutModule>("excelLayout");

async function readPackage(
  input: InputInfo,
  context: OperationContext,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await context.readFile(input);
  validateUnpackedSize(bytes);
  return bytes;
}

async function addPage(
  pdf: ObjectModel,
  writer: DrawingWriter,
  { width, height, layers }: DrawnPage,
): Promise<PageNode> {
  let operators = "";
  for (const layer of layers) operators += await writer.writeLayer(layer);
  const content = transformOperators([1, 0, 0, -1, 0, height], operators);
  return addContentPage(pdf, { width, height }, content, writer.resourcesRef);
}

async function writePages(
  callSession: SessionClient,
  context: OperationContext,
): Promise<ConversionReport> {
  const pdf = ObjectModel.create();
  const writer = new DrawingWriter(pdf, callSession, context);
  const linksByPage = new Map<PageNode, PageLink[]>();

  let next = await callSession("drawNextPage", null, context);
  while (!next.done) {
    const { links, remainingPageCount } = next.value;
    context.reportProgress(
      linksByPage.size,
      linksByPage.size + 1 + remainingPageCount,
    );
    // The page's thread draws the next page while this one is written.
    const [following, page] = await Promise.all([
      callSession("drawNextPage", null, context),
      addPage(pdf, writer, next.value),
    ]);
    linksByPage.set(page, links);
    next = following;
  }
  if (linksByPage.size === 0)
    throw new ToolError("NOTHING_TO_PRINT", "no visible sheet has content");

  for (const [page, links] of linksByPage) addLinks(pdf, page, links);
  writer.embedFonts();
  await writeRewrittenOutput(pdf, context);
  return {
    ...next.value,
    rasterizedCharacterCount: writer.rasterizedCharacters.size,
  };
}

export async function convertWord(
  [input]: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<ConversionReport> {
  const { buffer } = normalizeWordPackage(await readPackage(input, context));
  await callWordLayout(
    "openDocument",
    { buffer, locale: context.locale },
    context,
  );
  return writePages(callWordLayout, context);
}

export async function convertExcel(
  [input]: OperationInputs,
  options: ExcelOptions,
  context: OperationContext,
): Promise<ConversionReport> {
  const { buffer } = removeUnprintedDrawings(await readPackage(input, context));
  await callExcelLayout(
    "openDocument",
    { buffer, fileName: input.name, locale: context.locale, options },
    context,
  );
  return writePages(callExcelLayout, context);
}
