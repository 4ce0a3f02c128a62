import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { Raster } from "../messaging/Raster";
import { readBlob } from "../worker/readBlob";

const DEFAULT_QUALITY = 0.9;

/** Uses the web view's encoder, which is many times faster than MozJPEG. `quality` is from 0 to 1. */
export async function encodeCanvasJpeg(
  { buffer, width, height }: Raster,
  quality = DEFAULT_QUALITY,
): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context)
    throw new Error(`no 2D context for canvas of ${width}x${height}`);
  context.putImageData(
    new ImageData(new Uint8ClampedArray(buffer), width),
    0,
    0,
  );
  const blob = await canvas.convertToBlob({ type: MIME_TYPES.jpg, quality });
  // iOS counts a canvas against its memory limit until it is resized.
  canvas.width = canvas.height = 1;
  return readBlob(blob);
}
