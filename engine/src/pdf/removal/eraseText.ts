import type { Ptr } from "@embedpdf/engine-runtime";
import { isDiagonal, toDegrees } from "@sheaf/common/geometry/angles";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import type { PageGeometry } from "@sheaf/common/geometry/pageTransform";
import {
  containsCenter,
  inflateRect,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getAreaCoverage, getLineCoverage } from "./coverage";
import { findRuleGlyphs } from "./findRuleGlyphs";
import { deleteGlyphs, deleteObjects } from "./isolateObjects";
import {
  getObjectMatrix,
  listLeafObjects,
  TEXT_OBJECT,
  type OpenPage,
  type PageObject,
} from "../pageObjects";
import { readGlyphs, type Glyph } from "../text/readGlyphs";
import { withLoadedText, type TextPage } from "../text/TextPage";

const MIN_LINE_COVERAGE = 0.5;
const WHOLE_RUN_COVERAGE = 0.999;
/** Italic letters overhang their line box by about this many units. */
const OVERHANG = 1;
/** An italic "f" overhangs more than half of a comma after it. */
const MIN_ADVANCE_COVERAGE = 0.7;

/** Removes the glyphs of the lines in `rect` and nothing else. Returns false if PDFium fails. */
function eraseLines(
  page: OpenPage,
  rect: Rect,
  candidates: readonly PageObject[],
): boolean {
  const textRuns = candidates.filter(
    (leaf) => getLineCoverage(page, leaf, rect) >= MIN_LINE_COVERAGE,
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

function isGlyphInside(glyph: Glyph, rect: Rect): boolean {
  const side = glyph.angle % 180 === 0 ? "w" : "h";
  const advance = intersectRects(glyph.rect, rect)?.[side] ?? 0;
  return (
    containsCenter(rect, glyph.rect) &&
    advance >= MIN_ADVANCE_COVERAGE * glyph.rect[side]
  );
}

/** Returns the text runs with no glyph in `rect`, apart from underscores or dots to write on. */
function findKeptRuns(textPage: TextPage, rect: Rect): Set<Ptr> {
  const { runtime, pointer } = textPage;
  const glyphs = readGlyphs(textPage, IDENTITY_MATRIX);
  const ruleGlyphs = findRuleGlyphs(glyphs);
  const getRun = ({ characterIndex }: Glyph): Ptr =>
    runtime.fn.FPDFText_GetTextObject(pointer, characterIndex);
  const runs = new Set(glyphs.map(getRun));
  for (const glyph of glyphs)
    if (isGlyphInside(glyph, rect) && !ruleGlyphs.has(glyph))
      runs.delete(getRun(glyph));
  return runs;
}

/** Erases the lines in `rect`, but not the rule beneath them or a run that only adjoins them. */
export function eraseText(
  page: OpenPage,
  geometry: PageGeometry,
  rect: Rect,
): boolean {
  const keptRuns = withLoadedText(
    { runtime: page.runtime, page: page.pointer, geometry },
    (textPage) => findKeptRuns(textPage, rect),
  );
  const textRuns = listLeafObjects(page, [TEXT_OBJECT]).filter(
    ({ pointer }) => !keptRuns.has(pointer),
  );
  return eraseLines(page, rect, textRuns);
}

/** Erases the lines in `rect` that are neither horizontal nor vertical. */
export function eraseDiagonalText(page: OpenPage, rect: Rect): boolean {
  const textRuns = listLeafObjects(page, [TEXT_OBJECT]).filter((textRun) => {
    const [a, b] = getObjectMatrix(page, textRun);
    return isDiagonal(toDegrees(Math.atan2(b, a)));
  });
  return eraseLines(page, rect, textRuns);
}
