import type { PdfDocument } from "../PdfDocument";

const FORMTYPE_NONE = 0;
const FPDF_ANNOT_WIDGET = 20;

function hasWidget(
  { runtime: { fn }, pointer }: PdfDocument,
  pageIndex: number,
): boolean {
  const annotationCount = fn.EPDFPage_GetAnnotCountRaw(pointer, pageIndex);
  for (let index = 0; index < annotationCount; index++) {
    const annotation = fn.EPDFPage_GetAnnotRaw(pointer, pageIndex, index);
    const subtype = fn.FPDFAnnot_GetSubtype(annotation);
    fn.FPDFPage_CloseAnnot(annotation);
    if (subtype === FPDF_ANNOT_WIDGET) return true;
  }
  return false;
}

export function hasAcroForm({ runtime, pointer }: PdfDocument): boolean {
  return runtime.fn.FPDF_GetFormType(pointer) !== FORMTYPE_NONE;
}

/** Whether there is an /AcroForm, or a widget that a merging tool left without one. */
export function hasForm(document: PdfDocument): boolean {
  if (hasAcroForm(document)) return true;
  return Array.from({ length: document.pageCount }).some((_, pageIndex) =>
    hasWidget(document, pageIndex),
  );
}
