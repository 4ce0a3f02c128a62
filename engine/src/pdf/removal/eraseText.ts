import { isDiagonal, toDegrees } from "@sheaf/common/geometry/angles";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getAreaCoverage, getLineCoverage } from "./coverage";
import { deleteGlyphs, deleteObjects } from "./isolateObjects";
import {
  getObjectMatrix,
  listLeafObjects,
  TEXT_OBJECT,
  type OpenPage,
} from "../pageObjects";

const MIN_LINE_COVERAGE = 0.5;
const WHOLE_RUN_COVERAGE = 0.999;
/** Italic letters overhang their line box by about this many units. */
const OVERHANG = 1;

/** Removes the glyphs of the lines in `rect` and nothing else. Returns false if PDFium fails. */
export function eraseText(
  page: OpenPage,
  rect: Rect,
  leaves = listLeafObjects(page),
): boolean {
  const textRuns = leaves.filter(
    (leaf) =>
      leaf.type === TEXT_OBJECT &&
      getLineCoverage(page, leaf, rect) >= MIN_LINE_COVERAGE,
  );
  const wholeRuns = textRuns.filter(
    ({ bounds }) =>
      getAreaCoverage(bounds, inflateRect(rect, OVERHANG)) >=
      WHOLE_RUN_COVERAGE,
  );
  const partialRuns = textRuns.filter((run) => !wholeRuns.includes(run));
  return (
    deleteObjects(page, wholeRuns) && deleteGlyphs(page, partialRuns, [rect])
  );
}

/** Like `eraseText`, but horizontal and vertical lines stay. */
export function eraseDiagonalText(page: OpenPage, rect: Rect): boolean {
  const textRuns = listLeafObjects(page, [TEXT_OBJECT]).filter((textRun) => {
    const [a, b] = getObjectMatrix(page, textRun);
    return isDiagonal(toDegrees(Math.atan2(b, a)));
  });
  return eraseText(page, rect, textRuns);
}
