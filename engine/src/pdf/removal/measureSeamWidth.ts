import { toPdfRect } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { IMAGE_OBJECT, listLeafObjects } from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { readPageGeometry } from "../readPageGeometry";
import { getMaxPixelSide } from "./getMaxPixelSide";

// Lengths are in points.
const ANTIALIASING_WIDTH = 0.3;
const MAX_SEAM_WIDTH = 1.5;

/** Returns how far outside `rect` the page shows white after a removal, which clears whole pixels. */
export function measureSeamWidth(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
): number {
  return document.withPage(pageIndex, (pointer) => {
    const page = { runtime: document.runtime, pointer };
    const geometry = readPageGeometry(document, pageIndex, pointer);
    const pixelSide = getMaxPixelSide(
      page,
      listLeafObjects(page, [IMAGE_OBJECT]),
      [toPdfRect(rect, geometry)],
    );
    return Math.min(
      pixelSide * geometry.userUnit + ANTIALIASING_WIDTH,
      MAX_SEAM_WIDTH,
    );
  });
}
