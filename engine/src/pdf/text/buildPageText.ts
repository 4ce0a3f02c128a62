import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { normalizeAngle, toRadians } from "@sheaf/common/geometry/angles";
import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import { getMedian } from "@sheaf/common/math/getMedian";
import type { PageText } from "@sheaf/common/text/PageText";
import { measureGlyphDistance } from "./measureGlyphDistance";
import type { Glyph } from "./readGlyphs";

/** Limits between the centres of two neighbors on a line, in font sizes. */
const MAX_ADVANCE = 3;
const MAX_BASELINE_SHIFT = 0.75;

/** In font sizes. A wider gap can separate table cells. */
export const MAX_WORD_GAP = 0.7;

/** Text on a curve, as on a seal, turns a little at each character. */
const MAX_TURN_DEGREES = 20;

/** Right-to-left scripts, whose logical order jumps at numbers and Latin words. */
export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufefc]/;

export interface PositionedGlyph {
  glyph: Glyph;
  /** The offset in `PageText.text`. */
  start: number;
}

function isOnSameLine(previous: Glyph, glyph: Glyph): boolean {
  const turn = normalizeAngle(previous.angle - glyph.angle);
  if (Math.abs(turn) > MAX_TURN_DEGREES) return false;
  const from = getRectCenter(previous.rect);
  const to = getRectCenter(glyph.rect);
  const radians = toRadians(glyph.angle);
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  const advance = (to.x - from.x) * cos + (to.y - from.y) * sin;
  const shift = (to.y - from.y) * cos - (to.x - from.x) * sin;
  const fontSize = Math.max(previous.fontSize, glyph.fontSize);
  return (
    Math.abs(shift) <= MAX_BASELINE_SHIFT * fontSize &&
    (Math.abs(advance) <= MAX_ADVANCE * fontSize ||
      RIGHT_TO_LEFT.test(previous.text + glyph.text))
  );
}

/** Returns the text of `buildPageText` without the cost of its positions, and with a tab for each gap between cells. */
export function joinGlyphs(glyphs: readonly Glyph[]): string {
  return glyphs
    .map((glyph, index) => {
      const previous = glyphs[index - 1];
      if (!previous) return glyph.text;
      if (!isOnSameLine(previous, glyph)) return `\n${glyph.text}`;
      if (!glyph.followsSpace) return glyph.text;
      const isCellGap =
        measureGlyphDistance(previous, glyph).gap > MAX_WORD_GAP;
      return (isCellGap ? "\t" : " ") + glyph.text;
    })
    .join("");
}

/** Groups glyphs into lines. `glyphsByLine` locates each glyph in the text. */
export function buildPageText(glyphs: readonly Glyph[]): {
  pageText: PageText;
  glyphsByLine: PositionedGlyph[][];
} {
  const { characterRects, lines }: Omit<PageText, "text"> = {
    characterRects: [],
    lines: [],
  };
  const glyphsByLine = groupConsecutive(glyphs, isOnSameLine).map((line) => {
    if (lines.length > 0) characterRects.push(null);
    const start = characterRects.length;
    let text = "";
    const positionedGlyphs = line.map((glyph) => {
      if (glyph.followsSpace && text !== "") {
        text += " ";
        characterRects.push(null);
      }
      const positionedGlyph = { glyph, start: characterRects.length };
      text += glyph.text;
      while (characterRects.length < start + text.length)
        characterRects.push(glyph.rect);
      return positionedGlyph;
    });
    lines.push({
      text,
      start,
      end: characterRects.length,
      rect: getBounds(line),
      angle: line[0].angle,
      fontSize: getMedian(line.map(({ fontSize }) => fontSize)),
    });
    return positionedGlyphs;
  });
  const text = lines.map((line) => line.text).join("\n");
  return { pageText: { text, characterRects, lines }, glyphsByLine };
}
