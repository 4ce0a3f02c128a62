import type { PreviewImage } from "@sheaf/common/queries/documentQueries";
import type { Raster } from "../../messaging/Raster";
import {
  withCanvas,
  writeCanvasPreview,
  type CanvasFormat,
} from "../canvasImages";
import type { PageTask } from "../PageTask";

export function writePreview(
  { raster, format }: { raster: Raster; format: CanvasFormat },
  task: PageTask,
): Promise<PreviewImage> {
  return withCanvas(raster, (context) => {
    const samples = new Uint8ClampedArray(raster.buffer);
    context.putImageData(new ImageData(samples, raster.width), 0, 0);
    return writeCanvasPreview(context.canvas, format, task);
  });
}
