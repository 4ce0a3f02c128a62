import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import {
  invertMatrix,
  multiplyMatrices,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { getUnionRect, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { readColor } from "../objectStyles";
import {
  getObjectOpacity,
  listRootPointers,
  listTextPointers,
  TEXT_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { redactRects } from "./redactRects";

// PDFium redacts every kind of object under a rectangle. To redact chosen
// objects only, they are moved this far off the page and redacted there.
const ISOLATION_OFFSET = 32_768;

function translateObject(
  { runtime }: OpenPage,
  { pointer, parentMatrix }: PageObject,
  offsetX: number,
): void {
  const translation: Matrix = [1, 0, 0, 1, offsetX, 0];
  const [, , , , x, y] = multiplyMatrices(
    multiplyMatrices(parentMatrix, translation),
    invertMatrix(parentMatrix),
  );
  runtime.fn.FPDFPageObj_Transform(pointer, 1, 0, 0, 1, x || 0, y || 0);
}

function redactInIsolation(
  page: OpenPage,
  objects: readonly PageObject[],
  rects: readonly Rect[],
): boolean {
  for (const object of objects) translateObject(page, object, ISOLATION_OFFSET);
  return redactRects(
    page,
    rects.map((rect) => ({ ...rect, x: rect.x + ISOLATION_OFFSET })),
  );
}

function multiplyOpacity(
  { runtime }: OpenPage,
  { pointer }: PageObject,
  opacity: number,
): void {
  if (opacity === 1) return;
  for (const paint of ["Fill", "Stroke"] as const) {
    const [red = 0, green = 0, blue = 0, alpha] = readColor(
      runtime,
      pointer,
      `FPDFPageObj_Get${paint}Color`,
    );
    if (alpha === undefined) continue;
    runtime.fn[`FPDFPageObj_Set${paint}Color`](
      pointer,
      red,
      green,
      blue,
      Math.round(alpha * opacity),
    );
  }
}

/** Marked content puts a form in a layer, which can be hidden, or in a tag. */
function copyMarks(
  { runtime: { fn } }: OpenPage,
  source: PageObject,
  target: PageObject,
): void {
  const markCount = fn.FPDFPageObj_CountMarks(source.pointer);
  for (let index = 0; index < markCount; index++)
    fn.FPDFPageObj_AddExistingMark(
      target.pointer,
      fn.FPDFPageObj_GetMark(source.pointer, index),
    );
}

/** Moves an object out of its forms, to just above them. */
function hoistObject(page: OpenPage, object: PageObject): void {
  const { fn } = page.runtime;
  const { parent, parentMatrix, pointer } = object;
  if (!parent) return;
  // PDFium saves a removal from a form only if the page draws that form directly.
  hoistObject(page, parent);
  copyMarks(page, parent, object);
  multiplyOpacity(page, object, getObjectOpacity(page.runtime, parent));
  fn.FPDFFormObj_RemoveObject(parent.pointer, pointer);
  fn.FPDFPageObj_Transform(pointer, ...parentMatrix);
  fn.FPDFPageObj_TransformClipPath(pointer, ...parentMatrix);
  const index = listRootPointers(page).indexOf(parent.pointer) + 1;
  fn.FPDFPage_InsertObjectAtIndex(page.pointer, pointer, index);
  object.parent = null;
  object.parentMatrix = IDENTITY_MATRIX;
}

/** Deletes whole objects at any depth. Returns false if PDFium fails. */
export function deleteObjects(
  page: OpenPage,
  objects: readonly PageObject[],
): boolean {
  const { fn } = page.runtime;
  // Only redaction reaches nested forms, and clears a text run's ActualText.
  const needsRedaction = ({ parent, type }: PageObject): boolean =>
    parent !== null || type === TEXT_OBJECT;
  for (const object of objects) {
    if (needsRedaction(object)) continue;
    fn.FPDFPage_RemoveObject(page.pointer, object.pointer);
    fn.FPDFPageObj_Destroy(object.pointer);
  }
  const redacted = objects.filter(needsRedaction);
  if (redacted.length === 0) return true;
  const union = getUnionRect(redacted.map(({ bounds }) => bounds));
  return redactInIsolation(page, redacted, [inflateRect(union, 1)]);
}

/** Deletes the glyphs of `textRuns` that touch `rects`. Returns false if PDFium fails. */
export function deleteGlyphs(
  page: OpenPage,
  textRuns: readonly PageObject[],
  rects: readonly Rect[],
): boolean {
  if (textRuns.length === 0 || rects.length === 0) return true;
  const isRedacted = redactInIsolation(page, textRuns, rects);
  const remainingPointers = new Set(listTextPointers(page));
  for (const textRun of textRuns) {
    if (!remainingPointers.has(textRun.pointer)) continue;
    // Redaction has stored a private copy of the form, in which the text is displaced.
    hoistObject(page, textRun);
    translateObject(page, textRun, -ISOLATION_OFFSET);
  }
  return isRedacted;
}
