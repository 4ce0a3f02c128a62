import {
  AnnotationFlags,
  PdfArray,
  PdfNumber,
  PdfString,
  type PdfDict,
  type PdfObject,
} from "@libpdf/core";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import {
  transformPoint,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import {
  toBoxRect,
  toRectBox,
  type PdfBox,
} from "@sheaf/common/geometry/pageTransform";
import { intersectRects } from "@sheaf/common/geometry/rects";
import { strFromU8, strToU8 } from "fflate";
import { getSubtype } from "../../../pdf/annotations/readAnnotations";
import { findAcroForm } from "../../../pdf/forms/fieldEntries";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import {
  createNumberArray,
  findInherited,
  getResolver,
  readArray,
  readNumbers,
  resolveObject,
} from "../../../pdf/objects/readObjects";
import { readBox } from "../../../pdf/objects/readPageGeometry";
import { formatOperand } from "../../../pdf/writing/operators";

const POINT_LIST_KEYS = ["QuadPoints", "Vertices", "L", "CL"];
const FONT_SIZE_OPERAND = /[\d.]+(?=\s+Tf)/;

function transformPoints(
  pdf: ObjectModel,
  points: PdfObject,
  matrix: Matrix,
): PdfArray {
  return createNumberArray(
    chunkItems(readNumbers(pdf, points), 2).flatMap(([x = 0, y = 0]) => {
      const point = transformPoint({ x, y }, matrix);
      return [point.x, point.y];
    }),
  );
}

export function transformBox(
  [left = 0, bottom = 0, right = 0, top = 0]: readonly number[],
  matrix: Matrix,
): number[] {
  const rect = toBoxRect([left, bottom, right, top]);
  return [...toRectBox(transformRect(rect, matrix))];
}

/** Scales the size at which a reader draws text that is typed later. */
function scaleFontSize(
  pdf: ObjectModel,
  annotation: PdfDict,
  scale: number,
): void {
  if (!["Widget", "FreeText"].includes(getSubtype(pdf, annotation))) return;
  const form = findAcroForm(pdf);
  const appearance = resolveObject(
    pdf,
    findInherited(pdf, annotation, "DA") ?? form?.get("DA"),
  );
  if (!(appearance instanceof PdfString)) return;
  const operators = strFromU8(appearance.bytes, true).replace(
    FONT_SIZE_OPERAND,
    (size) => formatOperand(Number(size) * scale),
  );
  annotation.set("DA", new PdfString(strToU8(operators, true)));
}

/** Scales the width at which a reader strokes a shape that it draws itself. */
function scaleBorderWidth(
  pdf: ObjectModel,
  annotation: PdfDict,
  scale: number,
): void {
  // Annotations can share one dictionary.
  const style = annotation.getDict("BS", getResolver(pdf))?.clone();
  const width = style?.getNumber("W", getResolver(pdf));
  if (!style || !width) return;
  style.set("W", PdfNumber.of(width.value * scale));
  annotation.set("BS", style);
}

/** Keeps an annotation that the old crop box hid from appearing in a new margin. */
export function hideIfCropped(
  pdf: ObjectModel,
  annotation: PdfDict,
  cropBox: PdfBox,
): void {
  const box = readBox(pdf, annotation.get("Rect"));
  const isCropped = box && !intersectRects(toBoxRect(box), toBoxRect(cropBox));
  if (isCropped && getSubtype(pdf, annotation) !== "Popup")
    annotation.set("F", PdfNumber.of(AnnotationFlags.Hidden));
}

/** Moves an annotation with its page's content. Its appearance follows /Rect. */
export function transformAnnotation(
  pdf: ObjectModel,
  annotation: PdfDict,
  matrix: Matrix,
): void {
  const box = readNumbers(pdf, annotation.get("Rect"));
  annotation.set("Rect", createNumberArray(transformBox(box, matrix)));
  for (const key of POINT_LIST_KEYS) {
    const points = annotation.get(key);
    if (points) annotation.set(key, transformPoints(pdf, points, matrix));
  }
  if (annotation.has("InkList")) {
    const strokes = readArray(pdf, annotation.get("InkList"));
    annotation.set(
      "InkList",
      new PdfArray(
        strokes.map((points) => transformPoints(pdf, points, matrix)),
      ),
    );
  }
  const scale = Math.hypot(matrix[0], matrix[1]);
  if (annotation.has("RD")) {
    const insets = readNumbers(pdf, annotation.get("RD"));
    annotation.set(
      "RD",
      createNumberArray(insets.map((inset) => inset * scale)),
    );
  }
  scaleFontSize(pdf, annotation, scale);
  scaleBorderWidth(pdf, annotation, scale);
}
