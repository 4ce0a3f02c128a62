import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { RIGHT_TO_LEFT } from "./buildPageText";
import { dropLetterSpaces } from "./dropLetterSpaces";
import { isSameLigature } from "./isSameLigature";
import { measureGlyphDistance } from "./measureGlyphDistance";
import { omitRepeatedActualText } from "./omitRepeatedActualText";
import { orderOverlaidText } from "./orderOverlaidText";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

const LINE_BREAK = "\r\n";
const LATIN_LETTER = /\p{Script=Latin}/u;
const ALEF = /[\u0622\u0623\u0625\u0627]/;
const LAM = "\u0644";
const LIGATURE_END = /[a-z]/;
const INDIC_OR_THAI_LETTER = /[\u0900-\u0eff]/;
/** In font sizes. */
const MAX_KERNING = 0.08;
const MAX_SPACE_WIDTH = 0.7;
const MAX_SHADOW_OFFSET = 0.15;
/** Above this, a page separates its words by position alone. */
const MAX_INFERRED_SPACE_FRACTION = 0.8;

/** PDFium reverses the lam-alef ligature's two letters along with the rest of an Arabic line. */
function restoreLamAlefOrder(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.text === LAM ? glyphs[index - 1] : undefined;
    if (previous && isSameLigature(previous, glyph) && ALEF.test(previous.text))
      [previous.text, glyph.text] = [glyph.text, previous.text];
  });
}

/** InDesign draws a space under a ligature, which would read "Offi ce". */
function dropSpacesUnderLigatures(glyphs: readonly Glyph[]): void {
  glyphs.forEach((glyph, index) => {
    const previous = glyph.followsSpace ? glyphs[index - 1] : undefined;
    if (!previous || !isSameLigature(previous, glyphs[index - 2])) return;
    const { gap, shift } = measureGlyphDistance(previous, glyph);
    if (
      LIGATURE_END.test(previous.text) &&
      Math.hypot(gap, shift) <= MAX_KERNING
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
    const { gap, shift } = measureGlyphDistance(previous, glyph);
    if (Math.max(gap, shift) <= MAX_KERNING) glyph.followsSpace = false;
  });
}

/** PDFium infers a space after each Indic or Thai syllable that has /ActualText. A page that draws its spaces needs no inferred ones. */
function dropSpacesBetweenSyllables(
  { runtime, pointer }: TextPage,
  glyphs: readonly Glyph[],
): void {
  const spacedGlyphs = glyphs.filter(
    (glyph, index) =>
      glyph.followsSpace &&
      INDIC_OR_THAI_LETTER.test(glyph.text) &&
      INDIC_OR_THAI_LETTER.test(glyphs[index - 1]?.text ?? "") &&
      glyph.characterIndex === glyphs[index - 1]!.characterIndex + 2,
  );
  const inferredGlyphs = spacedGlyphs.filter(({ characterIndex }) =>
    runtime.fn.FPDFText_IsGenerated(pointer, characterIndex - 1),
  );
  if (inferredGlyphs.length > MAX_INFERRED_SPACE_FRACTION * spacedGlyphs.length)
    return;
  for (const glyph of inferredGlyphs) glyph.followsSpace = false;
}

/** Whether `glyph` is the second copy of shadowed text, which would read "MMaarrttaa". The letters of an "ff" ligature have no offset. */
function isShadowCopy(glyph: Glyph, previous: Glyph | undefined): boolean {
  if (glyph.text !== previous?.text) return false;
  const { x, y, w, h } = glyph.rect;
  const offset = Math.max(
    Math.abs(x - previous.rect.x),
    Math.abs(y - previous.rect.y),
  );
  return (
    offset > 0 &&
    offset < Math.min(MAX_SHADOW_OFFSET * glyph.fontSize, w / 2, h / 2)
  );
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

/** Corrects the order and spacing that PDFium reports. It modifies `reportedGlyphs`. */
export function repairGlyphs(
  textPage: TextPage,
  reportedGlyphs: readonly Glyph[],
  characterTexts: readonly string[],
): Glyph[] {
  const text = characterTexts.join("");
  const hasSyllables = INDIC_OR_THAI_LETTER.test(text);
  const glyphs = (
    hasSyllables
      ? omitRepeatedActualText(textPage, reportedGlyphs)
      : reportedGlyphs
  ).filter((glyph, index, others) => !isShadowCopy(glyph, others[index - 1]));
  dropBreaksInsideWords(glyphs, characterTexts);
  dropSpacesUnderLigatures(glyphs);
  dropLetterSpaces(textPage, glyphs);
  if (hasSyllables) dropSpacesBetweenSyllables(textPage, glyphs);
  if (!RIGHT_TO_LEFT.test(text)) return orderOverlaidText(textPage, glyphs);
  restoreLamAlefOrder(glyphs);
  return restoreLatinWordOrder(glyphs);
}
