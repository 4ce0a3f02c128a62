import { PdfStream, type PDF } from "@libpdf/core";
import { strFromU8, strToU8 } from "fflate";
import { decodeStream } from "../objects/readObjects";
import { getChild } from "./objectGraph";

const THUMBNAILS = /<((?:xmp|xap):(?:Thumbnails|PageInfo))>[^]*?<\/\1>/g;

/** Illustrator and InDesign store pictures of the pages in the document's XMP. */
export function removeXmpThumbnails(pdf: PDF): void {
  const catalog = pdf.getCatalog();
  const xmp = getChild(pdf, catalog, "Metadata");
  if (!(xmp instanceof PdfStream)) return;
  try {
    const text = strFromU8(decodeStream(pdf, xmp), true);
    const remainder = text.replace(THUMBNAILS, "");
    if (remainder !== text) xmp.setData(strToU8(remainder, true));
  } catch {
    catalog.delete("Metadata");
  }
}
