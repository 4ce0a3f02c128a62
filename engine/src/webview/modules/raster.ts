import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import type { Raster } from "../../messaging/Raster";
import {
  withCanvas,
  writeCanvasPreview,
  type CanvasFormat,
} from "../canvasImages";
import type { PageTask } from "../PageTask";

interface EncodeParams {
  raster: Raster;
  format: CanvasFormat;
}

function withRasterCanvas<Result>(
  raster: Raster,
  action: (canvas: HTMLCanvasElement) => Promise<Result>,
): Promise<Result> {
  return withCanvas(raster, (context) => {
    context.putImageData(
      new ImageData(new Uint8ClampedArray(raster.buffer), raster.width),
      0,
      0,
    );
    return action(context.canvas);
  });
}

export function writePreview(
  { raster, format }: EncodeParams,
  task: PageTask,
): Promise<PreviewImage> {
  return withRasterCanvas(raster, (canvas) =>
    writeCanvasPreview(canvas, format, task),
  );
}

/** `quality` is from 0 to 1. Not toBlob, which Chromium defers to idle time. */
export function encodeRaster({
  raster,
  format,
  quality,
}: EncodeParams & { quality?: number }): Promise<ArrayBuffer> {
  return withRasterCanvas(raster, async (canvas) => {
    const response = await fetch(canvas.toDataURL(MIME_TYPES[format], quality));
    return response.arrayBuffer();
  });
}
