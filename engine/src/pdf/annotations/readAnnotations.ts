import {
  AnnotationFlags,
  PdfDict,
  PdfName,
  PdfStream,
  type PdfRef,
} from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import {
  findInherited,
  getResolver,
  readDicts,
  resolveObject,
} from "../objects/readObjects";

/**
 * Flattening would discard a file or a recording, or make an unapplied
 * redaction mark look applied. A popup goes with its parent.
 */
const UNFLATTENABLE_SUBTYPES = new Set([
  "3D",
  "FileAttachment",
  "Link",
  "Movie",
  "Popup",
  "Redact",
  "RichMedia",
  "Screen",
  "Sound",
]);

export function readAnnotations(pdf: ObjectModel, page: PdfDict): PdfDict[] {
  return readDicts(pdf, page.get("Annots"));
}

/** Returns the annotations of every page. */
export function listAnnotations(pdf: ObjectModel): PdfDict[] {
  return pdf.getPages().flatMap(({ dict }) => readAnnotations(pdf, dict));
}

export function getSubtype(pdf: ObjectModel, annotation: PdfDict): string {
  return annotation.getName("Subtype", getResolver(pdf))?.value ?? "";
}

export function hasAnyFlag(
  pdf: ObjectModel,
  annotation: PdfDict,
  flags: number,
): boolean {
  return (
    ((annotation.getNumber("F", getResolver(pdf))?.value ?? 0) & flags) !== 0
  );
}

export function isDisplayed(pdf: ObjectModel, annotation: PdfDict): boolean {
  return !hasAnyFlag(
    pdf,
    annotation,
    AnnotationFlags.Hidden | AnnotationFlags.NoView,
  );
}

export function isFlattenable(pdf: ObjectModel, annotation: PdfDict): boolean {
  return !UNFLATTENABLE_SUBTYPES.has(getSubtype(pdf, annotation));
}

/** Returns the normal appearance stream for the annotation's current state. */
export function findAppearance(
  pdf: ObjectModel,
  annotation: PdfDict,
): { ref: PdfRef; stream: PdfStream } | null {
  let entry = annotation.getDict("AP", getResolver(pdf))?.get("N");
  const states = resolveObject(pdf, entry);
  if (states instanceof PdfDict && !(states instanceof PdfStream)) {
    const state = resolveObject(
      pdf,
      annotation.get("AS") ?? findInherited(pdf, annotation, "V"),
    );
    entry = states.get(state instanceof PdfName ? state : "Off");
  }
  const stream = resolveObject(pdf, entry);
  return entry?.type === "ref" && stream instanceof PdfStream
    ? { ref: entry, stream }
    : null;
}
