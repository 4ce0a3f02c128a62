import { transformRect } from "@sheaf/common/geometry/matrix";
import { getDisplayToPdfMatrix } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PdfDocument } from "./PdfDocument";
import { readPageGeometry } from "./readPageGeometry";
import { createPageRemoval } from "./removal/ContentRemoval";
import { erasePage } from "./removal/erasePage";

/** Previews in memory what saving removes from `rects`. `document` must not be the shared one. */
export function eraseReplacedText(
  document: PdfDocument,
  pageIndex: number,
  rects: readonly Rect[],
): void {
  if (rects.length === 0) return;
  const toPdf = document.withPage(pageIndex, (page) =>
    getDisplayToPdfMatrix(readPageGeometry(document, pageIndex, page)),
  );
  const text = rects.map((rect) => transformRect(rect, toPdf));
  erasePage(document, createPageRemoval(pageIndex, { text }));
}
