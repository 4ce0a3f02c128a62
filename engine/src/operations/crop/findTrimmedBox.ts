import { toOriginRect, UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import {
  getUnionRect,
  scaleRect,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getMedian } from "@sheaf/common/math/getMedian";
import { WHITE_LEVEL } from "../../grayscale/GrayImage";
import type { Raster } from "../../messaging/Raster";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { renderPage } from "../../pdf/rasterizePage";
import { listUndrawnAnnotationRects } from "./listUndrawnAnnotationRects";

const RASTER_OPTIONS = { pixelsPerPoint: 2, maxPixelCount: 200_000 };
/** A darker border is a design or a photo, and not a margin. */
const MIN_PAPER_LEVEL = 150;
/** How much darker than the paper a pixel of content is. Scanned paper is uneven. */
const WHITE_PAPER_CONTRAST = 6;
const SCANNED_PAPER_CONTRAST = 28;

/** Returns the darkest channel, so that yellow counts as content. */
function getLevel(pixel: number = 0): number {
  return Math.min(pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff);
}

function measurePaperLevel(pixels: Uint32Array, width: number): number {
  const border = [...pixels.subarray(0, width), ...pixels.subarray(-width)];
  for (let rowEnd = width; rowEnd < pixels.length; rowEnd += width)
    border.push(...pixels.subarray(rowEnd - 1, rowEnd + 1));
  return getMedian(border.map(getLevel));
}

function findContentPixels({ buffer, width, height }: Raster): Rect | null {
  const pixels = new Uint32Array(buffer);
  const paperLevel = measurePaperLevel(pixels, width);
  if (paperLevel < MIN_PAPER_LEVEL) return toOriginRect({ width, height });
  const threshold =
    paperLevel -
    (paperLevel === WHITE_LEVEL
      ? WHITE_PAPER_CONTRAST
      : SCANNED_PAPER_CONTRAST);

  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    let [start, end] = [0, width];
    while (start < end && getLevel(row[start]) > threshold) start++;
    if (start === end) continue;
    while (end > right && getLevel(row[end - 1]) > threshold) end--;
    [left, top, right, bottom] = [
      Math.min(left, start),
      Math.min(top, y),
      end,
      y + 1,
    ];
  }
  return right > left
    ? { x: left, y: top, w: right - left, h: bottom - top }
    : null;
}

/**
 * Returns what a page shows, with its fields and comments, plus `padding` points, in fractions of the page. It
 * renders the page, so scans work too. A blank page is kept whole.
 */
export async function findTrimmedBox(
  document: PdfDocument,
  pageIndex: number,
  padding: number,
): Promise<Rect> {
  const raster = await renderPage(document, pageIndex, RASTER_OPTIONS);
  const contentRect = findContentPixels(raster);
  if (!contentRect) return UNIT_SQUARE;
  const pixelsPerPoint = raster.width / document.getPageSize(pageIndex).width;
  const annotationRects = listUndrawnAnnotationRects(document, pageIndex).map(
    (rect) => scaleRect(rect, pixelsPerPoint),
  );
  const box = transformRect(
    inflateRect(
      getUnionRect([contentRect, ...annotationRects]),
      padding * pixelsPerPoint,
    ),
    [1 / raster.width, 0, 0, 1 / raster.height, 0, 0],
  );
  return intersectRects(box, UNIT_SQUARE) ?? UNIT_SQUARE;
}
