import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import {
  multiplyMatrices,
  transformRect,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import { toBoxRect } from "@sheaf/common/geometry/pageTransform";
import type { Rect } from "@sheaf/common/geometry/types";
import { readColor } from "./objectStyles";
import { readOutputs } from "./readOutputs";
import { readFloats } from "./runtime";

export const TEXT_OBJECT = 1;
export const PATH_OBJECT = 2;
export const IMAGE_OBJECT = 3;
const SHADING_OBJECT = 4;
const FORM_OBJECT = 5;
const OPAQUE_ALPHA = 255;

export const GRAPHIC_OBJECTS = [PATH_OBJECT, IMAGE_OBJECT, SHADING_OBJECT];

export interface OpenPage {
  runtime: PdfRuntimeModule;
  pointer: Ptr;
}

/** A text run, path, image, shading or form that a page draws. */
export interface PageObject {
  pointer: Ptr;
  type: number;
  /** In the page's PDF space. */
  bounds: Rect;
  /** The form that draws the object; null if the page does. */
  parent: PageObject | null;
  /** From the parent's space to the page's. */
  parentMatrix: Matrix;
}

/** Returns the transform from the object's own space to the page's. */
export function getObjectMatrix(
  { runtime }: OpenPage,
  object: PageObject,
): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readFloats(
    runtime,
    6,
    (output) => runtime.fn.FPDFPageObj_GetMatrix(object.pointer, output),
  );
  return multiplyMatrices([a, b, c, d, e, f], object.parentMatrix);
}

/** Returns the product, from 0 to 1, of the fill opacities of an object and its forms. */
export function getObjectOpacity(
  runtime: PdfRuntimeModule,
  { pointer, parent }: PageObject,
): number {
  const [, , , alpha = OPAQUE_ALPHA] = readColor(
    runtime,
    pointer,
    "FPDFPageObj_GetFillColor",
  );
  return (
    (alpha / OPAQUE_ALPHA) * (parent ? getObjectOpacity(runtime, parent) : 1)
  );
}

function readBounds(runtime: PdfRuntimeModule, pointer: Ptr): Rect {
  const [left = 0, bottom = 0, right = 0, top = 0] = readOutputs(
    runtime,
    "f32",
    4,
    (getPointer) =>
      runtime.fn.FPDFPageObj_GetBounds(
        pointer,
        getPointer(0),
        getPointer(1),
        getPointer(2),
        getPointer(3),
      ),
  );
  return toBoxRect([left, bottom, right, top]);
}

export function listRootPointers({
  runtime: { fn },
  pointer,
}: OpenPage): Ptr[] {
  return Array.from({ length: fn.FPDFPage_CountObjects(pointer) }, (_, index) =>
    fn.FPDFPage_GetObject(pointer, index),
  );
}

function listChildPointers({ runtime: { fn } }: OpenPage, form: Ptr): Ptr[] {
  return Array.from({ length: fn.FPDFFormObj_CountObjects(form) }, (_, index) =>
    fn.FPDFFormObj_GetObject(form, index),
  );
}

/** Returns the text objects, those inside forms included, without the cost of their bounds. */
export function listTextPointers(page: OpenPage): Ptr[] {
  const { fn } = page.runtime;
  const textPointers: Ptr[] = [];
  const pending = listRootPointers(page);
  for (const pointer of pending) {
    const type = fn.FPDFPageObj_GetType(pointer);
    if (type === TEXT_OBJECT) textPointers.push(pointer);
    if (type === FORM_OBJECT)
      for (const child of listChildPointers(page, pointer)) pending.push(child);
  }
  return textPointers;
}

/** Calls `isListed` for each object that is not a form, in paint order, and reads the bounds of those that pass. */
export function filterLeafObjects(
  page: OpenPage,
  isListed: (type: number, pointer: Ptr) => boolean,
): PageObject[] {
  const { runtime } = page;
  const { fn } = runtime;
  const leaves: PageObject[] = [];

  function visitObject(
    pointer: Ptr,
    parent: PageObject | null,
    parentMatrix: Matrix,
  ): void {
    const type = fn.FPDFPageObj_GetType(pointer);
    if (type !== FORM_OBJECT && !isListed(type, pointer)) return;
    const bounds = transformRect(readBounds(runtime, pointer), parentMatrix);
    const object = { pointer, type, bounds, parent, parentMatrix };
    if (type === FORM_OBJECT) visitChildren(object);
    else leaves.push(object);
  }

  function visitChildren(form: PageObject): void {
    const matrix = getObjectMatrix(page, form);
    for (const child of listChildPointers(page, form.pointer))
      visitObject(child, form, matrix);
  }

  for (const pointer of listRootPointers(page))
    visitObject(pointer, null, IDENTITY_MATRIX);
  return leaves;
}

/** Returns every object that is not a form, or only those of `types`, those inside forms included. */
export function listLeafObjects(
  page: OpenPage,
  types?: readonly number[],
): PageObject[] {
  return filterLeafObjects(page, (type) => types?.includes(type) ?? true);
}

/** Hides the objects that are not `isDrawn`, until the page is closed. */
export function filterObjects(
  page: OpenPage,
  isDrawn: (object: PageObject, paintIndex: number) => boolean,
): void {
  for (const [paintIndex, leaf] of listLeafObjects(page).entries())
    page.runtime.fn.FPDFPageObj_SetIsActive(
      leaf.pointer,
      isDrawn(leaf, paintIndex),
    );
}

/** Returns the object itself, or its outermost form. */
export function getRootPointer({ parent, pointer }: PageObject): Ptr {
  return parent ? getRootPointer(parent) : pointer;
}
