import { NULL_PTR } from "@embedpdf/engine-runtime";
import type { PDF, PdfDict } from "@libpdf/core";
import { loadPdfObjects } from "../objects/openPdfObjects";
import { getResolver } from "../objects/readObjects";
import { PdfDocument } from "../PdfDocument";
import { saveDocument } from "../saveDocument";
import { isDisplayed, isFlattenable, readAnnotations } from "./readAnnotations";

const REPAIR_BAKE_APPEARANCES = 1;
const APPEARANCE_MODE_NORMAL = 0;
const [FPDF_ANNOT_LINK, FPDF_ANNOT_POPUP, FPDF_ANNOT_WIDGET] = [2, 16, 20];

function lacksAppearance(pdf: PDF, annotation: PdfDict): boolean {
  return (
    !annotation.has("AP") &&
    isFlattenable(pdf, annotation) &&
    isDisplayed(pdf, annotation)
  );
}

function needsAppearances(pdf: PDF): boolean {
  const form = pdf.getCatalog().getDict("AcroForm", getResolver(pdf));
  return (
    form?.getBool("NeedAppearances", getResolver(pdf))?.value ||
    pdf
      .getPages()
      .some(({ dict }) =>
        readAnnotations(pdf, dict).some((annotation) =>
          lacksAppearance(pdf, annotation),
        ),
      )
  );
}

function generateAppearances({
  runtime: { fn },
  pointer,
  pageCount,
}: PdfDocument): void {
  fn.EPDFForm_Repair(pointer, REPAIR_BAKE_APPEARANCES, NULL_PTR);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const annotationCount = fn.EPDFPage_GetAnnotCountRaw(pointer, pageIndex);
    for (let index = 0; index < annotationCount; index++) {
      const annotation = fn.EPDFPage_GetAnnotRaw(pointer, pageIndex, index);
      const isMarkup = ![
        FPDF_ANNOT_LINK,
        FPDF_ANNOT_POPUP,
        FPDF_ANNOT_WIDGET,
      ].includes(fn.FPDFAnnot_GetSubtype(annotation));
      if (
        isMarkup &&
        !fn.EPDFAnnot_HasAppearanceStream(annotation, APPEARANCE_MODE_NORMAL)
      )
        fn.EPDFAnnot_GenerateAppearance(annotation);
      fn.FPDFPage_CloseAnnot(annotation);
    }
  }
}

/** Like `loadPdfObjects`, but draws the fields and annotations that the file leaves to its reader. */
export async function loadWithAppearances(
  bytes: Uint8Array,
  password: string | null,
  expectedPageCount: number | null = null,
): Promise<PDF> {
  const pdf = await loadPdfObjects(bytes, password, expectedPageCount);
  if (!needsAppearances(pdf)) return pdf;
  const document = await PdfDocument.open(bytes, password);
  try {
    generateAppearances(document);
    return await loadPdfObjects(saveDocument(document), password);
  } finally {
    document.close();
  }
}
