import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { PageText, TextBox, TextLine } from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";
import { isOnSameRow } from "./sortByReadingOrder";

/** The text between underscores and dot leaders. */
const PHRASE = /[^\s_.](?:(?!_|\s?\.\s?\.).)*/g;
const WORD = /\p{L}{2}|\p{Lo}/u;
const OUTER_PUNCTUATION = /^[\s,•]+|[\s:.$]+$/g;

export interface Phrase {
  text: string;
  rect: Rect;
}

/** False for a line number such as "1a", which names nothing. */
export function hasWord(text: string): boolean {
  return WORD.test(text);
}

function splitLine(
  pageText: PageText,
  line: TextLine,
  widgetRects: Rect[],
): TextBox[][] {
  const widgetXs = widgetRects
    .filter((rect) => isOnSameRow(rect, line.rect))
    .map((rect) => getRectCenter(rect).x);
  const areAdjacent = ({ rect: left }: TextBox, { rect }: TextBox): boolean =>
    !widgetXs.some((x) => x > left.x + left.w && x < rect.x);
  return [...line.text.matchAll(PHRASE)].flatMap(({ 0: text, index }) => {
    const start = line.start + index;
    const words = getWords(pageText, { start, end: start + text.length });
    return groupConsecutive(words, areAdjacent);
  });
}

/** Splits a page's lines at blanks and widgets, into labels and line numbers. */
export function findPhrases(pageText: PageText, widgetRects: Rect[]): Phrase[] {
  return pageText.lines
    .flatMap((line) => splitLine(pageText, line, widgetRects))
    .map((words) => ({
      text: words
        .map(({ text }) => text)
        .join(" ")
        .replace(OUTER_PUNCTUATION, ""),
      rect: getBounds(words),
    }));
}
