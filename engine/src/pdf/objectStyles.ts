import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import { readOutputs, readUtf8 } from "./readOutputs";

/** Returns red, green, blue and alpha from 0 to 255, or none if the object has no such colour. */
export function readColor(
  runtime: PdfRuntimeModule,
  object: Ptr,
  getterName: "FPDFPageObj_GetFillColor" | "FPDFPageObj_GetStrokeColor",
): number[] {
  return readOutputs(runtime, "i32", 4, (getPointer) =>
    runtime.fn[getterName](
      object,
      getPointer(0),
      getPointer(1),
      getPointer(2),
      getPointer(3),
    ),
  );
}

export function readFontName(runtime: PdfRuntimeModule, font: Ptr): string {
  return readUtf8(runtime, (buffer, byteCount) =>
    runtime.fn.FPDFFont_GetBaseFontName(font, buffer, byteCount),
  );
}
