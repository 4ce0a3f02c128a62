import type { PdfDict } from "@libpdf/core";
import type { PdfBox } from "@sheaf/common/geometry/pageTransform";
import { createNumberArray } from "../../../pdf/objects/readObjects";

/** Makes `box` the page's only boundary, and drops the thumbnail of the old page. */
export function setPageBox(page: PdfDict, box: PdfBox): void {
  for (const key of ["MediaBox", "CropBox"])
    page.set(key, createNumberArray(box));
  for (const key of ["ArtBox", "BleedBox", "TrimBox", "Thumb"])
    page.delete(key);
}
