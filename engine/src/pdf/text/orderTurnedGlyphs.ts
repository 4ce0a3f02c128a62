import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import { readGlyphs, type Glyph } from "./readGlyphs";
import { withLoadedText, type TextPage } from "./TextPage";

function getTurnCount({ angle }: Glyph): number {
  return Math.round(angle / 90) % 4;
}

function isTurned(glyph: Glyph): boolean {
  return getTurnCount(glyph) > 0;
}

function getPositionKey({ rect }: Glyph): string {
  return `${rect.x} ${rect.y}`;
}

/** Returns the glyphs at `turnCount`, as PDFium orders them once the page is turned upright. */
function readUprightGlyphs(textPage: TextPage, turnCount: number): Glyph[] {
  const { runtime, page, geometry } = textPage;
  const pageTurnCount = geometry.rotation / 90;
  runtime.fn.FPDFPage_SetRotation(page, (pageTurnCount + 4 - turnCount) % 4);
  try {
    return withLoadedText(textPage, (uprightPage) =>
      readGlyphs(uprightPage, getPdfToDisplayMatrix(geometry)),
    ).filter((glyph) => getTurnCount(glyph) === turnCount);
  } finally {
    runtime.fn.FPDFPage_SetRotation(page, pageTurnCount);
  }
}

/**
 * Returns `glyphs` with the sideways and upside-down ones last, in reading order. PDFium
 * sorts text from left to right as displayed, which reverses their lines or words.
 */
export function orderTurnedGlyphs(
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  const turnedGlyphs = glyphs.filter(isTurned);
  const [firstGlyph] = turnedGlyphs;
  if (!firstGlyph) return glyphs;
  const glyphsByPosition = new Map(
    turnedGlyphs.map((glyph) => [getPositionKey(glyph), glyph]),
  );
  const orderedGlyphs = [...new Set(turnedGlyphs.map(getTurnCount))]
    .flatMap((turnCount) => readUprightGlyphs(textPage, turnCount))
    .map((glyph) => {
      // Styles are read by the index in `textPage`.
      const { characterIndex } =
        glyphsByPosition.get(getPositionKey(glyph)) ?? firstGlyph;
      return { ...glyph, characterIndex };
    });
  return [...glyphs.filter((glyph) => !isTurned(glyph)), ...orderedGlyphs];
}
