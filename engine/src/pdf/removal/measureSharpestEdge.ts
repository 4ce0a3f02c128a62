import { transformRect } from "@sheaf/common/geometry/matrix";
import {
  getPdfToDisplayMatrix,
  toBoxRect,
  type PageGeometry,
} from "@sheaf/common/geometry/pageTransform";
import {
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import { clamp } from "@sheaf/common/math/clamp";
import { BYTES_PER_PIXEL } from "../../messaging/Raster";
import type { PageObject } from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { rasterizePage } from "../rasterizePage";
import { listPixelRows } from "./listPixelRows";

/** In points: antialiasing and JPEG ringing reach this far into an area. */
const EDGE_MARGIN = { min: 2, max: 12 };
const JPEG_BLOCK_PIXELS = 8;

interface PageAreas {
  pageIndex: number;
  geometry: PageGeometry;
  /** In PDF space. */
  rects: readonly Rect[];
  /** The side of the largest picture pixel under `rects`. */
  pixelSide?: number;
}

function measureRows(rows: readonly Uint8Array[]): number {
  let sharpest = 0;
  rows.forEach((row, rowIndex) => {
    const rowAbove = rows[rowIndex - 1] ?? row;
    for (let offset = BYTES_PER_PIXEL; offset < row.length; offset++) {
      sharpest = Math.max(
        sharpest,
        Math.abs(row[offset]! - row[offset - BYTES_PER_PIXEL]!),
        Math.abs(row[offset]! - rowAbove[offset]!),
      );
    }
  });
  return sharpest;
}

/** Returns the largest step, from 0 to 255, between neighboring pixels that the `isDrawn` objects paint in the areas. */
export function measureSharpestEdge(
  document: PdfDocument,
  { pageIndex, geometry, rects, pixelSide = 0 }: PageAreas,
  isDrawn: (object: PageObject) => boolean,
): number {
  const margin = clamp(
    JPEG_BLOCK_PIXELS * pixelSide,
    EDGE_MARGIN.min,
    EDGE_MARGIN.max,
  );
  const areas = rects
    .flatMap((rect) => intersectRects(rect, toBoxRect(geometry.cropBox)) ?? [])
    .map((rect) => transformRect(rect, getPdfToDisplayMatrix(geometry)))
    .map((rect) => inflateRect(rect, -margin))
    .filter(({ w, h }) => w > 0 && h > 0);
  if (areas.length === 0) return 0;
  const region = getUnionRect(areas);
  const raster = rasterizePage(document, pageIndex, {
    region,
    pixelsPerPoint: 1,
    maxPixelCount: MAX_PAGE_IMAGE_PIXELS,
    includesAnnotations: false,
    isDrawn,
  });
  return Math.max(
    ...areas.map((area) => measureRows(listPixelRows(raster, region, area))),
  );
}
