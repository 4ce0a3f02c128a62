import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { readFloats } from "../runtime";
import {
  getObjectMatrix,
  type OpenPage,
  type PageObject,
} from "../pageObjects";

/** Returns the fraction of `target`'s area that lies in `rect`. */
export function getAreaCoverage(target: Rect, rect: Rect): number {
  const overlap = intersectRects(target, rect);
  return overlap ? (overlap.w * overlap.h) / (target.w * target.h) : 0;
}

/** Returns the fraction of a text run's height, across its baseline, that `rect` spans. */
export function getLineCoverage(
  page: OpenPage,
  textRun: PageObject,
  rect: Rect,
): number {
  const overlap = intersectRects(textRun.bounds, rect);
  if (!overlap) return 0;
  const [a, b, c, d] = getObjectMatrix(page, textRun);
  const measureHeight = ({ w, h }: Rect): number =>
    (w * Math.abs(b) + h * Math.abs(a)) / Math.hypot(a, b);
  const isSlanted = Math.abs(a * b) > 0.01 * (a * a + b * b);
  if (!isSlanted) return measureHeight(overlap) / measureHeight(textRun.bounds);

  const [fontSize = 0] = readFloats(page.runtime, 1, (output) =>
    page.runtime.fn.FPDFTextObj_GetFontSize(textRun.pointer, output),
  );
  return Math.min(overlap.w, overlap.h) / Math.abs(fontSize * Math.hypot(c, d));
}
