import { PdfName, PdfNumber } from "@libpdf/core";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import type { Size } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import type { encodeClippedJpeg } from "../../images/encodeCanvasJpeg";
import {
  createColorSpace,
  createFlateEntries,
  INVERTED_CMYK_DECODE,
} from "../../images/imageStreams";
import { getConcurrentPageCount } from "../../messaging/poolSize";
import { clearDict } from "../../pdf/content/objectGraph";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { createNumberArray } from "../../pdf/objects/readObjects";
import { createPoolClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import { createImagePdf } from "./createImagePdf";
import { decodePlainJpeg } from "./decodePlainJpeg";
import type { encodeImage, RecompressedImage } from "./encodeImage";
import { LEVEL_SETTINGS, type ImageSettings } from "./imageSettings";
import type { DrawnImage } from "./listImages";

/** Resampling by less than this would blur an image for almost no gain. */
const MAX_RESAMPLING_RATIO = 0.95;
/** Above this many pixels in one image, MozJPEG takes seconds. */
const MAX_MOZJPEG_PIXELS = 4_000_000;
/** A0 at 200 dpi. A larger drawing is left alone rather than made illegible. */
export const MAX_DECODED_PIXELS = 64_000_000;

export const callEncoder = createPoolClient<{
  encodeImage: typeof encodeImage;
  encodeClippedJpeg: typeof encodeClippedJpeg;
}>("imageEncoder");

function getTargetSize(
  { kind, pixelSize, drawnSize }: DrawnImage,
  settings: ImageSettings,
): Size {
  const dpi = kind === "bilevel" ? settings.bilevelDpi : settings.dpi;
  const getLength = (side: keyof Size): number => {
    const length = (drawnSize[side] * dpi) / POINTS_PER_INCH;
    return length < MAX_RESAMPLING_RATIO * pixelSize[side]
      ? length
      : pixelSize[side];
  };
  const [width, height] = [getLength("width"), getLength("height")];
  const scale =
    kind === "bilevel"
      ? 1
      : Math.min(
          1,
          Math.sqrt(MAX_CANVAS_PIXELS / ((width + 1) * (height + 1))),
        );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Resampling makes a bilevel image less regular, so it can be smaller at the resolution that Light keeps. */
function listCandidateSizes(
  image: DrawnImage,
  settings: ImageSettings,
): Size[] {
  const { kind, pixelSize } = image;
  const isResampled = ({ width, height }: Size): boolean =>
    width < pixelSize.width || height < pixelSize.height;
  const size = getTargetSize(image, settings);
  return kind === "bilevel" &&
    isResampled(size) &&
    !isResampled(getTargetSize(image, LEVEL_SETTINGS.light))
    ? [pixelSize, size]
    : [size];
}

function restoreImage({ stream, original }: DrawnImage): void {
  stream.setData(original.data);
  clearDict(stream);
  for (const [key, value] of original) stream.set(key, value);
}

export function replaceImage(
  pdf: ObjectModel,
  { stream, kind }: DrawnImage,
  { bytes, filter, componentCount, width, height }: RecompressedImage,
): void {
  stream.setData(bytes);
  const entries = {
    Width: PdfNumber.of(width),
    Height: PdfNumber.of(height),
    BitsPerComponent: PdfNumber.of(kind === "bilevel" ? 1 : 8),
    Filter: PdfName.of(filter),
    ...(filter === "FlateDecode" &&
      createFlateEntries(width, componentCount, 8)),
  };
  for (const [key, value] of Object.entries(entries)) stream.set(key, value);
  if (kind !== "color" && kind !== "cmyk") return;
  stream.set("ColorSpace", createColorSpace(pdf, componentCount));
  if (kind === "cmyk")
    stream.set("Decode", createNumberArray(INVERTED_CMYK_DECODE));
  else stream.delete("Decode");
}

/** Encodes each image from its original, in parallel, and keeps whichever is smaller. */
export async function recompressImages(
  pdf: ObjectModel,
  images: readonly DrawnImage[],
  settings: ImageSettings,
  {
    context,
    onPage,
  }: { context: TaskContext; onPage(pageIndex: number): void },
): Promise<void> {
  const fileBytes = pdf.source.bytes.length;
  // Two more images are decoded while the pool encodes the others.
  const maxPendingCount = getConcurrentPageCount(fileBytes) + 2;
  await mapConcurrently(images, maxPendingCount, async (image) => {
    onPage(image.pageIndex);
    restoreImage(image);
    for (const size of listCandidateSizes(image, settings)) {
      const pixelCount = size.width * size.height;
      if (pixelCount > MAX_DECODED_PIXELS) continue;
      const bitmap = await decodePlainJpeg(pdf, image, context);
      const request = {
        source: bitmap ? { bitmap, size } : createImagePdf(pdf, image, size),
        kind: image.kind,
        quality: settings.quality,
        prefersSpeed: pixelCount > MAX_MOZJPEG_PIXELS,
      };
      const result = await callEncoder("encodeImage", request, context);
      if (result && result.bytes.length < image.stream.data.length)
        replaceImage(pdf, image, result);
    }
  });
}
