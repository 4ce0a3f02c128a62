import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { Raster } from "../messaging/Raster";
import type { PdfDocument } from "../pdf/PdfDocument";
import { rasterizePage } from "../pdf/rasterizePage";

const PIXELS_PER_POINT = 3;
const MAX_PIXEL_COUNT = 1_500_000;

export interface RegionRaster extends Raster {
  /** The part of the page that the pixels show. */
  region: Rect;
}

/** Renders the part of `rect` that is on the page, or returns null if none is. */
export function rasterizeRegion(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
  maxPixelCount = MAX_PIXEL_COUNT,
): RegionRaster | null {
  const region = intersectRects(
    rect,
    toOriginRect(document.getPageSize(pageIndex)),
  );
  if (!region) return null;
  const raster = rasterizePage(document, pageIndex, {
    region,
    pixelsPerPoint: PIXELS_PER_POINT,
    maxPixelCount,
    includesAnnotations: false,
  });
  return { ...raster, region };
}
