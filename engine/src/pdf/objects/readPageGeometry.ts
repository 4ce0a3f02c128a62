import { PdfNumber, type PdfDict, type PdfObject } from "@libpdf/core";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import {
  normalizeRotation,
  type PageGeometry,
  type PdfBox,
} from "@sheaf/common/geometry/pageTransform";
import { DEFAULT_MEDIA_BOX } from "../pageDefaults";
import type { ObjectModel } from "./ObjectModel";
import {
  findInherited,
  getResolver,
  readNumbers,
  resolveObject,
} from "./readObjects";

function rejectEmptyBox(box: PdfBox): PdfBox | null {
  return box[2] > box[0] && box[3] > box[1] ? box : null;
}

function toBox([x1 = 0, y1 = 0, x2 = x1, y2 = y1]: number[]): PdfBox | null {
  return rejectEmptyBox([
    Math.min(x1, x2),
    Math.min(y1, y2),
    Math.max(x1, x2),
    Math.max(y1, y2),
  ]);
}

/** Returns a rectangle with its corners in order, or null if it is missing or empty. */
export function readBox(
  pdf: ObjectModel,
  object: PdfObject | undefined,
): PdfBox | null {
  return toBox(readNumbers(pdf, object));
}

/** PDFium ignores an array of another length, and reads an item that is no number as 0. */
function readPageBox(
  pdf: ObjectModel,
  page: PdfDict,
  key: string,
): PdfBox | null {
  const array = resolveObject(pdf, findInherited(pdf, page, key));
  if (array?.type !== "array" || array.length !== DEFAULT_MEDIA_BOX.length)
    return null;
  return toBox(
    array
      .toArray()
      .map((item) => resolveObject(pdf, item))
      .map((item) => (item instanceof PdfNumber ? item.value : 0)),
  );
}

/** Applies the defaults that PDFium does, so that it agrees with the rendered page. */
export function readPageGeometry(
  pdf: ObjectModel,
  page: PdfDict,
): PageGeometry {
  const mediaBox = readPageBox(pdf, page, "MediaBox") ?? DEFAULT_MEDIA_BOX;
  const cropBox = readPageBox(pdf, page, "CropBox") ?? mediaBox;
  const rotate = resolveObject(pdf, findInherited(pdf, page, "Rotate"));
  const userUnit = page.getNumber("UserUnit", getResolver(pdf))?.value ?? 1;
  const visibleBox = rejectEmptyBox([
    Math.max(mediaBox[0], cropBox[0]),
    Math.max(mediaBox[1], cropBox[1]),
    Math.min(mediaBox[2], cropBox[2]),
    Math.min(mediaBox[3], cropBox[3]),
  ]);
  return {
    cropBox: visibleBox ?? mediaBox,
    rotation: normalizeRotation(rotate instanceof PdfNumber ? rotate.value : 0),
    userUnit: userUnit > 0 ? userUnit : 1,
  };
}

export function readFormMatrix(pdf: ObjectModel, form: PdfDict): Matrix {
  const values = readNumbers(pdf, form.get("Matrix"));
  return values.length === IDENTITY_MATRIX.length
    ? (values as [...Matrix])
    : IDENTITY_MATRIX;
}
