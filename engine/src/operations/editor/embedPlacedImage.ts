import type { PdfRef } from "@libpdf/core";
import { POINTS_PER_INCH } from "@sheaf/common/geometry/lengthUnits";
import type { Rect } from "@sheaf/common/geometry/types";
import { decodeImage } from "../../images/decodeImage";
import { embedAsJpeg, embedImage } from "../../images/embedImage";
import { embedRaster } from "../../images/embedRaster";
import { isOpaquePhoto, type EncodedImage } from "../../images/loadImage";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import type { TaskContext } from "../../worker/TaskContext";

const MAX_PIXELS_PER_POINT = 300 / POINTS_PER_INCH;

/** Embeds `image` once, at no more than 300 dpi in the largest of `rects`. */
export async function embedPlacedImage(
  pdf: ObjectModel,
  image: EncodedImage,
  rects: readonly Rect[],
  context: TaskContext,
): Promise<PdfRef> {
  const scale =
    MAX_PIXELS_PER_POINT *
    Math.max(
      ...rects.map(({ w, h }) => Math.min(w / image.width, h / image.height)),
    );
  if (scale >= 1) return (await embedImage(pdf, image, context)).ref;
  const maxSidePixels = Math.floor(scale * Math.max(image.width, image.height));
  const raster = await decodeImage(image, { maxSidePixels }, context);
  if (!isOpaquePhoto(image)) return embedRaster(pdf, raster);
  return embedAsJpeg(pdf, raster, context);
}
