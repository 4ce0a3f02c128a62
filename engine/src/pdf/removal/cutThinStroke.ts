import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import { transformPoint } from "@sheaf/common/geometry/matrix";
import { containsPoint, inflateRect } from "@sheaf/common/geometry/rects";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
  listRootPointers,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import {
  readClipRects,
  readDrawMode,
  readSegmentPoint,
  SEGMENT_TYPES,
} from "../pathObjects";
import { readOutputs } from "../readOutputs";
import { subtractRects, type Line } from "./subtractRects";

const FPDF_FILLMODE_NONE = 0;
const MAX_THIN_WIDTH = 1;
/** PDFium would still cut a remainder that touched a rectangle. */
const CLEARANCE = 0.02;

/** Returns a path's lines in page space, or null if it has a curve. */
function readLines(page: OpenPage, path: PageObject): Line[] | null {
  const { fn } = page.runtime;
  const matrix = getObjectMatrix(page, path);
  const lines: Line[] = [];
  let subpath: Point[] = [];
  for (
    let index = 0;
    index < fn.FPDFPath_CountSegments(path.pointer);
    index++
  ) {
    const segment = fn.FPDFPath_GetPathSegment(path.pointer, index);
    const type = fn.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT_TYPES.curve) return null;
    const point = transformPoint(
      readSegmentPoint(page.runtime, segment),
      matrix,
    );
    if (type === SEGMENT_TYPES.move) subpath = [];
    else lines.push([subpath.at(-1) ?? point, point]);
    subpath.push(point);
    if (fn.FPDFPathSegment_GetClose(segment)) lines.push([point, subpath[0]!]);
  }
  return lines;
}

function isClipped(
  runtime: PdfRuntimeModule,
  path: Ptr,
  lines: Line[],
): boolean {
  return readClipRects(runtime, path).some((bounds) =>
    lines.flat().some((point) => !containsPoint(bounds, point)),
  );
}

function createStroke(
  runtime: PdfRuntimeModule,
  lines: Line[],
  { original, width }: { original: Ptr; width: number },
): Ptr {
  const { fn } = runtime;
  let [current] = lines[0]!;
  const stroke = fn.FPDFPageObj_CreateNewPath(current.x, current.y);
  for (const [start, end] of lines) {
    if (start !== current) fn.FPDFPath_MoveTo(stroke, start.x, start.y);
    fn.FPDFPath_LineTo(stroke, end.x, end.y);
    current = end;
  }
  const [red = 0, green = 0, blue = 0, alpha = 255] = readOutputs(
    runtime,
    "i32",
    4,
    (getPointer) =>
      fn.FPDFPageObj_GetStrokeColor(
        original,
        getPointer(0),
        getPointer(1),
        getPointer(2),
        getPointer(3),
      ),
  );
  fn.FPDFPageObj_SetStrokeColor(stroke, red, green, blue, alpha);
  fn.FPDFPageObj_SetStrokeWidth(stroke, width);
  fn.FPDFPath_SetDrawMode(stroke, FPDF_FILLMODE_NONE, true);
  return stroke;
}

/**
 * Cuts `rects` out of a thin, solid, straight stroke, such as a table rule.
 * PDFium would turn it into a filled outline, which readers draw much fainter.
 */
export function cutThinStroke(
  page: OpenPage,
  path: PageObject,
  rects: readonly Rect[],
): void {
  const { runtime } = page;
  const { fn } = runtime;
  const { pointer: original } = path;
  const { fillMode, isStroked } = readDrawMode(runtime, original);
  if (!isStroked || path.parent || fn.FPDFPageObj_GetDashCount(original) > 0)
    return;
  const [localWidth = 0] = readOutputs(runtime, "f32", 1, (getPointer) =>
    fn.FPDFPageObj_GetStrokeWidth(original, getPointer(0)),
  );
  const [a, b] = getObjectMatrix(page, path);
  const width = localWidth * Math.hypot(a, b);
  const lines = width <= MAX_THIN_WIDTH && readLines(page, path);
  if (!lines || isClipped(runtime, original, lines)) return;

  fn.FPDFPath_SetDrawMode(original, fillMode, false);
  fn.FPDFPageObj_SetIsActive(original, fillMode !== FPDF_FILLMODE_NONE);
  const remainder = subtractRects(
    lines,
    rects.map((rect) => inflateRect(rect, width / 2 + CLEARANCE)),
  );
  if (remainder.length === 0) return;
  fn.FPDFPage_InsertObjectAtIndex(
    page.pointer,
    createStroke(runtime, remainder, { original, width }),
    listRootPointers(page).indexOf(original) + 1,
  );
}
