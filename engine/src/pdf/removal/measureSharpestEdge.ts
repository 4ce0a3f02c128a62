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

/** In points: antialiasing and JPEG blocks reach this far into an area. */
const EDGE_MARGIN = { min: 2, max: 12 };
const JPEG_BLOCK_PIXELS = 8;

interface PageAreas {
  pageIndex: number;
  geometry: PageGeometry;
  /** In PDF space. */
  rects: readonly Rect[];
  /** The side of the largest picture pixel under `rects`. */
  pixelSide?: number;
  /** The steps of this many rows, or else columns, do not count. */
  ignoredLineCount?: number;
}

function measureRows(
  rows: readonly Uint8Array[],
  ignoredLineCount: number,
): number {
  const rowSteps = new Uint8Array(rows.length);
  const columnSteps = new Uint8Array((rows[0]?.length ?? 0) / BYTES_PER_PIXEL);
  rows.forEach((row, y) => {
    const rowAbove = rows[y - 1] ?? row;
    for (let offset = BYTES_PER_PIXEL; offset < row.length; offset++) {
      const x = Math.floor(offset / BYTES_PER_PIXEL);
      const fromLeft = Math.abs(row[offset]! - row[offset - BYTES_PER_PIXEL]!);
      const fromAbove = Math.abs(row[offset]! - rowAbove[offset]!);
      columnSteps[x] = Math.max(columnSteps[x]!, fromLeft);
      rowSteps[y] = Math.max(rowSteps[y]!, fromAbove);
    }
  });
  for (const steps of [rowSteps, columnSteps]) steps.sort().reverse();
  return Math.min(
    Math.max(rowSteps[ignoredLineCount] ?? 0, columnSteps[0] ?? 0),
    Math.max(columnSteps[ignoredLineCount] ?? 0, rowSteps[0] ?? 0),
  );
}

/** Returns the largest step, from 0 to 255, between neighboring pixels that the `isDrawn` objects paint in the areas. */
export function measureSharpestEdge(
  document: PdfDocument,
  {
    pageIndex,
    geometry,
    rects,
    pixelSide = 0,
    ignoredLineCount = 0,
  }: PageAreas,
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
    ...areas.map((area) =>
      measureRows(listPixelRows(raster, region, area), ignoredLineCount),
    ),
  );
}
