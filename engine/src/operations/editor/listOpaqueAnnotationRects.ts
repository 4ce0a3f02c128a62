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

/** Returns where a stamp, a text box or a filled shape can hide the page's content. */
export function listOpaqueAnnotationRects(
  pdf: ObjectModel,
  page: PdfDict,
  geometry: PageGeometry,
): Rect[] {
  return readAnnotations(pdf, page).flatMap((annotation) => {
    const isOpaque =
      annotation.has("IC") ||
      OPAQUE_SUBTYPES.includes(getSubtype(pdf, annotation));
    const box =
      isOpaque &&
      isDisplayed(pdf, annotation) &&
      readBox(pdf, annotation.get("Rect"));
    return box ? toDisplayedRect(box, geometry) : [];
  });
}
