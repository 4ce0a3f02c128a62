import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { transposeRect } from "@sheaf/common/geometry/rects";
import { RIGHT_TO_LEFT } from "./buildPageText";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

const LINE_BREAK = "\r\n";
const LATIN_LETTER = /\p{Script=Latin}/u;
const ALEF = /[\u0622\u0623\u0625\u0627]/;
const LAM = "\u0644";
const LIGATURE_END = /[a-z]/;
const INDIC_LETTER = /[\u0900-\u0dff]/;
/** In font sizes. */
const MAX_KERNING = 0.08;
const MAX_SPACE_WIDTH = 0.7;
/** Above this, a page separates its words by position alone. */
const MAX_INFERRED_SPACE_FRACTION = 0.8;

/** PDFium reverses the lam-alef ligature's two letters along with the rest of an Arabic line. */
function restoreLamAlefOrder(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.text === LAM ? glyphs[index - 1] : undefined;
    if (previous?.rect.x === glyph.rect.x && ALEF.test(previous.text))
      [previous.text, glyph.text] = [glyph.text, previous.text];
  });
}

/** InDesign draws a space under a ligature, which would read "Offi ce". A ligature's letters share one box. */
function dropSpacesUnderLigatures(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.followsSpace ? glyphs[index - 1] : undefined;
    if (!previous || previous.rect.x !== glyphs[index - 2]?.rect.x) return;
    const { x, y, w } = previous.rect;
    const distance = Math.hypot(glyph.rect.x - x - w, glyph.rect.y - y);
    if (
      LIGATURE_END.test(previous.text) &&
      distance <= MAX_KERNING * glyph.fontSize
    )
      glyph.followsSpace = false;
  });
}

/** PDFium takes some tables that are drawn letter by letter for vertical writing, and breaks the line after every letter. */
function dropBreaksInsideWords(
  glyphs: readonly Glyph[],
  characterTexts: readonly string[],
): void {
  glyphs.forEach((glyph, index) => {
    const previous =
      characterTexts[glyph.characterIndex - 1] === "\n"
        ? glyphs[index - 1]
        : undefined;
    if (
      !previous ||
      glyph.characterIndex - previous.characterIndex > LINE_BREAK.length + 1
    )
      return;
    const isVertical = glyph.angle % 180 === 90;
    const first = isVertical ? transposeRect(previous.rect) : previous.rect;
    const second = isVertical ? transposeRect(glyph.rect) : glyph.rect;
    const gap = Math.max(
      second.x - first.x - first.w,
      first.x - second.x - second.w,
    );
    if (
      Math.max(gap, Math.abs(second.y - first.y)) <=
      MAX_KERNING * glyph.fontSize
    )
      glyph.followsSpace = false;
  });
}

/** PDFium infers a space after each Indic syllable that has /ActualText. A page that draws its spaces needs no inferred ones. */
function dropSpacesBetweenSyllables(
  { runtime, pointer }: TextPage,
  glyphs: readonly Glyph[],
): void {
  const spacedGlyphs = glyphs.filter(
    (glyph, index) =>
      glyph.followsSpace &&
      INDIC_LETTER.test(glyph.text) &&
      INDIC_LETTER.test(glyphs[index - 1]?.text ?? "") &&
      glyph.characterIndex === glyphs[index - 1]!.characterIndex + 2,
  );
  const inferredGlyphs = spacedGlyphs.filter(({ characterIndex }) =>
    runtime.fn.FPDFText_IsGenerated(pointer, characterIndex - 1),
  );
  if (inferredGlyphs.length > MAX_INFERRED_SPACE_FRACTION * spacedGlyphs.length)
    return;
  for (const glyph of inferredGlyphs) glyph.followsSpace = false;
}

type GlyphWord = [Glyph, ...Glyph[]];

function isReversedLatinPair(previous: GlyphWord, word: GlyphWord): boolean {
  const { rect, fontSize, angle } = previous[0];
  const end = word.at(-1)!.rect;
  return (
    angle === 0 &&
    Math.hypot(rect.x - end.x - end.w, rect.y - end.y) <=
      MAX_SPACE_WIDTH * fontSize &&
    end.x < rect.x &&
    [previous, word].every((glyphs) =>
      glyphs.some(({ text }) => LATIN_LETTER.test(text)),
    )
  );
}

/** PDFium orders the Latin words of a right-to-left line from right to left too. */
function restoreLatinWordOrder(glyphs: readonly Glyph[]): Glyph[] {
  const words = groupConsecutive(
    glyphs,
    (previous, glyph) =>
      !glyph.followsSpace &&
      RIGHT_TO_LEFT.test(previous.text) === RIGHT_TO_LEFT.test(glyph.text),
  );
  return groupConsecutive(words, isReversedLatinPair).flatMap((run) =>
    run.reverse().flat(),
  );
}

/** Corrects the order and spacing that PDFium reports. It modifies `glyphs`. */
export function repairGlyphs(
  textPage: TextPage,
  glyphs: Glyph[],
  characterTexts: readonly string[],
): Glyph[] {
  const text = characterTexts.join("");
  dropBreaksInsideWords(glyphs, characterTexts);
  dropSpacesUnderLigatures(glyphs);
  if (INDIC_LETTER.test(text)) dropSpacesBetweenSyllables(textPage, glyphs);
  if (!RIGHT_TO_LEFT.test(text)) return glyphs;
  restoreLamAlefOrder(glyphs);
  return restoreLatinWordOrder(glyphs);
}
