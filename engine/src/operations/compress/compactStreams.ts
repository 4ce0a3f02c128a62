import { PdfDict, PdfName, PdfStream } from "@libpdf/core";
import { strFromU8 } from "fflate";
import { deflateBytes } from "../../bytes/deflateBytes";
import { getChild, listContainers } from "../../pdf/content/objectGraph";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { decodeStream, readFilters } from "../../pdf/objects/readObjects";
import { trimFontTables } from "./trimFontTables";

const GENERAL_FILTERS = [
  "FlateDecode",
  "LZWDecode",
  "ASCII85Decode",
  "ASCIIHexDecode",
  "RunLengthDecode",
];
const MIN_STREAM_BYTES = 256;
/** The second byte of zlib data is below this if the encoder favoured speed. */
const ZLIB_DEFAULT_LEVEL_FLAG = 0x80;

function isPoorlyCompressed(pdf: ObjectModel, stream: PdfStream): boolean {
  if (stream.data.length < MIN_STREAM_BYTES || stream.has("DecodeParms"))
    return false;
  const filters = readFilters(pdf, stream);
  if (filters.join() === "FlateDecode")
    return (stream.data[1] ?? 0) < ZLIB_DEFAULT_LEVEL_FLAG;
  return filters.every((filter) => GENERAL_FILTERS.includes(filter));
}

/** PDF/A requires XMP that is readable without decoding. */
function isArchivalMetadata(stream: PdfStream): boolean {
  return (
    stream.getName("Type")?.value === "Metadata" &&
    strFromU8(stream.data).includes("pdfaid")
  );
}

async function deflateStream(
  pdf: ObjectModel,
  stream: PdfStream,
  isFont: boolean,
): Promise<void> {
  try {
    const decoded = decodeStream(pdf, stream);
    const data = await deflateBytes(
      (isFont ? trimFontTables(decoded) : decoded).slice(),
    );
    if (decoded.length === 0 || data.length >= stream.data.length) return;
    stream.setData(data);
    stream.set("Filter", PdfName.FlateDecode);
  } catch {
    // A damaged stream stays as it is, for readers that are more tolerant.
  }
}

/** Deflates fonts without their unused tables, and any stream that is poorly compressed. */
export async function compactStreams(pdf: ObjectModel): Promise<void> {
  const dicts = listContainers(pdf).filter((dict) => dict instanceof PdfDict);
  const fonts = new Set(
    dicts.map(
      (dict) =>
        getChild(pdf, dict, "FontFile2") ?? getChild(pdf, dict, "FontFile3"),
    ),
  );
  for (const stream of dicts.filter((dict) => dict instanceof PdfStream)) {
    const isFont = fonts.has(stream);
    if (
      isFont ||
      (isPoorlyCompressed(pdf, stream) && !isArchivalMetadata(stream))
    )
      await deflateStream(pdf, stream, isFont);
  }
}
