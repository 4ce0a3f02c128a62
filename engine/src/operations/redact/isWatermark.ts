import { isDiagonal } from "@sheaf/common/geometry/angles";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import {
  getObjectOpacity,
  listLeafObjects,
  TEXT_OBJECT,
} from "../../pdf/pageObjects";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { getTextStateReader } from "../../pdf/text/getTextStateReader";
import { readPageGlyphs } from "../../pdf/text/readPageText";
import { INVISIBLE_RENDER_MODE, withTextPage } from "../../pdf/text/TextPage";

/** Whether a match is visible diagonal text that is translucent, or whose rectangles hold level text. */
export function isWatermark(
  document: PdfDocument,
  match: SearchMatch,
): boolean {
  if (!match.isDiagonal) return false;
  document.trimMemory();
  return withTextPage(document, match.pageIndex, (textPage) => {
    const glyphs = readPageGlyphs(textPage, {
      includesCroppedText: true,
    }).filter((glyph) =>
      match.rects.some((rect) => containsCenter(rect, glyph.rect)),
    );
    const getState = getTextStateReader(textPage);
    const { runtime, page: pointer } = textPage;
    const textRuns = listLeafObjects({ runtime, pointer }, [TEXT_OBJECT]);
    const opacities = glyphs
      .filter(({ angle }) => isDiagonal(angle))
      .map(({ characterIndex }) => {
        const { object, renderMode } = getState(characterIndex);
        const textRun = textRuns.find((run) => run.pointer === object);
        return textRun && renderMode < INVISIBLE_RENDER_MODE
          ? getObjectOpacity(runtime, textRun)
          : 0;
      });
    // A picture or outlines show the letters of invisible text, and must go with it.
    if (opacities.length === 0 || opacities.includes(0)) return false;
    return (
      glyphs.length > opacities.length ||
      opacities.every((opacity) => opacity < 1)
    );
  });
}
