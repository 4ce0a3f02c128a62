import type { Ptr } from "@embedpdf/engine-runtime";
import { toOriginRect } from "@sheaf/common/geometry/createRect";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  BYTES_PER_PIXEL,
  OPAQUE_WHITE,
  type Raster,
} from "../messaging/Raster";
import {
  filterObjects,
  getObjectMatrix,
  IMAGE_OBJECT,
  listLeafObjects,
  type OpenPage,
  type PageObject,
} from "./pageObjects";
import type { PdfDocument } from "./PdfDocument";
import { withAllocation, withFloats } from "./runtime";
import {
  loadSubstituteFonts,
  readFieldValues,
  readSubstitutedText,
} from "./substituteFonts";

const FPDF_BITMAP_BGRX = 3;
const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x1;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const EPDF_RENDER_WIDGETS = 0x8000;
/** With this many rows, an image of up to twice the height is decoded in full. */
const MAX_PADDED_HEIGHT = 4096;
/** Finding the images would add a fifth to the time of a thumbnail. */
const MAX_THUMBNAIL_WIDTH = 360;

export interface RasterizeOptions {
  pixelsPerPoint: number;
  /** `pixelsPerPoint` is reduced until the raster fits. */
  maxPixelCount: number;
  /** Defaults to the whole page. */
  region?: Rect;
  /** Whether annotations and form fields are drawn. Defaults to true. */
  includesAnnotations?: boolean;
  /** Selects the objects of the page's content that are drawn. Defaults to all. */
  isDrawn?: (object: PageObject, paintIndex: number) => boolean;
  /** The red, green and blue under the page's content. Defaults to white. */
  backdropChannels?: readonly number[];
}

/** Returns an RGBA pixel as a little-endian integer. */
function toOpaquePixel(channels: readonly number[]): number {
  return channels.reduceRight(
    (pixel, channel) => pixel * 0x100 + channel,
    0xff,
  );
}

/**
 * PDFium decodes a JPEG only at the resolution that would fill the bitmap, which blurs an
 * image that is magnified or cropped. Returns the bitmap height that keeps every image sharp.
 */
function getMinBitmapHeight(page: OpenPage, pixelsPerUnit: number): number {
  const tallestImageHeight = listLeafObjects(page, [IMAGE_OBJECT])
    .map((image) => getObjectMatrix(page, image))
    .reduce((height, [, , c, d]) => Math.max(height, Math.hypot(c, d)), 0);
  return Math.min(
    Math.round(tallestImageHeight * pixelsPerUnit),
    MAX_PADDED_HEIGHT,
  );
}

function rasterizeLoadedPage(
  document: PdfDocument,
  pageIndex: number,
  page: Ptr,
  options: RasterizeOptions,
): Raster {
  const { runtime } = document;
  const pageSize = document.getPageSize(pageIndex);
  const {
    region = toOriginRect(pageSize),
    includesAnnotations = true,
    isDrawn,
    maxPixelCount,
    backdropChannels,
  } = options;
  const backdrop = backdropChannels
    ? toOpaquePixel(backdropChannels)
    : OPAQUE_WHITE;
  const scale = Math.min(
    options.pixelsPerPoint,
    Math.sqrt(maxPixelCount / (region.w * region.h)),
  );
  const width = Math.max(1, Math.round(region.w * scale));
  const height = Math.max(
    1,
    Math.min(Math.round(region.h * scale), Math.floor(maxPixelCount / width)),
  );
  const [scaleX, scaleY] = [width / region.w, height / region.h];
  const userUnit = document.getUserUnit(pageIndex);
  const matrix = [
    scaleX * userUnit,
    0,
    0,
    scaleY * userUnit,
    -region.x * scaleX,
    -region.y * scaleY,
  ];
  const flags =
    FPDF_REVERSE_BYTE_ORDER |
    (includesAnnotations ? FPDF_ANNOT | EPDF_RENDER_WIDGETS : 0);
  const stride = width * BYTES_PER_PIXEL;
  const openPage = { runtime, pointer: page };
  const isThumbnail = !options.region && width <= MAX_THUMBNAIL_WIDTH;
  const paddedHeight = isThumbnail
    ? height
    : Math.max(height, getMinBitmapHeight(openPage, scale * userUnit));

  return withAllocation(runtime, stride * paddedHeight, (pixels) => {
    if (isDrawn) filterObjects(openPage, isDrawn);
    const bitmap = runtime.fn.FPDFBitmap_CreateEx(
      width,
      paddedHeight,
      // Without an alpha channel, PDFium's blend modes ignore the bitmap's initial pixels.
      backdropChannels ? FPDF_BITMAP_BGRA : FPDF_BITMAP_BGRX,
      pixels,
      stride,
    );
    runtime.fn.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, backdrop);
    withFloats(runtime, matrix, (matrixPointer) =>
      withFloats(runtime, [0, 0, width, height], (clip) =>
        runtime.fn.FPDF_RenderPageBitmapWithMatrix(
          bitmap,
          page,
          matrixPointer,
          clip,
          flags,
        ),
      ),
    );
    runtime.fn.FPDFBitmap_Destroy(bitmap);
    const { buffer } = runtime.mem.readBytes(pixels, stride * height);
    return { width, height, buffer: buffer as ArrayBuffer };
  });
}

/** Renders a page on white, for analysis. Use `renderPage` for a picture that people see. */
export function rasterizePage(
  document: PdfDocument,
  pageIndex: number,
  options: RasterizeOptions,
): Raster {
  return document.withPage(pageIndex, (page) =>
    rasterizeLoadedPage(document, pageIndex, page, options),
  );
}

/** Like `rasterizePage`, but first loads substitutes for the fonts that the file does not embed. */
export async function renderPage(
  document: PdfDocument,
  pageIndex: number,
  options: RasterizeOptions,
): Promise<Raster> {
  const { raster, text } = document.withPage(pageIndex, (page) => ({
    text: document.usesSystemFonts
      ? readSubstitutedText({ runtime: document.runtime, pointer: page })
      : "",
    raster: rasterizeLoadedPage(document, pageIndex, page, options),
  }));
  const hasNewFonts = await loadSubstituteFonts(
    text + readFieldValues(document, pageIndex),
  );
  return hasNewFonts ? rasterizePage(document, pageIndex, options) : raster;
}
