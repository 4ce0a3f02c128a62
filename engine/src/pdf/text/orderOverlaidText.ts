import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getPaintedObjects } from "../extraction/getPaintedObjects";
import { isSameLigature } from "./isSameLigature";
import { measureGlyphDistance } from "./measureGlyphDistance";
import type { Glyph } from "./readGlyphs";
import type { TextPage } from "./TextPage";

/** In font sizes. */
const MAX_LINE_SHIFT = 0.75;
const MAX_KERNING_OVERLAP = 0.25;
const MAX_FALLBACK_SHIFT = 0.4;
const MIN_SPACE_WIDTH = 0.15;
/** In points. */
const FONT_SIZE_TOLERANCE = 0.1;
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

/** Returns the pairs of neighbors in which the second starts before the first ends. */
function listBackwardSteps(glyphs: readonly Glyph[]): Glyph[][] {
  const steps: Glyph[][] = [];
  glyphs.forEach((glyph, index) => {
    const previous = glyphs[index - 1];
    if (
      previous &&
      measureAdvance(previous, glyph) < -MAX_KERNING_OVERLAP &&
      isOnSameLine(previous, glyph) &&
      !isSameLigature(glyph, previous)
    )
      steps.push([previous, glyph]);
  });
  return steps;
}

function sortLine(
  line: readonly Glyph[],
  getKey: (glyph: Glyph) => number,
): Glyph[] {
  return line
    .map((glyph, index) => ({
      glyph,
      predecessor: line[index - 1],
      key: getKey(glyph),
    }))
    .sort((first, second) => first.key - second.key)
    .map(({ glyph, predecessor }, index, sorted) => {
      const previous = sorted[index - 1]?.glyph;
      if (previous === predecessor) return glyph;
      const followsSpace =
        !previous ||
        Math.abs(measureAdvance(previous, glyph)) > MIN_SPACE_WIDTH;
      return { ...glyph, followsSpace };
    });
}

/** Returns the line in position order, if its glyphs have one size and baseline and do not overlap. */
function findPositionOrder(line: readonly [Glyph, ...Glyph[]]): Glyph[] | null {
  const [first] = line;
  const isUniform = line.every(
    (glyph) =>
      Math.abs(glyph.fontSize - first.fontSize) < FONT_SIZE_TOLERANCE &&
      measureGlyphDistance(first, glyph).shift <= MAX_FALLBACK_SHIFT,
  );
  if (!isUniform) return null;
  const sorted = sortLine(line, (glyph) => measureAdvance(first, glyph));
  return listBackwardSteps(sorted).length === 0 ? sorted : null;
}

function getPaintIndex(textPage: TextPage, { characterIndex }: Glyph): number {
  const { runtime, pointer } = textPage;
  return (
    getPaintedObjects(textPage).paintOrder.get(
      runtime.fn.FPDFText_GetTextObject(pointer, characterIndex),
    ) ?? 0
  );
}

/**
 * PDFium sorts a line's objects by where they start. The letters of a fallback font would follow the line
 * whose gaps they fill, and need position order. A value typed over a blank would read "A_d_a", and needs paint order.
 */
export function orderOverlaidText(
  textPage: TextPage,
  glyphs: Glyph[],
): Glyph[] {
  if (listBackwardSteps(glyphs).length === 0) return glyphs;
  return groupConsecutive(glyphs, isOnSameLine).flatMap((line) => {
    const steps = listBackwardSteps(line);
    if (steps.length === 0) return line;
    const isOverlaid = steps.some((step) =>
      step.every(({ text }) => OVERLAID_CHARACTER.test(text)),
    );
    return (
      findPositionOrder(line) ??
      (isOverlaid
        ? sortLine(line, (glyph) => getPaintIndex(textPage, glyph))
        : line)
    );
  });
}
