import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { OpenPage } from "../pageObjects";
import { withFloats } from "../runtime";

const FPDF_FILLMODE_WINDING = 2;
const SENTINEL: Rect = { x: -30_000, y: -30_000, w: 1, h: 1 };
/** The time of a call grows with the square of its rectangle count. */
const MAX_RECTS_PER_CALL = 32;

/**
 * PDFium returns false both when it fails and when it changes nothing. With
 * this far-off square to remove, false means failure.
 */
function addSentinel({ runtime: { fn }, pointer }: OpenPage): Rect {
  const { x, y, w, h } = SENTINEL;
  const square = fn.FPDFPageObj_CreateNewRect(x, y, w, h);
  fn.FPDFPath_SetDrawMode(square, FPDF_FILLMODE_WINDING, false);
  fn.FPDFPage_InsertObject(pointer, square);
  return inflateRect(SENTINEL, 1);
}

/**
 * Removes the glyphs that touch `rects`, and the pixels and path areas inside
 * them. It frees the objects that it empties. Returns false if PDFium fails.
 */
export function redactRects(page: OpenPage, rects: readonly Rect[]): boolean {
  if (rects.length === 0) return true;
  if (rects.length > MAX_RECTS_PER_CALL) {
    return (
      redactRects(page, rects.slice(0, MAX_RECTS_PER_CALL)) &&
      redactRects(page, rects.slice(MAX_RECTS_PER_CALL))
    );
  }
  const { runtime, pointer } = page;
  const regions = [...rects, addSentinel(page)];
  const quadPoints = regions.flatMap(({ x, y, w, h }) =>
    [y + h, y].flatMap((edgeY) => [x, edgeY, x + w, edgeY]),
  );
  return withFloats(runtime, quadPoints, (quads) =>
    runtime.fn.EPDFText_RedactInQuads(
      pointer,
      quads,
      regions.length,
      true,
      false,
    ),
  );
}
