import type { SearchMatch, TextMatch } from "../queries/textQueries";
import type { PageText, TextRange } from "./PageText";
import { getRangeRects } from "./textBoxes";

const BEFORE_LENGTH = 32;
const AFTER_LENGTH = 64;

export function toTextMatch(
  pageIndex: number,
  text: string,
  range: TextRange,
): TextMatch {
  const sliceText = (start: number, end: number): string =>
    text.slice(Math.max(0, start), end).replace(/[\t\n]/g, " ");
  const before = sliceText(range.start - BEFORE_LENGTH, range.start);
  const afterEnd = range.end + AFTER_LENGTH;
  const after = sliceText(range.end, afterEnd);
  return {
    pageIndex,
    range,
    snippet: {
      before:
        range.start > BEFORE_LENGTH ? before.replace(/^\S* /, "…") : before,
      text: sliceText(range.start, range.end),
      after: afterEnd < text.length ? after.replace(/( \S*)?$/, "…") : after,
    },
  };
}

export function toSearchMatch(
  pageIndex: number,
  pageText: PageText,
  range: TextRange,
): SearchMatch {
  return {
    ...toTextMatch(pageIndex, pageText.text, range),
    rects: getRangeRects(pageText, range),
  };
}
