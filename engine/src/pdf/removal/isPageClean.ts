import { isDiagonal } from "@sheaf/common/geometry/angles";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { intersectRects } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  GRAPHIC_OBJECTS,
  listLeafObjects,
  type PageObject,
} from "../pageObjects";
import type { PdfDocument } from "../PdfDocument";
import { readGlyphs, type Glyph } from "../text/readGlyphs";
import { withTextPage } from "../text/TextPage";
import type { PageRemoval } from "./ContentRemoval";
import { getAreaCoverage } from "./coverage";
import { findRuleGlyphs } from "./findRuleGlyphs";
import { getMaxPixelSide } from "./getMaxPixelSide";
import { measureSharpestEdge } from "./measureSharpestEdge";

const MIN_GLYPH_COVERAGE = 0.7;
const MAX_BLANK_EDGE = 48;

function isGraphic({ type }: PageObject): boolean {
  return GRAPHIC_OBJECTS.includes(type);
}

function hasGlyphs(glyphs: readonly Glyph[], rects: readonly Rect[]): boolean {
  return glyphs.some((glyph) =>
    rects.some(
      (rect) => getAreaCoverage(glyph.rect, rect) >= MIN_GLYPH_COVERAGE,
    ),
  );
}

/** The rule beneath a replaced answer stays. */
function hasReplacedGlyphs(
  glyphs: readonly Glyph[],
  rects: readonly Rect[],
): boolean {
  if (rects.length === 0) return false;
  const ruleGlyphs = findRuleGlyphs(glyphs);
  return hasGlyphs(
    glyphs.filter((glyph) => !ruleGlyphs.has(glyph)),
    rects,
  );
}

/** Whether a saved page has no glyph and no graphic left under the rectangles. */
export function isPageClean(
  document: PdfDocument,
  { pageIndex, all, text, diagonalText }: PageRemoval,
): boolean {
  if (all.length + text.length + diagonalText.length === 0) return true;
  return withTextPage(document, pageIndex, (textPage) => {
    const glyphs = readGlyphs(textPage, IDENTITY_MATRIX);
    const diagonalGlyphs = glyphs.filter(({ angle }) => isDiagonal(angle));
    if (
      hasGlyphs(glyphs, all) ||
      hasReplacedGlyphs(glyphs, text) ||
      hasGlyphs(diagonalGlyphs, diagonalText)
    )
      return false;
    const { runtime, page: pointer, geometry } = textPage;
    const graphics = listLeafObjects({ runtime, pointer }, GRAPHIC_OBJECTS);
    const rects = all.filter((rect) =>
      graphics.some(({ bounds }) => intersectRects(bounds, rect)),
    );
    const areas = {
      pageIndex,
      geometry,
      rects,
      pixelSide: getMaxPixelSide({ runtime, pointer }, graphics, rects),
    };
    return measureSharpestEdge(document, areas, isGraphic) <= MAX_BLANK_EDGE;
  });
}
