import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import { transformPoint } from "@sheaf/common/geometry/matrix";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import { getObjectMatrix, type OpenPage, type PageObject } from "./pageObjects";
import { PdfDocument } from "./PdfDocument";
import { readOutputs } from "./readOutputs";

/** PDFium's FPDF_SEGMENT_* codes. */
const SEGMENT_TYPES = { curve: 1, move: 2 };

function readSegmentPoint(runtime: PdfRuntimeModule, segment: Ptr): Point {
  const [x = 0, y = 0] = readOutputs(runtime, "f32", 2, (getPointer) =>
    runtime.fn.FPDFPathSegment_GetPoint(segment, getPointer(0), getPointer(1)),
  );
  return { x, y };
}

/** Returns the corners of each subpath in the page's PDF space, or null if the path has a curve. A closed one ends where it starts. */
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
    const point = readSegmentPoint(page.runtime, segment);
    polylines.at(-1)?.push(transformPoint(point, matrix));
  }
  return polylines;
}

/** Returns the bounds, in the parent's space, of each clipping path with at most `maxSegmentCount` segments. */
export function readClipRects(
  runtime: PdfRuntimeModule,
  object: Ptr,
  maxSegmentCount = Infinity,
): Rect[] {
  const { fn } = runtime;
  const clip = fn.FPDFPageObj_GetClipPath(object);
  const pathCount = fn.FPDFClipPath_CountPaths(clip);
  const rects: Rect[] = [];
  for (let pathIndex = 0; pathIndex < pathCount; pathIndex++) {
    const length = fn.FPDFClipPath_CountPathSegments(clip, pathIndex);
    if (length <= 0 || length > maxSegmentCount) continue;
    const points = Array.from({ length }, (_, index) =>
      readSegmentPoint(
        runtime,
        fn.FPDFClipPath_GetPathSegment(clip, pathIndex, index),
      ),
    );
    rects.push(getBoundingRect(points));
  }
  return rects;
}

/** `fillMode` is an FPDF_FILLMODE_* code, which is 0 for no fill. */
export function readDrawMode(
  runtime: PdfRuntimeModule,
  path: Ptr,
): { fillMode: number; isStroked: boolean } {
  const [fillMode = 0, strokeFlag] = readOutputs(
    runtime,
    "i32",
    2,
    (getPointer) =>
      runtime.fn.FPDFPath_GetDrawMode(path, getPointer(0), getPointer(1)),
  );
  return { fillMode, isStroked: Boolean(strokeFlag) };
}

/** Returns the line width in the page's PDF space. */
export function readStrokeWidth(page: OpenPage, path: PageObject): number {
  const { runtime } = page;
  const [localWidth = 0] = readOutputs(runtime, "f32", 1, (getPointer) =>
    runtime.fn.FPDFPageObj_GetStrokeWidth(path.pointer, getPointer(0)),
  );
  const [a, b] = getObjectMatrix(page, path);
  return localWidth * Math.hypot(a, b);
}

export function hasPatternFill(
  { runtime: { fn }, pointer }: PdfDocument,
  object: PageObject,
): boolean {
  const cell = fn.FPDFPageObj_GetRenderedFillPattern(pointer, object.pointer);
  if (cell) fn.FPDFBitmap_Destroy(cell);
  return Boolean(cell);
}
