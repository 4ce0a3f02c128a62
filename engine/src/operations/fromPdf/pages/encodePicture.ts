import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { encodePng } from "../../../images/encodePng";
import type { Raster } from "../../../messaging/Raster";
import type { EncodedPicture } from "../../../structure/DocumentModel";
import { readBlob } from "../../../worker/readBlob";

const JPEG_QUALITY = 0.9;

/** In the worker, so that a pool does not queue on the page's thread. */
async function encodeJpeg({
  buffer,
  width,
  height,
}: Raster): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context)
    throw new Error(`no 2D context for canvas of ${width}x${height}`);
  context.putImageData(
    new ImageData(new Uint8ClampedArray(buffer), width),
    0,
    0,
  );
  const blob = await canvas.convertToBlob({
    type: MIME_TYPES.jpg,
    quality: JPEG_QUALITY,
  });
  // iOS counts a canvas against its memory limit until it is resized.
  canvas.width = canvas.height = 1;
  return readBlob(blob);
}

export async function encodePicture(
  raster: Raster,
  extension: EncodedPicture["extension"],
): Promise<EncodedPicture> {
  return {
    extension,
    bytes: await (extension === "png" ? encodePng(raster) : encodeJpeg(raster)),
  };
}
