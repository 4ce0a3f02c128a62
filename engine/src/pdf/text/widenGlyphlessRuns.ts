import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { listLeafObjects, TEXT_OBJECT, type OpenPage } from "../pageObjects";

const STROKE_RENDER_MODE = 1;

/**
 * PDFium omits a run of zero width from a page's text. Each character of a scanner's
 * CJK OCR layer is one, since its font is not embedded. A stroke gives the run's bounds a width.
 */
export function widenGlyphlessRuns(page: OpenPage): void {
  const { fn } = page.runtime;
  for (const { pointer, bounds } of listLeafObjects(page, [TEXT_OBJECT])) {
    if (bounds.w > 0) continue;
    const renderMode = fn.FPDFTextObj_GetTextRenderMode(pointer);
    fn.FPDFTextObj_SetTextRenderMode(pointer, STROKE_RENDER_MODE);
    // Only a transform recomputes the bounds.
    fn.FPDFPageObj_Transform(pointer, ...IDENTITY_MATRIX);
    fn.FPDFTextObj_SetTextRenderMode(pointer, renderMode);
  }
}
