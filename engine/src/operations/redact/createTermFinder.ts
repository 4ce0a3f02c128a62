import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import { getBounds } from "@sheaf/common/geometry/rects";
import { createTextFinder, type TextFinder } from "@sheaf/common/text/findText";
import type {
  PageText,
  TextLine,
  TextRange,
} from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";
import { alignLine, isStacked } from "./stackedLines";

/** In font sizes. */
const MAX_WORD_GAP = 0.7;
/** A longer term is a sentence, and not the content of a cell. */
const MAX_WORD_COUNT = 6;

function isInSameCell(
  { rect: first, fontSize }: TextLine,
  { rect: second }: TextLine,
): boolean {
  const gap = Math.max(
    second.x - first.x - first.w,
    first.x - second.x - second.w,
  );
  return gap <= MAX_WORD_GAP * fontSize;
}

function listCells(pageText: PageText): TextLine[] {
  return pageText.lines.flatMap((line) =>
    groupConsecutive(
      getWords(pageText, line).map((word) => alignLine({ ...line, ...word })),
      isInSameCell,
    ).map((words) => ({
      ...words[0],
      end: words.at(-1)!.end,
      rect: getBounds(words),
    })),
  );
}

/** Returns the `heads` that end a cell's line, with the `tails` that start the line below. */
function pairStackedParts(
  heads: TextRange[],
  tails: TextRange[],
  pageText: PageText,
): TextRange[] {
  const cells = listCells(pageText);
  return heads.flatMap((head) => {
    const upper = cells.find(({ end }) => end === head.end);
    const lower =
      upper &&
      cells.find((cell) => cell.start > upper.end && isStacked(upper, cell));
    const tail = tails.find(({ start }) => start === lower?.start);
    return tail ? [head, tail] : [];
  });
}

/** Also finds a term that wraps in a table cell, where each line of the row is written across all its cells. */
export function createTermFinder(term: string): TextFinder {
  const findWhole = createTextFinder(term);
  const words = term.trim().split(/\s+/);
  if (words.length > MAX_WORD_COUNT) return findWhole;
  const splits = words.slice(1).map((_, index) => ({
    findHeads: createTextFinder(words.slice(0, index + 1).join(" ")),
    findTails: createTextFinder(words.slice(index + 1).join(" ")),
  }));
  return (text, getPageText) => {
    const matches = findWhole(text);
    if (!getPageText) return matches;
    const isUnmatched = (part: TextRange): boolean =>
      !matches.some(({ start, end }) => start < part.end && part.start < end);
    const parts = splits.flatMap(({ findHeads, findTails }) => {
      const heads = findHeads(text).filter(isUnmatched);
      const tails = heads.length > 0 ? findTails(text).filter(isUnmatched) : [];
      return tails.length > 0
        ? pairStackedParts(heads, tails, getPageText())
        : [];
    });
    return [...matches, ...parts];
  };
}
