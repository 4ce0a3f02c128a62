import type { PdfDict } from "@libpdf/core";
import type { Rect } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { estimateJpegQuality } from "../../images/estimateJpegQuality";
import { getConcurrentPageCount } from "../../messaging/poolSize";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readFilters } from "../../pdf/objects/readObjects";
import type { OperationContext } from "../../worker/OperationContext";
import { createImagePdf } from "../compress/createImagePdf";
import { decodePlainJpeg } from "../compress/decodePlainJpeg";
import type { RecompressedImage } from "../compress/encodeImage";
import type { DrawnImage } from "../compress/listImages";
import { callEncoder, replaceImage } from "../compress/recompressImages";

const JPEG_QUALITY = 85;
const LOSSY_FILTERS = ["DCTDecode", "JPXDecode"];

interface ClippedImage extends DrawnImage {
  /** The pixels to keep, from the bottom left corner. */
  clip: Rect;
}

function isLossy(pdf: ObjectModel, image: PdfDict): boolean {
  return readFilters(pdf, image).some((name) => LOSSY_FILTERS.includes(name));
}

/** Returns null if the image needs PDFium. A JPEG's own quality keeps its size, and changes its pixels least. */
async function clipWithCanvas(
  pdf: ObjectModel,
  image: ClippedImage,
  context: OperationContext,
): Promise<RecompressedImage | null> {
  const { clip, pixelSize, original } = image;
  const bitmap = await decodePlainJpeg(pdf, image, context);
  if (!bitmap) return null;
  const request = {
    bitmap,
    clip: { ...clip, y: pixelSize.height - clip.y - clip.h },
    quality: Math.min(JPEG_QUALITY, estimateJpegQuality(original.data)) / 100,
  };
  const bytes = new Uint8Array(
    await callEncoder("encodeClippedJpeg", request, context),
  );
  return { ...pixelSize, filter: "DCTDecode", componentCount: 3, bytes };
}

function clipWithPdfium(
  pdf: ObjectModel,
  image: ClippedImage,
  context: OperationContext,
): Promise<RecompressedImage | null> {
  const { stream, kind, pixelSize, clip } = image;
  const request = {
    source: createImagePdf(pdf, image, pixelSize, clip),
    kind,
    quality: JPEG_QUALITY,
    prefersSpeed: pixelSize.width * pixelSize.height <= MAX_CANVAS_PIXELS,
    isLossless: !isLossy(pdf, stream),
    allowsBlank: true,
  };
  return callEncoder("encodeImage", request, context);
}

/** Whitens each image outside its `clip`, in the pool of encoders. */
export async function clipImages(
  pdf: ObjectModel,
  images: readonly ClippedImage[],
  context: OperationContext,
): Promise<void> {
  const maxPendingCount = getConcurrentPageCount(pdf.source.bytes.length);
  await mapConcurrently(images, maxPendingCount, async (image) => {
    context.reportProgress(image.pageIndex, pdf.getPageCount());
    const result =
      (await clipWithCanvas(pdf, image, context)) ??
      (await clipWithPdfium(pdf, image, context));
    if (result) replaceImage(pdf, image, result);
  });
}
