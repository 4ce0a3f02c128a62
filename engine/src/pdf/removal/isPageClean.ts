import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import {
  getUnionRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import { toBoxRect } from "../objects/readPageGeometry";
import type { PdfDocument } from "../PdfDocument";
import { rasterizePage } from "../rasterizePage";
import { readGlyphs } from "../text/readGlyphs";
import { withTextPage, type TextPage } from "../text/TextPage";
import type { PageRemoval } from "./ContentRemoval";
import { getAreaCoverage } from "./coverage";
import { listLeafObjects, TEXT_OBJECT } from "../pageObjects";
import { listPixelRows } from "./listPixelRows";

const MIN_GLYPH_COVERAGE = 0.7;
/** In points: antialiasing and JPEG ringing reach this far into a cleared area. */
const EDGE_MARGIN = 2;
const MAX_BLANK_CONTRAST = 64;
const GREEN_CHANNEL = 1;

function hasGlyphs(textPage: TextPage, rects: readonly Rect[]): boolean {
  return readGlyphs(textPage, IDENTITY_MATRIX).some((glyph) =>
    rects.some(
      (rect) => getAreaCoverage(glyph.rect, rect) >= MIN_GLYPH_COVERAGE,
    ),
  );
}

/** Returns the displayed interior of each rectangle that an image, path or shading still overlaps. */
function findGraphicAreas(textPage: TextPage, rects: readonly Rect[]): Rect[] {
  const { runtime, page, geometry } = textPage;
  const graphics = listLeafObjects({ runtime, pointer: page }).filter(
    ({ type }) => type !== TEXT_OBJECT,
  );
  return rects
    .flatMap((rect) => intersectRects(rect, toBoxRect(geometry.cropBox)) ?? [])
    .filter((rect) =>
      graphics.some(({ bounds }) => intersectRects(bounds, rect)),
    )
    .map((rect) => transformRect(rect, getPdfToDisplayMatrix(geometry)))
    .map((rect) => inflateRect(rect, -EDGE_MARGIN))
    .filter(({ w, h }) => w > 0 && h > 0);
}

function measureContrast(rows: readonly Uint8Array[]): number {
  let [darkest, lightest] = [255, 0];
  for (const row of rows) {
    for (let offset = GREEN_CHANNEL; offset < row.length; offset += 4) {
      darkest = Math.min(darkest, row[offset]!);
      lightest = Math.max(lightest, row[offset]!);
    }
  }
  return lightest - darkest;
}

function areAreasBlank(
  document: PdfDocument,
  pageIndex: number,
  areas: readonly Rect[],
): boolean {
  if (areas.length === 0) return true;
  const region = getUnionRect(areas);
  const raster = rasterizePage(document, pageIndex, {
    region,
    pixelsPerPoint: 1,
    maxPixelCount: MAX_PAGE_IMAGE_PIXELS,
    includesAnnotations: false,
    includesText: false,
  });
  return areas.every(
    (area) =>
      measureContrast(listPixelRows(raster, region, area)) <=
      MAX_BLANK_CONTRAST,
  );
}

/** Whether a saved page has no glyph and no graphic left under the rectangles. */
export function isPageClean(
  document: PdfDocument,
  { pageIndex, all, text }: PageRemoval,
): boolean {
  if (all.length + text.length === 0) return true;
  const areas = withTextPage(document, pageIndex, (textPage) =>
    hasGlyphs(textPage, [...all, ...text])
      ? null
      : findGraphicAreas(textPage, all),
  );
  return areas !== null && areAreasBlank(document, pageIndex, areas);
}
