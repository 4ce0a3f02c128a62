import { appendToGroup } from "@sheaf/common/collections/appendToGroup";
import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { inflateRect, intersectRects } from "@sheaf/common/geometry/rects";
import type { Glyph } from "../text/readGlyphs";

const RULE_CHARACTER = /^[_.…]$/;
/** Wider than a word gap. A shorter one, as in `block__name`, can be part of a replaced line. */
const LONG_RULE = /^(_{3,}|\.{5,}|…{2,})$/;
/** In font sizes. */
const MAX_RULE_GAP = 0.1;

function continuesRule(previous: Glyph, glyph: Glyph): boolean {
  const reach = inflateRect(previous.rect, MAX_RULE_GAP * glyph.fontSize);
  return intersectRects(reach, glyph.rect) !== null;
}

/** Returns the underscores and dots that form lines to write on. */
export function findRuleGlyphs(glyphs: readonly Glyph[]): Set<Glyph> {
  // PDFium interleaves a rule's glyphs with those of the answer on it.
  const glyphsByLine = new Map<string, [Glyph, ...Glyph[]]>();
  for (const glyph of glyphs) {
    const { text, angle, rect } = glyph;
    const lineOffset = angle % 180 === 0 ? rect.y : rect.x;
    if (RULE_CHARACTER.test(text))
      appendToGroup(glyphsByLine, `${text} ${lineOffset}`, glyph);
  }
  return new Set(
    [...glyphsByLine.values()]
      .flatMap((line) => groupConsecutive(line, continuesRule))
      .filter((group) => LONG_RULE.test(group.map(({ text }) => text).join("")))
      .flat(),
  );
}
