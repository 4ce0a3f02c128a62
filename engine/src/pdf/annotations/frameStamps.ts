import {
  AnnotationFlags,
  PdfArray,
  PdfName,
  PdfNumber,
  type PdfDict,
} from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver, pickEntries } from "../objects/readObjects";

const STAMP_NAME = "FieldFrame";
const DISPLAY_KEYS = ["Type", "P", "Rect", "AP", "AS", "OC"];

/** Adds a stamp that looks like `widget` on screen and does not print, beneath the page's other annotations. */
export function addFrameStamp(
  pdf: ObjectModel,
  page: PdfDict,
  widget: PdfDict,
): void {
  const stamp = pickEntries(widget, DISPLAY_KEYS);
  stamp.set("Subtype", PdfName.of("Stamp"));
  stamp.set("Name", PdfName.of(STAMP_NAME));
  stamp.set(
    "F",
    PdfNumber.of(AnnotationFlags.ReadOnly | AnnotationFlags.Locked),
  );
  const annotations = page.getArray("Annots", getResolver(pdf)) ?? [];
  page.set("Annots", new PdfArray([pdf.register(stamp), ...annotations]));
}

export function isFrameStamp(pdf: ObjectModel, annotation: PdfDict): boolean {
  return annotation.getName("Name", getResolver(pdf))?.value === STAMP_NAME;
}
