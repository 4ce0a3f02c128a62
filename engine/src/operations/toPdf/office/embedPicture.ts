import type { PdfRef } from "@libpdf/core";
import { embedAsJpeg } from "../../../images/embedImage";
import { embedRaster } from "../../../images/embedRaster";
import { hasTransparency } from "../../../images/hasTransparency";
import type { Raster } from "../../../messaging/Raster";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import type { TaskContext } from "../../../worker/TaskContext";

/** In a logo, a chart or a screenshot, most pixels repeat the one before. */
const MAX_PHOTO_REPEAT_RATIO = 0.5;

function isPhotographic({ buffer }: Raster): boolean {
  const pixels = new Uint32Array(buffer);
  let repeatCount = 0;
  for (let index = 1; index < pixels.length; index++)
    if (pixels[index] === pixels[index - 1]) repeatCount++;
  return repeatCount < pixels.length * MAX_PHOTO_REPEAT_RATIO;
}

/** Stores a photograph as JPEG, and anything else losslessly. */
export async function embedPicture(
  pdf: ObjectModel,
  raster: Raster,
  context: TaskContext,
): Promise<PdfRef> {
  if (hasTransparency(raster) || !isPhotographic(raster))
    return embedRaster(pdf, raster);
  return embedAsJpeg(pdf, raster, context);
}
