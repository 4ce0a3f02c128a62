import type { Ptr } from "@embedpdf/engine-runtime";
import { AnnotationFlags } from "@libpdf/core";
import {
  toDisplayedRect,
  type PdfBox,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  mapRawAnnotations,
  SUBTYPE_CODES,
} from "../../pdf/annotations/pdfiumAnnotations";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { readPageGeometry } from "../../pdf/readPageGeometry";
import { isOutside } from "../../pdf/removal/eraseOutside";
import { readFloats } from "../../pdf/runtime";

/** Whether `annotation` is a displayed field, or a displayed comment that the file leaves to its reader to draw. */
function mayRenderBlank(
  { runtime: { fn } }: PdfDocument,
  annotation: Ptr,
): boolean {
  const code = fn.FPDFAnnot_GetSubtype(annotation);
  if (code === SUBTYPE_CODES.link || code === SUBTYPE_CODES.popup) return false;
  if (fn.FPDFAnnot_GetFlags(annotation) & AnnotationFlags.Hidden) return false;
  return (
    code === SUBTYPE_CODES.widget || !fn.FPDFAnnot_HasKey(annotation, "AP")
  );
}

/** Returns the fields and comments that a rendering of the page may lack. */
export function listUndrawnAnnotationRects(
  document: PdfDocument,
  pageIndex: number,
): Rect[] {
  const { runtime } = document;
  const boxes = mapRawAnnotations(
    document,
    pageIndex,
    (annotation): PdfBox[] => {
      if (!mayRenderBlank(document, annotation)) return [];
      const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(
        runtime,
        4,
        (output) => runtime.fn.FPDFAnnot_GetRect(annotation, output),
      );
      return left === right ? [] : [[left, bottom, right, top]];
    },
  ).flat();
  if (boxes.length === 0) return [];
  const geometry = document.withPage(pageIndex, (page) =>
    readPageGeometry(document, pageIndex, page),
  );
  const pageRect = toDisplayedRect(geometry.cropBox, geometry);
  return boxes
    .map((box) => toDisplayedRect(box, geometry))
    .filter((rect) => !isOutside(rect, pageRect));
}
