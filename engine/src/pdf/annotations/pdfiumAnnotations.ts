import type { Ptr } from "@embedpdf/engine-runtime";
import type { OpenPage } from "../pageObjects";
import { PdfDocument } from "../PdfDocument";

/** PDFium's FPDF_ANNOT_* codes. */
export const SUBTYPE_CODES = {
  link: 2,
  freeText: 3,
  line: 4,
  square: 5,
  circle: 6,
  polygon: 7,
  polyLine: 8,
  highlight: 9,
  underline: 10,
  squiggly: 11,
  strikeOut: 12,
  stamp: 13,
  ink: 15,
  popup: 16,
  widget: 20,
  redact: 28,
};

/** Maps a page's annotations without parsing its content. A pointer is valid only during its call. */
export function mapRawAnnotations<Result>(
  { runtime: { fn }, pointer }: PdfDocument,
  pageIndex: number,
  mapAnnotation: (annotation: Ptr) => Result,
): Result[] {
  const length = fn.EPDFPage_GetAnnotCountRaw(pointer, pageIndex);
  return Array.from({ length }, (_, index) => {
    const annotation = fn.EPDFPage_GetAnnotRaw(pointer, pageIndex, index);
    const result = mapAnnotation(annotation);
    fn.FPDFPage_CloseAnnot(annotation);
    return result;
  });
}

export function listSubtypeCodes(
  document: PdfDocument,
  pageIndex: number,
): number[] {
  return mapRawAnnotations(document, pageIndex, (annotation) =>
    document.runtime.fn.FPDFAnnot_GetSubtype(annotation),
  );
}

/** Like `mapRawAnnotations`, for a loaded page. */
export function mapAnnotations<Result>(
  { runtime: { fn }, pointer }: OpenPage,
  mapAnnotation: (annotation: Ptr, annotationIndex: number) => Result,
): Result[] {
  const length = fn.FPDFPage_GetAnnotCount(pointer);
  return Array.from({ length }, (_, index) => {
    const annotation = fn.FPDFPage_GetAnnot(pointer, index);
    const result = mapAnnotation(annotation, index);
    fn.FPDFPage_CloseAnnot(annotation);
    return result;
  });
}
