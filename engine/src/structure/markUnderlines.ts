import type { Rect } from "@sheaf/common/geometry/types";
import { getHorizontalGap } from "./intervals";
import type { Phrase } from "./phrases";
import { ASCENT_RATIO } from "./toWordLines";

/** In font sizes. A rule that reaches further past the text is a border, or a blank to fill in. */
const MAX_OVERHANG = 0.6;
const MAX_BASELINE_DISTANCE = 0.3;

/** A PDF has no underline style: it draws a rule under the words. */
export function markUnderlines(
  { words, rect, fontSize, angle }: Phrase,
  rulings: readonly Rect[],
): void {
  if (angle !== 0) return;
  const overhang = MAX_OVERHANG * fontSize;
  const baseline = rect.y + rect.h - (1 - ASCENT_RATIO) * fontSize;
  const underlines = rulings.filter(
    ({ x, y, w, h }) =>
      y + h > baseline &&
      y <= baseline + MAX_BASELINE_DISTANCE * fontSize &&
      w > h &&
      x >= rect.x - overhang &&
      x + w <= rect.x + rect.w + overhang,
  );
  for (const word of words) {
    const isUnderlined = underlines.some(
      (underline) => -getHorizontalGap(underline, word.rect) > word.rect.w / 2,
    );
    if (isUnderlined) word.style = { ...word.style, isUnderlined };
  }
}
