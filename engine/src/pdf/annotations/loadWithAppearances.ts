import type { PdfDict } from "@libpdf/core";
import type { ObjectModel } from "../objects/ObjectModel";
import { loadPdfObjects } from "../objects/openPdfObjects";
import type { PdfDocument } from "../PdfDocument";
import { saveDocument } from "../saveDocument";
import { withDocument } from "../withDocument";
import { mapRawAnnotations, SUBTYPE_CODES } from "./pdfiumAnnotations";
import {
  findAppearance,
  getSubtype,
  isDisplayed,
  isFlattenable,
  listAnnotations,
} from "./readAnnotations";

const APPEARANCE_MODE_NORMAL = 0;
/** PDFium lacks the fonts for most scripts, so text is left to the caller. */
const TEXT_SUBTYPES = ["FreeText", "Widget"];
const SKIPPED_SUBTYPE_CODES = [
  SUBTYPE_CODES.link,
  SUBTYPE_CODES.freeText,
  SUBTYPE_CODES.popup,
  SUBTYPE_CODES.widget,
];

function lacksAppearance(pdf: ObjectModel, annotation: PdfDict): boolean {
  return (
    !annotation.has("AP") &&
    isFlattenable(pdf, annotation) &&
    isDisplayed(pdf, annotation) &&
    !TEXT_SUBTYPES.includes(getSubtype(pdf, annotation))
  );
}

function generateAppearances(document: PdfDocument): void {
  const { fn } = document.runtime;
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    mapRawAnnotations(document, pageIndex, (annotation) => {
      const isMarkup = !SKIPPED_SUBTYPE_CODES.includes(
        fn.FPDFAnnot_GetSubtype(annotation),
      );
      if (
        isMarkup &&
        !fn.EPDFAnnot_HasAppearanceStream(annotation, APPEARANCE_MODE_NORMAL)
      )
        fn.EPDFAnnot_GenerateAppearance(annotation);
    });
  }
}

/** Readers draw a highlight without /AP at its /QuadPoints even if /Rect disagrees, but fit an appearance to /Rect. */
function fitRectToAppearance(pdf: ObjectModel, annotation: PdfDict): void {
  const box = findAppearance(pdf, annotation)?.stream.get("BBox");
  if (box && annotation.has("QuadPoints")) annotation.set("Rect", box);
}

/** Like `loadPdfObjects`, but draws the highlights and shapes that the file leaves to its reader. */
export async function loadWithAppearances(
  bytes: Uint8Array,
  password: string | null,
  expectedPageCount: number | null = null,
): Promise<ObjectModel> {
  const source = await loadPdfObjects(bytes, password, expectedPageCount);
  const isGenerated = listAnnotations(source).map((annotation) =>
    lacksAppearance(source, annotation),
  );
  if (!isGenerated.includes(true)) return source;
  const pdf = await withDocument(bytes, password, (document) => {
    generateAppearances(document);
    return loadPdfObjects(saveDocument(document), password);
  });
  for (const [index, annotation] of listAnnotations(pdf).entries())
    if (isGenerated[index]) fitRectToAppearance(pdf, annotation);
  return pdf;
}
