import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { listLeafObjects, TEXT_OBJECT } from "../pageObjects";
import { isSameLigature } from "./isSameLigature";
import { measureGlyphDistance } from "./measureGlyphDistance";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

/** In font sizes. */
const MAX_LINE_SHIFT = 0.75;
const MAX_KERNING_OVERLAP = 0.25;
const MIN_SPACE_WIDTH = 0.15;
/** Accents and the parts of a formula also overlap their neighbors. */
const OVERLAID_CHARACTER = /[\p{LC}\d_.]/u;

/** Returns the distance from the end of `previous` to the start of `glyph`, in font sizes. */
function measureAdvance(
  { rect: from }: Glyph,
  { rect: to, angle, fontSize }: Glyph,
): number {
  if (angle === 90) return (to.y - from.y - from.h) / fontSize;
  if (angle === 180) return (from.x - to.x - to.w) / fontSize;
  if (angle === 270) return (from.y - to.y - to.h) / fontSize;
  return angle === 0 ? (to.x - from.x - from.w) / fontSize : 0;
}

function isOnSameLine(previous: Glyph, glyph: Glyph): boolean {
  return (
    previous.angle === glyph.angle &&
    measureGlyphDistance(previous, glyph).shift <= MAX_LINE_SHIFT
  );
}

function isOverlaid(glyph: Glyph, previous: Glyph | undefined): boolean {
  return (
    previous !== undefined &&
    measureAdvance(previous, glyph) < -MAX_KERNING_OVERLAP &&
    isOnSameLine(previous, glyph) &&
    !isSameLigature(glyph, previous) &&
    [previous, glyph].every(({ text }) => OVERLAID_CHARACTER.test(text))
  );
}

function hasOverlay(glyphs: readonly Glyph[]): boolean {
  return glyphs.some((glyph, index) => isOverlaid(glyph, glyphs[index - 1]));
}

function sortLine(
  line: readonly Glyph[],
  getPaintIndex: (glyph: Glyph) => number,
): Glyph[] {
  return line
    .map((glyph, index) => ({
      glyph,
      predecessor: line[index - 1],
      paintIndex: getPaintIndex(glyph),
    }))
    .sort((first, second) => first.paintIndex - second.paintIndex)
    .map(({ glyph, predecessor }, index, sorted) => {
      const previous = sorted[index - 1]?.glyph;
      if (previous === predecessor) return glyph;
      const followsSpace =
        !previous ||
        Math.abs(measureAdvance(previous, glyph)) > MIN_SPACE_WIDTH;
      return { ...glyph, followsSpace };
    });
}

/** PDFium sorts a line's objects by position, so a value typed over a blank would read "A_d_a". */
export function separateOverlaidText(
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  if (!hasOverlay(glyphs)) return glyphs;
  const { runtime, page, pointer } = textPage;
  const paintIndexes = new Map(
    listLeafObjects({ runtime, pointer: page }, [TEXT_OBJECT]).map(
      (object, index) => [object.pointer, index],
    ),
  );
  const getPaintIndex = ({ characterIndex }: Glyph): number =>
    paintIndexes.get(
      runtime.fn.FPDFText_GetTextObject(pointer, characterIndex),
    ) ?? 0;
  return groupConsecutive(glyphs, isOnSameLine).flatMap((line) =>
    hasOverlay(line) ? sortLine(line, getPaintIndex) : line,
  );
}
