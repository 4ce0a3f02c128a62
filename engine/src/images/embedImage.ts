import { PdfDict, PDFImage, type PdfRef } from "@libpdf/core";
import { UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import { toRectBox } from "@sheaf/common/geometry/pageTransform";
import type { Raster } from "../messaging/Raster";
import { createFormXObject } from "../pdf/objects/createFormXObject";
import type { TaskContext } from "../worker/TaskContext";
import { decodeImage } from "./decodeImage";
import { embedRaster } from "./embedRaster";
import { encodeCanvasJpeg } from "./encodeCanvasJpeg";
import { registerJpeg, registerPng, type ObjectRegistry } from "./imageStreams";
import { isOpaquePhoto, type EncodedImage } from "./loadImage";
import {
  getPdfUprightMatrix,
  orientSize,
  UPRIGHT,
  type ExifOrientation,
} from "./orientation";

/** Wraps an image in a form XObject that draws it upright in the same unit square. */
function applyOrientation(
  registry: ObjectRegistry,
  imageRef: PdfRef,
  orientation: ExifOrientation,
): PdfRef {
  if (orientation === UPRIGHT) return imageRef;
  const entries = {
    Resources: PdfDict.of({ XObject: PdfDict.of({ Image: imageRef }) }),
  };
  const content = `${getPdfUprightMatrix(orientation).join(" ")} cm /Image Do`;
  return registry.register(
    createFormXObject(content, toRectBox(UNIT_SQUARE), entries),
  );
}

function registerWithoutDecoding(
  registry: ObjectRegistry,
  image: EncodedImage,
): PdfRef | null {
  const { format, bytes, orientation } = image;
  const registerData = { jpg: registerJpeg, png: registerPng }[format];
  const ref = registerData?.(registry, bytes, orientSize(image, orientation));
  return ref ? applyOrientation(registry, ref, orientation) : null;
}

/** Encodes opaque pixels as a JPEG that `embedImage` stores unchanged. */
export async function encodePhoto(
  raster: Raster,
  quality?: number,
): Promise<EncodedImage> {
  return {
    width: raster.width,
    height: raster.height,
    format: "jpg",
    orientation: UPRIGHT,
    bytes: await encodeCanvasJpeg(raster, quality),
  };
}

/**
 * Adds a picture to a document. The result's `ref` is an XObject that fills
 * the unit square upright.
 */
export async function embedImage(
  registry: ObjectRegistry,
  image: EncodedImage,
  context: TaskContext,
): Promise<PDFImage> {
  let ref = registerWithoutDecoding(registry, image);
  if (!ref) {
    const raster = await decodeImage(image, {}, context);
    ref = isOpaquePhoto(image)
      ? await embedAsJpeg(registry, raster, context)
      : await embedRaster(registry, raster);
  }
  return new PDFImage(ref, image.width, image.height);
}

/** Stores opaque pixels as a JPEG image XObject. */
export async function embedAsJpeg(
  registry: ObjectRegistry,
  raster: Raster,
  context: TaskContext,
): Promise<PdfRef> {
  const photo = await encodePhoto(raster);
  return (await embedImage(registry, photo, context)).ref;
}
