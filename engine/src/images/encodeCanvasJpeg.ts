import type { Rect, Size } from "@sheaf/common/geometry/types";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { Raster } from "../messaging/Raster";
import { readBlob } from "../worker/readBlob";
import { withOffscreenCanvas } from "./withOffscreenCanvas";

const DEFAULT_QUALITY = 0.9;

async function encodeDrawing(
  size: Size,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await withOffscreenCanvas(size, (context) => {
    draw(context);
    return context.canvas.convertToBlob({ type: MIME_TYPES.jpg, quality });
  });
  return readBlob(blob);
}

/** Uses the web view's encoder, which is many times faster than MozJPEG. `quality` is from 0 to 1. */
export function encodeCanvasJpeg(
  raster: Raster,
  quality = DEFAULT_QUALITY,
): Promise<Uint8Array<ArrayBuffer>> {
  const pixels = new ImageData(
    new Uint8ClampedArray(raster.buffer),
    raster.width,
  );
  return encodeDrawing(raster, quality, (context) =>
    context.putImageData(pixels, 0, 0),
  );
}

/** Encodes `bitmap` with white outside `clip`, and closes it. */
export async function encodeClippedJpeg({
  bitmap,
  clip: { x, y, w, h },
  quality,
}: {
  bitmap: ImageBitmap;
  clip: Rect;
  quality: number;
}): Promise<ArrayBuffer> {
  const { buffer } = await encodeDrawing(bitmap, quality, (context) => {
    context.fillStyle = "white";
    context.fillRect(0, 0, bitmap.width, bitmap.height);
    // WebKit draws nothing for a source rectangle that exceeds the bitmap.
    context.rect(x, y, w, h);
    context.clip();
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
  });
  return buffer;
}
