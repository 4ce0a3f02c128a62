import { isDiagonal } from "@sheaf/common/geometry/angles";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { getTextStateReader } from "../../pdf/text/getTextStateReader";
import { readPageGlyphs } from "../../pdf/text/readPageText";
import { INVISIBLE_RENDER_MODE, withTextPage } from "../../pdf/text/TextPage";

const OPAQUE_ALPHA = 255;

/** Whether a match is visible diagonal text that is translucent, or whose rectangles hold level text. */
export function isWatermark(
  document: PdfDocument,
  match: SearchMatch,
): boolean {
  if (!match.isDiagonal) return false;
  document.trimMemory();
  return withTextPage(document, match.pageIndex, (textPage) => {
    const glyphs = readPageGlyphs(textPage).filter((glyph) =>
      match.rects.some((rect) => containsCenter(rect, glyph.rect)),
    );
    const getState = getTextStateReader(textPage);
    const alphas = glyphs
      .filter(({ angle }) => isDiagonal(angle))
      .map(({ characterIndex }) => getState(characterIndex))
      .map(({ renderMode, channels: [, , , alpha = 0] }) =>
        renderMode < INVISIBLE_RENDER_MODE ? alpha : 0,
      );
    // A picture or outlines show the letters of invisible text, and must go with it.
    if (alphas.length === 0 || alphas.includes(0)) return false;
    return (
      glyphs.length > alphas.length ||
      alphas.every((alpha) => alpha < OPAQUE_ALPHA)
    );
  });
}
