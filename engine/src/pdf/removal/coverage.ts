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
const WHOLE_INK_COVERAGE = 0.9;
/** From the descenders to the ascenders, in font sizes. */
const MIN_LINE_HEIGHT = 0.9;

/** Returns the fraction of `target`'s area that lies in `rect`. */
export function getAreaCoverage(target: Rect, rect: Rect): number {
  const overlap = intersectRects(target, rect);
  return overlap ? getArea(overlap) / getArea(target) : 0;
}

/** Returns the length of one em across the baseline, in PDF space. */
function readFontSize(page: OpenPage, textRun: PageObject): number {
  const [, , c, d] = getObjectMatrix(page, textRun);
  const [fontSize = 0] = readFloats(page.runtime, 1, (output) =>
    page.runtime.fn.FPDFTextObj_GetFontSize(textRun.pointer, output),
  );
  return Math.abs(fontSize * Math.hypot(c, d));
}

/** Returns the fraction of a text run's height, across its baseline, that `rect` spans. */
export function getLineCoverage(
  page: OpenPage,
  textRun: PageObject,
  rect: Rect,
): number {
  const overlap = intersectRects(textRun.bounds, rect);
  if (!overlap) return 0;
  const [a, b] = getObjectMatrix(page, textRun);
  const measureHeight = ({ w, h }: Rect): number =>
    (w * Math.abs(b) + h * Math.abs(a)) / Math.hypot(a, b);
  const isSlanted = Math.abs(a * b) > MAX_LEVEL_SKEW * (a * a + b * b);
  if (isSlanted)
    return Math.min(overlap.w, overlap.h) / readFontSize(page, textRun);

  const inkCoverage = measureHeight(overlap) / measureHeight(textRun.bounds);
  if (inkCoverage >= WHOLE_INK_COVERAGE) return inkCoverage;
  // The bounds of a run of one letter, such as "p" or a comma, are much shorter than its line.
  const lineHeight = MIN_LINE_HEIGHT * readFontSize(page, textRun);
  return Math.min(inkCoverage, measureHeight(overlap) / lineHeight);
}
