import { PdfDict, PdfName, PdfStream, PdfString, type PDF } from "@libpdf/core";
import type { InputInfo } from "@sheaf/common/model/files";
import {
  METADATA_NAMES,
  type Metadata,
  type MetadataName,
} from "@sheaf/common/tools/layout/editMetadataTool";
import { strFromU8, strToU8 } from "fflate";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { decodeStream, getResolver } from "../../pdf/objects/readObjects";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import type * as xmpModule from "../../webview/modules/xmp";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { createPageModuleClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";

const INFO_KEYS: Record<MetadataName, string> = {
  title: "Title",
  author: "Author",
  subject: "Subject",
  keywords: "Keywords",
  creator: "Creator",
  producer: "Producer",
};
/** XML cannot hold these, so they are dropped from both copies. */
const NON_XML_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;
const MILLISECONDS = /\.\d+/;

const callXmpModule = createPageModuleClient<typeof xmpModule>("xmp");

function createMetadata(getValue: (name: MetadataName) => string): Metadata {
  return Object.fromEntries(
    METADATA_NAMES.map((name) => [
      name,
      getValue(name).replace(NON_XML_CHARACTERS, ""),
    ]),
  ) as Metadata;
}

function getInfo(pdf: PDF): PdfDict | undefined {
  return pdf.context.info.trailer.getDict("Info", getResolver(pdf));
}

function readXml(pdf: PDF): string {
  const stream = pdf.getCatalog().get("Metadata", getResolver(pdf));
  return stream instanceof PdfStream
    ? strFromU8(decodeStream(pdf, stream))
    : "";
}

/** The Info dictionary wins where both have a value. PDF 2.0 files have only XMP. */
function mergeMetadata(pdf: PDF, xmpValues: Metadata): Metadata {
  return createMetadata(
    (name) =>
      getInfo(pdf)?.getString(INFO_KEYS[name], getResolver(pdf))?.asString() ||
      xmpValues[name],
  );
}

function writeInfo(pdf: PDF, metadata: Metadata, xmpCreationDate: Date): void {
  const info = getInfo(pdf)?.clone() ?? new PdfDict();
  pdf.context.info.trailer.set("Info", pdf.register(info));
  for (const name of METADATA_NAMES) {
    if (metadata[name])
      info.set(INFO_KEYS[name], PdfString.fromString(metadata[name]));
    else info.delete(INFO_KEYS[name]);
  }
  // macOS keeps a second copy of the keywords.
  info.delete("AAPL:Keywords");
  const creationDate = info.getString("CreationDate", getResolver(pdf));
  if (creationDate) info.set("CreationDate", creationDate);
  else if (!Number.isNaN(xmpCreationDate.getTime()))
    pdf.setCreationDate(xmpCreationDate);
  pdf.setModificationDate(new Date());
}

function formatXmpDate(date: Date | undefined): string {
  return date?.toISOString().replace(MILLISECONDS, "") ?? "";
}

export async function getMetadata(
  file: InputInfo,
  _params: null,
  context: TaskContext,
): Promise<Metadata> {
  const pdf = await openPdfObjects(file, context);
  return mergeMetadata(
    pdf,
    await callXmpModule("readXmp", { xml: readXml(pdf) }, context),
  );
}

/** Rewrites the file, since an appended revision would keep the old values. */
export async function editMetadata(
  [input]: OperationInputs,
  changes: Partial<Metadata>,
  context: OperationContext,
): Promise<void> {
  const pdf = await openPdfObjects(input, context);
  const xml = readXml(pdf);
  const xmpValues = await callXmpModule("readXmp", { xml }, context);
  const currentMetadata = mergeMetadata(pdf, xmpValues);
  const metadata = createMetadata(
    (name) => changes[name] ?? currentMetadata[name],
  );
  writeInfo(pdf, metadata, new Date(xmpValues.creationDate));

  const values = {
    ...metadata,
    creationDate: formatXmpDate(pdf.getCreationDate()),
    modificationDate: formatXmpDate(pdf.getModificationDate()),
  };
  const packet = await callXmpModule("updateXmp", { xml, values }, context);
  const entries = { Type: PdfName.of("Metadata"), Subtype: PdfName.of("XML") };
  pdf
    .getCatalog()
    .set(
      "Metadata",
      pdf.register(PdfStream.fromDict(entries, strToU8(packet))),
    );
  await writeRewrittenOutput(pdf, context);
}
