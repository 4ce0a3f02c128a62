import { strFromU8, strToU8 } from "fflate";

const THUMBNAILS = /<(\w+:(?:Thumbnails|PageInfo))>.*?<\/\1>/gs;

/** Illustrator and InDesign store pictures of the pages in the document's XMP. */
export function stripXmpThumbnails(xmp: Uint8Array): Uint8Array {
  return strToU8(strFromU8(xmp, true).replace(THUMBNAILS, ""), true);
}
