import type { PdfDocument } from "../PdfDocument";
import { rasterizePage } from "../rasterizePage";
import { getTextStateReader } from "../text/getTextStateReader";
import type { Glyph } from "../text/readGlyphs";
import type { TextPage } from "../text/TextPage";
import {
  findGlyphsWithoutInk,
  findWordsOnBlankAreas,
  type Rasterizer,
} from "./findHiddenGlyphs";
import { findSuspectWords, type SuspectWord } from "./findSuspectWords";
import { listAnnotationCovers } from "./listAnnotationCovers";
import { findGlyphsWithoutSimulatedInk } from "./simulateInk";

const RASTER_OPTIONS = {
  pixelsPerPoint: 2,
  maxPixelCount: 4_000_000,
};
/** PDFium's built-in fonts draw these without a substitute font. */
const BUILT_IN_CHARACTER = /^[!-ÿ€‘’“”–—•…]$/;

function isDrawable(
  textPage: TextPage,
  { text, characterIndex }: Glyph,
): boolean {
  if (BUILT_IN_CHARACTER.test(text)) return true;
  const { font } = getTextStateReader(textPage)(characterIndex);
  return textPage.runtime.fn.FPDFFont_GetIsEmbedded(font) === 1;
}

/** Drops the glyphs that the page does not show: covered, transparent on a blank area, or in their background's colour. */
export function omitHiddenGlyphs(
  document: PdfDocument,
  pageIndex: number,
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  const covers = listAnnotationCovers(document, pageIndex);
  const words = findSuspectWords(textPage, glyphs, covers);
  if (words.length === 0) return glyphs;
  const rasterize: Rasterizer = (region, options) =>
    rasterizePage(document, pageIndex, {
      ...RASTER_OPTIONS,
      ...options,
      region,
      includesAnnotations: covers.length > 0,
    });
  const lacksFont = (word: SuspectWord): boolean =>
    !word.isTransparent &&
    !word.glyphs.every((glyph) => isDrawable(textPage, glyph));
  const blankWords = findWordsOnBlankAreas(
    words.filter((word) => word.mayBeTranscript),
    rasterize,
  );
  const paintedWords = words.filter((word) => !word.mayBeTranscript);
  const hiddenGlyphs = [
    ...blankWords
      .filter((word) => !lacksFont(word))
      .flatMap((word) => word.glyphs),
    ...findGlyphsWithoutInk(
      paintedWords.filter((word) => !lacksFont(word)),
      rasterize,
      textPage,
    ),
    ...findGlyphsWithoutSimulatedInk(
      [...blankWords, ...paintedWords].filter(lacksFont),
      rasterize,
      textPage,
    ),
  ];
  const hiddenIndexes = new Set(
    hiddenGlyphs.map(({ characterIndex }) => characterIndex),
  );

  const visibleGlyphs: Glyph[] = [];
  let followsSpace = false;
  for (const glyph of glyphs) {
    followsSpace ||= glyph.followsSpace;
    if (hiddenIndexes.has(glyph.characterIndex)) continue;
    visibleGlyphs.push({ ...glyph, followsSpace });
    followsSpace = false;
  }
  return visibleGlyphs;
}
