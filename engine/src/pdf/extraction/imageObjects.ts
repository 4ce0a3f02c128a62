import { NULL_PTR, type Ptr } from "@embedpdf/engine-runtime";
import type { Size } from "@sheaf/common/geometry/types";
import type { Raster } from "../../messaging/Raster";
import type { OpenPage, PageObject } from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { readOutputs, readUtf8 } from "../readOutputs";
import { withAllocation } from "../runtime";

export function readPixelSize(
  { runtime }: OpenPage,
  { pointer }: PageObject,
): Size {
  const [width = 0, height = 0] = readOutputs(runtime, "i32", 2, (getPointer) =>
    runtime.fn.FPDFImageObj_GetImagePixelSize(
      pointer,
      getPointer(0),
      getPointer(1),
    ),
  );
  return { width, height };
}

function readData(
  { runtime }: OpenPage,
  { pointer }: PageObject,
  getterName:
    "FPDFImageObj_GetImageDataRaw" | "FPDFImageObj_GetImageDataDecoded",
): Uint8Array {
  const byteCount = runtime.fn[getterName](pointer, NULL_PTR, 0);
  if (byteCount <= 0) return new Uint8Array();
  return withAllocation(runtime, byteCount, (buffer) => {
    runtime.fn[getterName](pointer, buffer, byteCount);
    return runtime.mem.readBytes(buffer, byteCount);
  });
}

/** Returns the image's stream, decrypted and still compressed. */
export function readRawData(page: OpenPage, image: PageObject): Uint8Array {
  return readData(page, image, "FPDFImageObj_GetImageDataRaw");
}

/** Returns the JPEG file that the image's stream holds, if it holds one. */
export function readJpegData(
  page: OpenPage,
  image: PageObject,
): Uint8Array | null {
  const { runtime } = page;
  const lastIndex =
    runtime.fn.FPDFImageObj_GetImageFilterCount(image.pointer) - 1;
  const filter = readUtf8(runtime, (buffer, byteCount) =>
    runtime.fn.FPDFImageObj_GetImageFilter(
      image.pointer,
      lastIndex,
      buffer,
      byteCount,
    ),
  );
  return filter === "DCTDecode"
    ? readData(page, image, "FPDFImageObj_GetImageDataDecoded")
    : null;
}

function toRaster({ runtime: { fn, mem } }: OpenPage, bgraBitmap: Ptr): Raster {
  const [width, height] = [
    fn.FPDFBitmap_GetWidth(bgraBitmap),
    fn.FPDFBitmap_GetHeight(bgraBitmap),
  ];
  const samples = mem.readBytes(
    fn.FPDFBitmap_GetBuffer(bgraBitmap),
    width * height * 4,
  );
  for (let offset = 0; offset < samples.length; offset += 4) {
    const blue = samples[offset]!;
    samples[offset] = samples[offset + 2]!;
    samples[offset + 2] = blue;
  }
  return { width, height, buffer: samples.buffer as ArrayBuffer };
}

/** Renders an image alone, with its mask. A negative side mirrors it. The object keeps the new size until its page closes. */
export function rasterizeImage(
  document: PdfDocument,
  page: OpenPage,
  { pointer }: PageObject,
  { width, height }: Size,
): Raster | null {
  const { fn } = page.runtime;
  fn.FPDFImageObj_SetMatrix(
    pointer,
    width,
    0,
    0,
    height,
    Math.max(0, -width),
    Math.max(0, -height),
  );
  const bitmap = fn.FPDFImageObj_GetRenderedBitmap(
    document.pointer,
    page.pointer,
    pointer,
  );
  if (!bitmap) return null;
  const raster = toRaster(page, bitmap);
  fn.FPDFBitmap_Destroy(bitmap);
  return raster;
}
