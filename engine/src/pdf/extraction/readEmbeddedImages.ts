import type { Size } from "@sheaf/common/geometry/types";
import { MEGABYTE } from "@sheaf/common/limits";
import { hashBytes } from "../../bytes/hashBytes";
import { releaseBuffer } from "../../bytes/releaseBuffer";
import { hasTransparency } from "../../images/hasTransparency";
import { readJpegColorInfo, stripJpegMetadata } from "../../images/jpeg";
import type { Raster } from "../../messaging/Raster";
import {
  getObjectMatrix,
  IMAGE_OBJECT,
  listLeafObjects,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { findOpaqueData } from "./findOpaqueData";
import {
  rasterizeImage,
  readJpegData,
  readPixelSize,
  readRawData,
} from "./imageObjects";

/** A thinner image is a spacer, a rule or a gradient. */
const MIN_SIDE_PIXELS = 4;
/** A page scanned at 600 dpi. A larger image that must be decoded is scaled down to this. */
const MAX_DECODED_PIXELS = 36_000_000;
const MAX_BATCH_BYTES = 40 * MEGABYTE;
const THUMBNAIL_SIZE = { width: 32, height: 32 };
const CMYK_COMPONENT_COUNT = 4;

/** A JPEG file as the PDF holds it, or decoded pixels. */
export type EmbeddedImage = Uint8Array | Raster;

/** Returns null for CMYK, which most apps show in the wrong colours, and for a truncated file. */
function toPortableJpeg(bytes: Uint8Array): Uint8Array | null {
  try {
    const componentCount =
      readJpegColorInfo(bytes)?.componentCount ?? CMYK_COMPONENT_COUNT;
    return componentCount < CMYK_COMPONENT_COUNT
      ? stripJpegMetadata(bytes)
      : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Returns null unless the image is known to have no mask. Otherwise it may free `jpeg`. */
function takeOpaqueJpeg(
  document: PdfDocument,
  pixelSize: Size,
  jpeg: Uint8Array,
): Uint8Array | null {
  const data = findOpaqueData(document, pixelSize, jpeg);
  const copy = data && toPortableJpeg(data);
  if (copy && data !== jpeg) releaseBuffer(jpeg.buffer);
  return copy;
}

/** Some producers store an image mirrored and draw it mirrored back. */
function getDecodedSize(page: OpenPage, image: PageObject): Size {
  const { width, height } = readPixelSize(page, image);
  const [a, b, c, d] = getObjectMatrix(page, image);
  const isMirrored = a * d - b * c < 0;
  const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
  return {
    width: Math.round(width * scale) * (isMirrored && a < 0 ? -1 : 1),
    height: Math.round(height * scale) * (isMirrored && a >= 0 ? -1 : 1),
  };
}

/** Adds the hash of `parts` to `seenKeys`, and returns whether it was new. */
function addNewKey(seenKeys: Set<string>, parts: Uint8Array[]): boolean {
  const key = parts.map(hashBytes).join();
  const isNew = !seenKeys.has(key);
  seenKeys.add(key);
  return isNew;
}

function readNewImage(
  document: PdfDocument,
  page: OpenPage,
  image: PageObject,
  seenKeys: Set<string>,
): EmbeddedImage | null {
  const size = getDecodedSize(page, image);
  if (Math.min(Math.abs(size.width), Math.abs(size.height)) < MIN_SIDE_PIXELS)
    return null;
  const isMirrored = size.width < 0 || size.height < 0;
  const jpeg = isMirrored ? null : readJpegData(page, image);
  const copy =
    jpeg && takeOpaqueJpeg(document, readPixelSize(page, image), jpeg);
  if (copy) return addNewKey(seenKeys, [copy]) ? copy : null;

  // PDFium shows an image's mask and palette only by rendering it.
  const thumbnail = rasterizeImage(document, page, image, THUMBNAIL_SIZE);
  if (!thumbnail) return null;
  const keyParts = [readRawData(page, image), new Uint8Array(thumbnail.buffer)];
  if (!addNewKey(seenKeys, keyParts)) return null;
  return (
    (jpeg && !hasTransparency(thumbnail) && toPortableJpeg(jpeg)) ||
    rasterizeImage(document, page, image, size)
  );
}

/** Returns the page's images that are not in `seenKeys`, and adds them to it. Call it again while `hasMore`, which bounds memory. */
export function readEmbeddedImages(
  document: PdfDocument,
  pageIndex: number,
  seenKeys: Set<string>,
): { images: EmbeddedImage[]; hasMore: boolean } {
  return document.withPage(pageIndex, (pointer) => {
    const page = { runtime: document.runtime, pointer };
    const images: EmbeddedImage[] = [];
    let byteCount = 0;
    for (const object of listLeafObjects(page, [IMAGE_OBJECT])) {
      if (byteCount > MAX_BATCH_BYTES) return { images, hasMore: true };
      const image = readNewImage(document, page, object, seenKeys);
      if (image) images.push(image);
      byteCount += image?.buffer.byteLength ?? 0;
    }
    return { images, hasMore: false };
  });
}
