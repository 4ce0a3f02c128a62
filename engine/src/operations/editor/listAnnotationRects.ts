import type { PdfDict } from "@libpdf/core";
import {
  toDisplayedRect,
  type PageGeometry,
} from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getSubtype,
  isDisplayed,
  readAnnotations,
} from "../../pdf/annotations/readAnnotations";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readBox } from "../../pdf/objects/readPageGeometry";

const OPAQUE_SUBTYPES = ["Stamp", "FreeText"];
const NON_MARKUP_SUBTYPES = ["Link", "Popup", "Widget"];

interface AnnotationRects {
  /** Stamps, text boxes and filled shapes, which can hide any page content. */
  opaqueRects: Rect[];
  /** Those and all other markup, such as pen strokes, which would show through a picture. */
  markupRects: Rect[];
}

/** Returns where the page's annotations are drawn above its content. Form fields are left out. */
export function listAnnotationRects(
  pdf: ObjectModel,
  page: PdfDict,
  geometry: PageGeometry,
): AnnotationRects {
  const rects: AnnotationRects = { opaqueRects: [], markupRects: [] };
  for (const annotation of readAnnotations(pdf, page)) {
    const subtype = getSubtype(pdf, annotation);
    if (NON_MARKUP_SUBTYPES.includes(subtype)) continue;
    const box = readBox(pdf, annotation.get("Rect"));
    if (!box || !isDisplayed(pdf, annotation)) continue;
    const rect = toDisplayedRect(box, geometry);
    rects.markupRects.push(rect);
    if (annotation.has("IC") || OPAQUE_SUBTYPES.includes(subtype))
      rects.opaqueRects.push(rect);
  }
  return rects;
}
