import { getUnionRect } from "../geometry/rects";
import type { Rect } from "../geometry/types";
import type { PageText, TextBox, TextLine, TextRange } from "./PageText";

function getRangeBounds(pageText: PageText, { start, end }: TextRange): Rect[] {
  const rects = pageText.characterRects
    .slice(start, end)
    .filter((rect) => rect !== null);
  return rects.length > 0 ? [getUnionRect(rects)] : [];
}

/** Returns the runs of characters between white space, in `range` or on the whole page. */
export function getWords(pageText: PageText, range?: TextRange): TextBox[] {
  const matches = pageText.text
    .slice(range?.start, range?.end)
    .matchAll(/\S+/g);
  return [...matches].flatMap(({ index, 0: text }) => {
    const start = (range?.start ?? 0) + index;
    const word = { text, start, end: start + text.length };
    return getRangeBounds(pageText, word).map((rect) => ({ ...word, rect }));
  });
}

/** Returns the lines that `range` touches. */
export function getLines({ lines }: PageText, range: TextRange): TextLine[] {
  return lines.filter(
    ({ start, end }) => start < range.end && range.start < end,
  );
}

/** Returns one rectangle per line of `range`, or per word where a line is slanted. */
export function getRangeRects(pageText: PageText, range: TextRange): Rect[] {
  return getLines(pageText, range).flatMap((line) => {
    const start = Math.max(range.start, line.start);
    const end = Math.min(range.end, line.end);
    return line.angle % 90 === 0
      ? getRangeBounds(pageText, { start, end })
      : getWords(pageText, { start, end }).map(({ rect }) => rect);
  });
}
