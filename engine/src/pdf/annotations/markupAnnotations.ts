import {
  NULL_PTR,
  type PdfRuntimeModule,
  type Ptr,
} from "@embedpdf/engine-runtime";
import { transformPoint, type Matrix } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import {
  containsPoint,
  getBoundingRect,
  getRectCenter,
} from "@sheaf/common/geometry/rects";
import type { Point } from "@sheaf/common/geometry/types";
import type { MarkupAnnotation } from "@sheaf/common/queries/editorQueries";
import type { PdfDocument } from "../PdfDocument";
import { readPageGeometry } from "../readPageGeometry";
import { readFloats } from "../runtime";
import { mapAnnotations, SUBTYPE_CODES } from "./pdfiumAnnotations";

const MARKUP_SUBTYPE_CODES = [
  SUBTYPE_CODES.highlight,
  SUBTYPE_CODES.underline,
  SUBTYPE_CODES.squiggly,
  SUBTYPE_CODES.strikeOut,
  SUBTYPE_CODES.ink,
];
const HIDDEN_FLAG = 2;

function isVisibleMarkup({ fn }: PdfRuntimeModule, annotation: Ptr): boolean {
  return (
    MARKUP_SUBTYPE_CODES.includes(fn.FPDFAnnot_GetSubtype(annotation)) &&
    (fn.FPDFAnnot_GetFlags(annotation) & HIDDEN_FLAG) === 0
  );
}

function readMarkup(
  runtime: PdfRuntimeModule,
  annotation: Ptr,
  toDisplay: Matrix,
): Omit<MarkupAnnotation, "annotationIndex"> | null {
  const { fn } = runtime;
  const readPoints = (
    pointCount: number,
    fill: (output: Ptr) => boolean,
  ): Point[] => {
    const values = readFloats(runtime, 2 * pointCount, fill);
    return Array.from({ length: pointCount }, (_, index) =>
      transformPoint(
        { x: values[2 * index] ?? 0, y: values[2 * index + 1] ?? 0 },
        toDisplay,
      ),
    );
  };
  const readStroke = (index: number): Point[] => {
    const pointCount = fn.FPDFAnnot_GetInkListPath(
      annotation,
      index,
      NULL_PTR,
      0,
    );
    if (pointCount === 0) return [];
    return readPoints(
      pointCount,
      (output) =>
        fn.FPDFAnnot_GetInkListPath(annotation, index, output, pointCount) > 0,
    );
  };
  const kind =
    fn.FPDFAnnot_GetSubtype(annotation) === SUBTYPE_CODES.ink
      ? "ink"
      : "highlight";
  const quads = Array.from(
    { length: fn.FPDFAnnot_CountAttachmentPoints(annotation) },
    (_, index) =>
      readPoints(4, (output) =>
        fn.FPDFAnnot_GetAttachmentPoints(annotation, index, output),
      ),
  );
  const strokes = Array.from(
    { length: fn.FPDFAnnot_GetInkListCount(annotation) },
    (_, index) => readStroke(index),
  );
  const points = [...quads, ...strokes].flat();
  if (points.length === 0) return null;

  // Where /Rect and the points disagree, readers draw an appearance at /Rect, and otherwise the points.
  const rect = getBoundingRect(points);
  const box = getBoundingRect(
    readPoints(2, (output) => fn.FPDFAnnot_GetRect(annotation, output)),
  );
  return fn.FPDFAnnot_HasKey(annotation, "AP") &&
    !containsPoint(box, getRectCenter(rect))
    ? { kind, rect: box, lineRects: [box], strokes: [] }
    : { kind, rect, lineRects: quads.map(getBoundingRect), strokes };
}

export function listMarkupAnnotations(
  document: PdfDocument,
  pageIndex: number,
): MarkupAnnotation[] {
  const { runtime } = document;
  return document.withPage(pageIndex, (page) => {
    const toDisplay = getPdfToDisplayMatrix(
      readPageGeometry(document, pageIndex, page),
    );
    return mapAnnotations(
      { runtime, pointer: page },
      (annotation, annotationIndex) => {
        const markup =
          isVisibleMarkup(runtime, annotation) &&
          readMarkup(runtime, annotation, toDisplay);
        return markup ? [{ ...markup, annotationIndex }] : [];
      },
    ).flat();
  });
}

/** Hides annotations from rendering. `document` must not be the shared one. */
export function hideAnnotations(
  document: PdfDocument,
  pageIndex: number,
  annotationIndexes: readonly number[],
): void {
  if (annotationIndexes.length === 0) return;
  const { fn } = document.runtime;
  document.withPage(pageIndex, (page) => {
    for (const annotationIndex of annotationIndexes) {
      const annotation = fn.FPDFPage_GetAnnot(page, annotationIndex);
      fn.FPDFAnnot_SetFlags(annotation, HIDDEN_FLAG);
      fn.FPDFPage_CloseAnnot(annotation);
    }
  });
}
