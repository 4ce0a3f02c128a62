import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import { readGlyphs, type Glyph } from "./readGlyphs";
import { withLoadedText, type TextPage } from "./TextPage";

function getTurnCount({ angle }: Glyph): number {
  return Math.round(angle / 90) % 4;
}

/** PDFium sorts text from left to right as displayed. This reverses the lines at one quarter turn, and the words at two. */
function isReversed(glyph: Glyph): boolean {
  const turnCount = getTurnCount(glyph);
  return turnCount === 1 || turnCount === 2;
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

/** Returns `glyphs` with the sideways and upside-down ones last, in reading order. */
export function orderTurnedGlyphs(
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  const reversedGlyphs = glyphs.filter(isReversed);
  const [firstGlyph] = reversedGlyphs;
  if (!firstGlyph) return glyphs;
  const glyphsByPosition = new Map(
    reversedGlyphs.map((glyph) => [getPositionKey(glyph), glyph]),
  );
  const orderedGlyphs = [...new Set(reversedGlyphs.map(getTurnCount))]
    .flatMap((turnCount) => readUprightGlyphs(textPage, turnCount))
    .map((glyph) => {
      // Styles are read by the index in `textPage`.
      const { characterIndex } =
        glyphsByPosition.get(getPositionKey(glyph)) ?? firstGlyph;
      return { ...glyph, characterIndex };
    });
  return [...glyphs.filter((glyph) => !isReversed(glyph)), ...orderedGlyphs];
}
