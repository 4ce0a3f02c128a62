import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import {
  invertMatrix,
  multiplyMatrices,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { getUnionRect, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  listRootPointers,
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

/** Moves an object out of its forms, to just above them. */
function hoistObject(page: OpenPage, object: PageObject): void {
  const { fn } = page.runtime;
  const { parent, parentMatrix, pointer } = object;
  if (!parent) return;
  // PDFium saves a removal from a form only if the page draws that form directly.
  hoistObject(page, parent);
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
  // A form is rewritten during redaction, which would keep its text displaced.
  for (const textRun of textRuns) hoistObject(page, textRun);
  const isRedacted = redactInIsolation(page, textRuns, rects);
  const remainingPointers = new Set(listRootPointers(page));
  for (const textRun of textRuns) {
    if (remainingPointers.has(textRun.pointer))
      translateObject(page, textRun, -ISOLATION_OFFSET);
  }
  return isRedacted;
}
