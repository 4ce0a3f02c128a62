import { PdfStream, type PDF, type PdfDict } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { getChild } from "../../pdf/content/objectGraph";
import { readDicts } from "../../pdf/objects/readObjects";

/** Thumbnails, an editor's private copy of the artwork, and the editing history of each picture. */
const AUTHORING_KEYS = ["Thumb", "PieceInfo", "Alternates", "Metadata"];
const XMP_THUMBNAILS = /<(xmp|xap):Thumbnails>[^]*?<\/\1:Thumbnails>/;

/** Drops what only an authoring program or a printing press reads. The document's properties stay. */
export function dropAuthoringData(
  pdf: PDF,
  resources: Iterable<PdfDict>,
): void {
  for (const dict of [...pdf.getPages().map((page) => page.dict), ...resources])
    for (const key of AUTHORING_KEYS) dict.delete(key);

  const catalog = pdf.getCatalog();
  const intents = readDicts(pdf, catalog.get("OutputIntents"));
  if (intents.every((intent) => intent.getName("S")?.value === "GTS_PDFX"))
    catalog.delete("OutputIntents");

  const xmp = getChild(pdf, catalog, "Metadata");
  if (xmp instanceof PdfStream && !xmp.has("Filter")) {
    const text = strFromU8(xmp.data, true).replace(XMP_THUMBNAILS, "");
    xmp.setData(strToU8(text, true));
  }
}
