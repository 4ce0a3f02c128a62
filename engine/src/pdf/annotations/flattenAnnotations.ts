import {
  AnnotationFlags,
  PdfDict,
  PdfName,
  type PdfRef,
  type PdfStream,
} from "@libpdf/core";
import {
  getRectToRectMatrix,
  getRotationMatrix,
} from "@sheaf/common/geometry/createMatrix";
import {
  multiplyMatrices,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import type { FlattenOptions } from "@sheaf/common/tools/layout/annotationTools";
import { findAcroForm } from "../forms/fieldEntries";
import type { ObjectModel } from "../objects/ObjectModel";
import { PageContentWriter } from "../objects/PageContentWriter";
import {
  readBox,
  readFormMatrix,
  readPageGeometry,
} from "../objects/readPageGeometry";
import { formatOperator } from "../writing/operators";
import {
  findAppearance,
  getSubtype,
  hasAnyFlag,
  isDisplayed,
  isFlattenable,
  readAnnotations,
} from "./readAnnotations";
import { removeAnnotations } from "./removeAnnotations";

/** ISO 32000, 12.5.5: the appearance's transformed box is fitted to the annotation's rectangle. */
function getPlacementMatrix(
  pdf: ObjectModel,
  page: PdfDict,
  annotation: PdfDict,
  appearance: PdfStream,
): Matrix | null {
  const box = readBox(pdf, annotation.get("Rect"));
  const formBox = readBox(pdf, appearance.get("BBox"));
  if (!box || !formBox) return null;
  const formRect = transformRect(
    toBoxRect(formBox),
    readFormMatrix(pdf, appearance),
  );
  if (formRect.w === 0 || formRect.h === 0) return null;
  const matrix = getRectToRectMatrix(formRect, toBoxRect(box));
  if (!hasAnyFlag(pdf, annotation, AnnotationFlags.NoRotate)) return matrix;
  const { rotation } = readPageGeometry(pdf, page);
  return multiplyMatrices(
    matrix,
    getRotationMatrix(rotation, { x: box[0], y: box[3] }),
  );
}

/** Readers supply these entries for an appearance, but not for a form in page content. */
function completeFormEntries(pdf: ObjectModel, appearance: PdfStream): void {
  appearance.set("Subtype", PdfName.of("Form"));
  const defaultResources = findAcroForm(pdf)?.get("DR");
  if (defaultResources && !appearance.has("Resources"))
    appearance.set("Resources", defaultResources);
}

export class AppearancePainter {
  private multiplyState?: PdfRef;

  constructor(
    private readonly pdf: ObjectModel,
    private readonly writer: PageContentWriter = new PageContentWriter(pdf),
  ) {}

  paintAnnotations(page: PdfDict, annotations: readonly PdfDict[]): void {
    const content = annotations
      .map((annotation) => this.formatAnnotation(page, annotation))
      .join("");
    if (content) this.writer.appendContent(page, content);
  }

  private formatAnnotation(page: PdfDict, annotation: PdfDict): string {
    const { pdf, writer } = this;
    const appearance = findAppearance(pdf, annotation);
    const matrix =
      appearance &&
      getPlacementMatrix(pdf, page, annotation, appearance.stream);
    if (!appearance || !matrix || !isDisplayed(pdf, annotation)) return "";
    completeFormEntries(pdf, appearance.stream);

    let content = `${formatOperator(matrix, "cm")}/${writer.addResource(page, "XObject", appearance.ref)} Do`;
    if (getSubtype(pdf, annotation) === "Highlight") {
      this.multiplyState ??= pdf.register(
        PdfDict.of({ BM: PdfName.of("Multiply") }),
      );
      content = `/${writer.addResource(page, "ExtGState", this.multiplyState)} gs ${content}`;
    }
    const layer = annotation.getRef("OC");
    if (layer)
      content = `/OC /${writer.addResource(page, "Properties", layer)} BDC ${content} EMC`;
    return `q ${content} Q\n`;
  }
}

/** Such an annotation, like a stamp that has only a name, would vanish if it were flattened. */
function isDrawnByReader(pdf: ObjectModel, annotation: PdfDict): boolean {
  return isDisplayed(pdf, annotation) && !annotation.has("AP");
}

/**
 * Draws annotations and fields into the page content as they are displayed, then
 * removes them. Returns their count. Load `pdf` with `loadWithAppearances`.
 */
export async function flattenAnnotations(
  pdf: ObjectModel,
  { flattensFields, flattensAnnotations }: FlattenOptions,
): Promise<number> {
  const isMatch = (annotation: PdfDict): boolean =>
    getSubtype(pdf, annotation) === "Widget"
      ? flattensFields
      : flattensAnnotations &&
        isFlattenable(pdf, annotation) &&
        !isDrawnByReader(pdf, annotation);
  const pages = pdf
    .getPages()
    .map(({ dict }) => dict)
    .filter((page) => readAnnotations(pdf, page).some(isMatch));
  const writer = new PageContentWriter(pdf);
  await writer.preparePages(pages);
  const painter = new AppearancePainter(pdf, writer);
  for (const page of pages)
    painter.paintAnnotations(page, readAnnotations(pdf, page).filter(isMatch));
  const flattenedCount = removeAnnotations(pdf, isMatch);
  if (flattensFields) pdf.getCatalog().delete("AcroForm");
  return flattenedCount;
}
