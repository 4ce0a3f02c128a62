import { PdfArray, PdfDict, PdfRef } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { getResolver } from "../objects/readObjects";

export function appendAnnotation(
  pdf: ObjectModel,
  page: PdfDict,
  annotation: PdfRef,
): void {
  // A new array, because pages can share one.
  const annotations = page.getArray("Annots", getResolver(pdf)) ?? [];
  page.set("Annots", new PdfArray([...annotations, annotation]));
}
