import { PdfStream } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { decodeStream } from "../objects/readObjects";
import { stripXmpThumbnails } from "../stripXmpThumbnails";
import { getChild } from "./objectGraph";

/** XMP that cannot be decoded is removed whole. */
export function removeXmpThumbnails(pdf: ObjectModel): void {
  const catalog = pdf.getCatalog();
  const xmp = getChild(pdf, catalog, "Metadata");
  if (!(xmp instanceof PdfStream)) return;
  try {
    const bytes = decodeStream(pdf, xmp);
    const remainder = stripXmpThumbnails(bytes);
    if (remainder.length < bytes.length) xmp.setData(remainder);
  } catch {
    catalog.delete("Metadata");
  }
}
