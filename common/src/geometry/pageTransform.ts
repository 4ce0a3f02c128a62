import { invertMatrix, transformRect, type Matrix } from "./matrix";
import type { Rect, Size } from "./types";

/** `[left, bottom, right, top]` in PDF space, whose y axis points up. */
export type PdfBox = readonly [number, number, number, number];

export type PageRotation = 0 | 90 | 180 | 270;

/** What decides where a page's PDF space is displayed. */
export interface PageGeometry {
  /** The visible area: the crop box, clipped to the media box. */
  cropBox: PdfBox;
  /** Clockwise. */
  rotation: PageRotation;
  /** Points per PDF unit. */
  userUnit: number;
}

/** Reduces any /Rotate value, such as -90 or 450, to a quarter turn. */
export function normalizeRotation(degrees: number): PageRotation {
  const signedDegrees = (Math.trunc(degrees / 90) * 90) % 360;
  return ((signedDegrees + 360) % 360) as PageRotation;
}

export function getDisplayedSize({
  cropBox,
  rotation,
  userUnit,
}: PageGeometry): Size {
  const [left, bottom, right, top] = cropBox;
  const width = (right - left) * userUnit;
  const height = (top - bottom) * userUnit;
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Maps displayed points (origin at the top left, y down) to PDF space. */
export function getDisplayToPdfMatrix({
  cropBox,
  rotation,
  userUnit,
}: PageGeometry): Matrix {
  const [left, bottom, right, top] = cropBox;
  const scale = 1 / userUnit;
  switch (rotation) {
    case 0:
      return [scale, 0, 0, -scale, left, top];
    case 90:
      return [0, scale, scale, 0, left, bottom];
    case 180:
      return [-scale, 0, 0, scale, right, bottom];
    case 270:
      return [0, -scale, -scale, 0, right, top];
  }
}

export function getPdfToDisplayMatrix(geometry: PageGeometry): Matrix {
  return invertMatrix(getDisplayToPdfMatrix(geometry));
}

/** The result is in PDF space, so `y` is its bottom edge. */
export function toBoxRect([left, bottom, right, top]: PdfBox): Rect {
  return { x: left, y: bottom, w: right - left, h: top - bottom };
}

/** The inverse of `toBoxRect`. */
export function toRectBox({ x, y, w, h }: Rect): PdfBox {
  return [x, y, x + w, y + h];
}

/** Converts a displayed rectangle to PDF space. */
export function toPdfRect(rect: Rect, geometry: PageGeometry): Rect {
  return transformRect(rect, getDisplayToPdfMatrix(geometry));
}

export function toPdfBox(rect: Rect, geometry: PageGeometry): PdfBox {
  return toRectBox(toPdfRect(rect, geometry));
}

/** Accepts any two opposite corners, as a PDF rectangle does. */
export function toDisplayedRect(box: PdfBox, geometry: PageGeometry): Rect {
  return transformRect(toBoxRect(box), getPdfToDisplayMatrix(geometry));
}
