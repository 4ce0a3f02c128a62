import { findWord } from "@sheaf/common/geometry/findNearest";
import type { Point, Rect } from "@sheaf/common/geometry/types";
import type { PageText, TextBox } from "@sheaf/common/text/PageText";
import { getRangeRects, getWords } from "@sheaf/common/text/textBoxes";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";

/** Whole words of one page. */
export interface TextSelection {
  pageIndex: number;
  pageText: PageText;
  words: TextBox[];
  first: TextBox;
  last: TextBox;
}

export type SelectionEnd = "first" | "last";

/** Selects the word within `tolerance` points of `point`, if there is one. */
export function selectWord(
  pageText: PageText,
  point: PagePoint,
  tolerance: number,
): TextSelection | null {
  const words = getWords(pageText);
  const word = findWord(words, point, tolerance);
  return (
    word && {
      pageIndex: point.pageIndex,
      pageText,
      words,
      first: word,
      last: word,
    }
  );
}

export function selectAllWords(selection: TextSelection): TextSelection {
  const { words, first, last } = selection;
  return {
    ...selection,
    first: words[0] ?? first,
    last: words[words.length - 1] ?? last,
  };
}

/** Moves one end to the word nearest to `point`. It stops at the other end. */
export function moveSelectionEnd(
  selection: TextSelection,
  end: SelectionEnd,
  point: Point,
): TextSelection {
  const { words, first, last } = selection;
  const word = findWord(words, point, Infinity) ?? selection[end];
  return end === "first"
    ? { ...selection, first: word.start <= last.start ? word : last }
    : { ...selection, last: word.start >= first.start ? word : first };
}

export function getSelectedText({
  pageText,
  first,
  last,
}: TextSelection): string {
  return pageText.text.slice(first.start, last.end);
}

export function getSelectedRects({
  pageText,
  first,
  last,
}: TextSelection): Rect[] {
  return getRangeRects(pageText, { start: first.start, end: last.end });
}
