import type { PdfRuntimeModule } from "@embedpdf/engine-runtime";

let requestCount = 0;

/** PDFium asks the system for each font that a file does not embed. This counts the requests and supplies none. */
export function trackSystemFontRequests({
  cb,
  fn,
  mem,
}: PdfRuntimeModule): void {
  const mapFont = cb.register("iiiiiiii", () => {
    requestCount++;
    return 0;
  });
  // An FPDF_SYSFONTINFO of version 1 whose only method is MapFont.
  const fontInfo = Uint32Array.of(1, 0, 0, Number(mapFont), 0, 0, 0, 0, 0);
  const pointer = mem.alloc(fontInfo.byteLength);
  mem.writeBytes(pointer, new Uint8Array(fontInfo.buffer));
  fn.FPDF_SetSystemFontInfo(pointer);
}

export function getSystemFontRequestCount(): number {
  return requestCount;
}
