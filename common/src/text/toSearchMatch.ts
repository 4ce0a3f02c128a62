import type { SearchMatch } from "../queries/textQueries";
import type { PageText, TextRange } from "./PageText";
import { getRangeRects } from "./textBoxes";

const BEFORE_LENGTH = 32;
const AFTER_LENGTH = 64;

export function toSearchMatch(
  pageIndex: number,
  pageText: PageText,
  range: TextRange,
): SearchMatch {
  const sliceText = (start: number, end: number): string =>
    pageText.text.slice(Math.max(0, start), end).replace(/\n/g, " ");
  const before = sliceText(range.start - BEFORE_LENGTH, range.start);
  return {
    pageIndex,
    rects: getRangeRects(pageText, range),
    snippet: {
      before:
        range.start > BEFORE_LENGTH ? before.replace(/^\S* /, "…") : before,
      text: sliceText(range.start, range.end),
      after: sliceText(range.end, range.end + AFTER_LENGTH),
    },
  };
}
