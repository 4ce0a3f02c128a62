import type { PdfRuntimeModule, Ptr } from "@embedpdf/engine-runtime";
import { containsPoint, inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { readColor } from "../objectStyles";
import {
  listRootPointers,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import {
  readClipRects,
  readDrawMode,
  readPolylines,
  readStrokeWidth,
} from "../pathObjects";
import { subtractRects, type Line } from "./subtractRects";

const FPDF_FILLMODE_NONE = 0;
const MAX_THIN_WIDTH = 1;
/** PDFium would still cut a remainder that touched a rectangle. */
const CLEARANCE = 0.02;

/** Returns a path's lines in page space, or undefined if it has a curve. */
function readLines(page: OpenPage, path: PageObject): Line[] | undefined {
  return readPolylines(page, path)?.flatMap((points) =>
    points.slice(1).map((end, index): Line => [points[index]!, end]),
  );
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
  const [red = 0, green = 0, blue = 0, alpha = 255] = readColor(
    runtime,
    original,
    "FPDFPageObj_GetStrokeColor",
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
  const width = readStrokeWidth(page, path);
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
