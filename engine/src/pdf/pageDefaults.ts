import type { PdfBox } from "@sheaf/common/geometry/pageTransform";

/** The attributes that a page takes from its ancestors in the page tree. */
export const INHERITED_PAGE_KEYS = [
  "Resources",
  "MediaBox",
  "CropBox",
  "Rotate",
];

/** US Letter, which readers assume for a page without a /MediaBox. */
export const DEFAULT_MEDIA_BOX: PdfBox = [0, 0, 612, 792];
