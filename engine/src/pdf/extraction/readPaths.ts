import { transformPoint, transformRect } from "@sheaf/common/geometry/matrix";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { readClipRects, readSegmentPoint, SEGMENT_TYPES } from "../pathObjects";

/** A longer clipping path is lettering or a map outline, and costly to read. */
const MAX_CLIP_SEGMENT_COUNT = 40;

/** Returns the corners of each subpath in the page's PDF space, or null if the path has a curve. */
export function readPolylines(
  page: OpenPage,
  path: PageObject,
): Point[][] | null {
  const { fn } = page.runtime;
  const matrix = getObjectMatrix(page, path);
  const segmentCount = fn.FPDFPath_CountSegments(path.pointer);
  const polylines: Point[][] = [];
  for (let index = 0; index < segmentCount; index++) {
    const segment = fn.FPDFPath_GetPathSegment(path.pointer, index);
    const type = fn.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT_TYPES.curve) return null;
    if (type === SEGMENT_TYPES.move) polylines.push([]);
    polylines
      .at(-1)
      ?.push(transformPoint(readSegmentPoint(page.runtime, segment), matrix));
  }
  return polylines;
}

function listClipRects(page: OpenPage, object: PageObject | null): Rect[] {
  if (!object) return [];
  const ownRects = readClipRects(
    page.runtime,
    object.pointer,
    MAX_CLIP_SEGMENT_COUNT,
  ).map((rect) => transformRect(rect, object.parentMatrix));
  return [...listClipRects(page, object.parent), ...ownRects];
}

/** Returns the part of an object's bounds that its clipping paths leave, in the page's PDF space. */
export function readClippedBounds(
  page: OpenPage,
  object: PageObject,
): Rect | null {
  return listClipRects(page, object).reduce<Rect | null>(
    (bounds, clip) => bounds && intersectRects(bounds, clip),
    object.bounds,
  );
}
