import type { Ptr } from "@embedpdf/engine-runtime";
import {
  normalizeRotation,
  type PageGeometry,
} from "@sheaf/common/geometry/pageTransform";
import type { PdfDocument } from "./PdfDocument";
import { readFloats } from "./runtime";

/** Returns the geometry that PDFium renders the loaded `page` with. */
export function readPageGeometry(
  document: PdfDocument,
  pageIndex: number,
  page: Ptr,
): PageGeometry {
  const { fn } = document.runtime;
  const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(
    document.runtime,
    4,
    (rect) => fn.FPDF_GetPageBoundingBox(page, rect),
  );
  return {
    cropBox: [left, bottom, right, top],
    rotation: normalizeRotation(90 * fn.FPDFPage_GetRotation(page)),
    userUnit: document.getUserUnit(pageIndex),
  };
}
