import {
  listSubtypeCodes,
  SUBTYPE_CODES,
} from "../annotations/pdfiumAnnotations";
import type { PdfDocument } from "../PdfDocument";

const FORMTYPE_NONE = 0;

export function hasAcroForm({ runtime, pointer }: PdfDocument): boolean {
  return runtime.fn.FPDF_GetFormType(pointer) !== FORMTYPE_NONE;
}

/** Whether there is an /AcroForm, or a widget that a merging tool left without one. */
export function hasForm(document: PdfDocument): boolean {
  if (hasAcroForm(document)) return true;
  return Array.from({ length: document.pageCount }).some((_, pageIndex) =>
    listSubtypeCodes(document, pageIndex).includes(SUBTYPE_CODES.widget),
  );
}
