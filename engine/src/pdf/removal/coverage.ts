import { getArea, intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getObjectMatrix,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { readFloats } from "../runtime";

/** The sine times the cosine of a baseline's angle: about half a degree. */
const MAX_LEVEL_SKEW = 0.01;

/** Returns the fraction of `target`'s area that lies in `rect`. */
export function getAreaCoverage(target: Rect, rect: Rect): number {
  const overlap = intersectRects(target, rect);
  return overlap ? getArea(overlap) / getArea(target) : 0;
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
  const isSlanted = Math.abs(a * b) > MAX_LEVEL_SKEW * (a * a + b * b);
  if (!isSlanted) return measureHeight(overlap) / measureHeight(textRun.bounds);

  const [fontSize = 0] = readFloats(page.runtime, 1, (output) =>
    page.runtime.fn.FPDFTextObj_GetFontSize(textRun.pointer, output),
  );
  return Math.min(overlap.w, overlap.h) / Math.abs(fontSize * Math.hypot(c, d));
}
