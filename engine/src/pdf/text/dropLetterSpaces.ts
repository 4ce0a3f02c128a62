import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getMedian } from "@sheaf/common/math/getMedian";
import { measureGlyphDistance } from "./measureGlyphDistance";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

const CASED_LETTER = /[\p{Lu}\p{Ll}]/u;
/** Fewer letters may be a formula's variables or a table's cells. */
const MIN_LETTER_COUNT = 4;
const MIN_LETTER_FRACTION = 0.6;
/** Kerning closes some gaps of a letter-spaced word. */
const MIN_SPACED_FRACTION = 0.7;
/** In font sizes. */
const MIN_LETTER_SPACING = 0.05;
const MAX_LETTER_SPACING = 0.6;
const MAX_SPACING_VARIATION = 0.12;

function getGap(previous: Glyph, glyph: Glyph): number {
  const { gap, shift } = measureGlyphDistance(previous, glyph);
  return shift <= MAX_SPACING_VARIATION ? gap : Infinity;
}

/** Returns the glyphs of `run` that only its letter spacing separates from their predecessors. */
function listLetterSpacedGlyphs(run: readonly Glyph[]): Glyph[] {
  const successors = run.slice(1);
  const gaps = successors.map((glyph, index) => getGap(run[index]!, glyph));
  const wideGaps = gaps.filter((gap) => gap >= MIN_LETTER_SPACING);
  if (wideGaps.length < MIN_SPACED_FRACTION * gaps.length) return [];
  const letters = run.filter(({ text }) => CASED_LETTER.test(text));
  if (
    letters.length <
    Math.max(MIN_LETTER_COUNT, MIN_LETTER_FRACTION * run.length)
  )
    return [];
  const maxGap = getMedian(gaps) + MAX_SPACING_VARIATION;
  return successors.filter(
    ({ characterIndex }, index) =>
      gaps[index]! <= maxGap &&
      characterIndex === run[index]!.characterIndex + 2,
  );
}

/** PDFium infers spaces inside the words of a letter-spaced heading, which would read "M a rt a". */
export function dropLetterSpaces(
  { runtime, pointer }: TextPage,
  glyphs: readonly Glyph[],
): void {
  const runs = groupConsecutive(
    glyphs,
    (previous, glyph) => getGap(previous, glyph) <= MAX_LETTER_SPACING,
  );
  for (const glyph of runs.flatMap(listLetterSpacedGlyphs)) {
    if (runtime.fn.FPDFText_IsGenerated(pointer, glyph.characterIndex - 1))
      glyph.followsSpace = false;
  }
}
