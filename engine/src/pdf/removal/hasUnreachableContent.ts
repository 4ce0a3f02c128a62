import { UNIT_SQUARE } from "@sheaf/common/geometry/createRect";
import { transformRect } from "@sheaf/common/geometry/matrix";
import { getArea, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { isImage } from "../content/objectGraph";
import type { ResourceUse } from "../content/ResourceWalker";
import type { ObjectModel } from "../objects/ObjectModel";
import type { PageObject } from "../pageObjects";
import { hasPatternFill } from "../pathObjects";
import type { PdfDocument } from "../PdfDocument";
import { readPageGeometry } from "../readPageGeometry";
import type { PageRemoval } from "./ContentRemoval";
import { measureSharpestEdge } from "./measureSharpestEdge";

/** A cell that repeats this often in a fill is a texture, not a picture. */
const MIN_TEXTURE_REPEAT_COUNT = 4;
/** PowerPoint stores a slide's gradient as a picture in a pattern; it holds no secret. */
const MAX_GRADIENT_EDGE = 8;
/** Allows the antialiased borders of a few parallel bands, such as a title bar, but no barcode. */
const MAX_BAND_BORDER_LINES = 6;

/** The pictures and text of a page that are inside a soft mask or a tiling pattern. */
export interface NestedContent {
  maskedRects: Rect[];
  /** Of the largest pattern cell that has any. */
  cellArea: number;
}

function touchesAny(bounds: Rect, rects: readonly Rect[]): boolean {
  return rects.some((rect) => intersectRects(bounds, rect));
}

/** Whether a pattern with a cell of `cellArea` shows any detail under the rectangles. */
function showsPatternDetail(
  document: PdfDocument,
  { pageIndex, all }: PageRemoval,
  cellArea: number,
): boolean {
  const geometry = document.withPage(pageIndex, (page) =>
    readPageGeometry(document, pageIndex, page),
  );
  const isPictureFill = (object: PageObject): boolean =>
    touchesAny(object.bounds, all) &&
    getArea(object.bounds) < MIN_TEXTURE_REPEAT_COUNT * cellArea &&
    hasPatternFill(document, object);
  const areas = {
    pageIndex,
    geometry,
    rects: all,
    ignoredLineCount: MAX_BAND_BORDER_LINES,
  };
  return (
    measureSharpestEdge(document, areas, isPictureFill) > MAX_GRADIENT_EDGE
  );
}

export function findNestedContent(
  pdf: ObjectModel,
  uses: readonly ResourceUse[],
): NestedContent {
  const maskedRects: Rect[] = [];
  let cellArea = 0;
  for (const { resource, category, matrix, container } of uses) {
    const isText = category === "Font";
    if (!container || !(isText || isImage(pdf, resource))) continue;
    const { kind, bounds } = container;
    if (kind === "softMask")
      maskedRects.push(isText ? bounds : transformRect(UNIT_SQUARE, matrix));
    if (kind === "pattern") cellArea = Math.max(cellArea, getArea(bounds));
  }
  return { maskedRects, cellArea };
}

/**
 * Whether a picture or text under a rectangle is inside a tiling pattern or a
 * soft mask. PDFium hides such content, but leaves it whole in the file.
 */
export function hasUnreachableContent(
  document: PdfDocument,
  removal: PageRemoval,
  { maskedRects, cellArea }: NestedContent,
): boolean {
  if (removal.all.length === 0) return false;
  return (
    maskedRects.some((rect) => touchesAny(rect, removal.all)) ||
    (cellArea > 0 && showsPatternDetail(document, removal, cellArea))
  );
}
