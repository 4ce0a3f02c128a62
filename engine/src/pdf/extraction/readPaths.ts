import type { Ptr } from "@embedpdf/engine-runtime";
import { transformPoint, transformRect } from "@sheaf/common/geometry/matrix";
import { getBoundingRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { readOutputs } from "../readOutputs";

const BEZIER_SEGMENT = 1;
const MOVE_SEGMENT = 2;
/** A longer clipping path is lettering or a map outline, and costly to read. */
const MAX_CLIP_SEGMENT_COUNT = 40;

function readPoint({ runtime }: OpenPage, segment: Ptr): Point {
  const [x = 0, y = 0] = readOutputs(runtime, "f32", 2, (at) =>
    runtime.fn.FPDFPathSegment_GetPoint(segment, at(0), at(1)),
  );
  return { x, y };
}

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
    if (type === BEZIER_SEGMENT) return null;
    if (type === MOVE_SEGMENT) polylines.push([]);
    polylines.at(-1)?.push(transformPoint(readPoint(page, segment), matrix));
  }
  return polylines;
}

function listClipRects(page: OpenPage, object: PageObject | null): Rect[] {
  if (!object) return [];
  const { fn } = page.runtime;
  const clip = fn.FPDFPageObj_GetClipPath(object.pointer);
  const rects = listClipRects(page, object.parent);
  for (
    let pathIndex = 0;
    pathIndex < fn.FPDFClipPath_CountPaths(clip);
    pathIndex++
  ) {
    const length = fn.FPDFClipPath_CountPathSegments(clip, pathIndex);
    if (length <= 0 || length > MAX_CLIP_SEGMENT_COUNT) continue;
    const points = Array.from({ length }, (_, index) =>
      readPoint(page, fn.FPDFClipPath_GetPathSegment(clip, pathIndex, index)),
    );
    rects.push(transformRect(getBoundingRect(points), object.parentMatrix));
  }
  return rects;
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
