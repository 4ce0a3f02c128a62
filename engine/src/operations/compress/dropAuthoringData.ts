import type { PdfDict } from "@libpdf/core";
import { removeXmpThumbnails } from "../../pdf/content/removeXmpThumbnails";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readDicts } from "../../pdf/objects/readObjects";

/** Thumbnails, an editor's private copy of the artwork, and the editing history of each picture. */
const AUTHORING_KEYS = ["Thumb", "PieceInfo", "Alternates", "Metadata"];

/** Drops what only an authoring program or a printing press reads. The document's properties stay. */
export function dropAuthoringData(
  pdf: ObjectModel,
  resources: Iterable<PdfDict>,
): void {
  for (const dict of [...pdf.getPages().map((page) => page.dict), ...resources])
    for (const key of AUTHORING_KEYS) dict.delete(key);

  const catalog = pdf.getCatalog();
  const intents = readDicts(pdf, catalog.get("OutputIntents"));
  if (intents.every((intent) => intent.getName("S")?.value === "GTS_PDFX"))
    catalog.delete("OutputIntents");
  removeXmpThumbnails(pdf);
}
