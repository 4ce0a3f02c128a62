import { PdfDict, PdfName, PdfStream, PdfString } from "@libpdf/core";
import type { InputInfo } from "@sheaf/common/model/files";
import {
  METADATA_NAMES,
  type Metadata,
  type MetadataName,
} from "@sheaf/common/tools/layout/editMetadataTool";
import { strFromU8, strToU8 } from "fflate";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import {
  decodeStream,
  getResolver,
  readObjectText,
} from "../../pdf/objects/readObjects";
import { writeRewrittenOutput } from "../../pdf/objects/savePdfObjects";
import type * as xmpModule from "../../webview/modules/xmp";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { createPageModuleClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import { formatPdfDate, parsePdfDate } from "./pdfDates";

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

function getInfo(pdf: ObjectModel): PdfDict | undefined {
  return pdf.trailer.getDict("Info", getResolver(pdf));
}

function readXml(pdf: ObjectModel): string {
  const stream = pdf.getCatalog().get("Metadata", getResolver(pdf));
  return stream instanceof PdfStream
    ? strFromU8(decodeStream(pdf, stream))
    : "";
}

/** The Info dictionary wins where both have a value. PDF 2.0 files have only XMP. */
function mergeMetadata(pdf: ObjectModel, xmpValues: Metadata): Metadata {
  return createMetadata(
    (name) =>
      getInfo(pdf)?.getString(INFO_KEYS[name], getResolver(pdf))?.asString() ||
      xmpValues[name],
  );
}

function writeInfo(
  pdf: ObjectModel,
  metadata: Metadata,
  xmpCreationDate: Date,
): void {
  const info = getInfo(pdf)?.clone() ?? new PdfDict();
  pdf.trailer.set("Info", pdf.register(info));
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
    info.set(
      "CreationDate",
      PdfString.fromString(formatPdfDate(xmpCreationDate)),
    );
  info.set("ModDate", PdfString.fromString(formatPdfDate(new Date())));
}

/** Returns an Info date in XMP's format, or "" if it is missing or malformed. */
function readXmpDate(pdf: ObjectModel, key: string): string {
  const date = parsePdfDate(readObjectText(pdf, getInfo(pdf)?.get(key)));
  return Number.isNaN(date.getTime())
    ? ""
    : date.toISOString().replace(MILLISECONDS, "");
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
    creationDate: readXmpDate(pdf, "CreationDate"),
    modificationDate: readXmpDate(pdf, "ModDate"),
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
