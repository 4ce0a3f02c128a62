import { getBounds } from "@sheaf/common/geometry/rects";
import { createTextFinder, type TextFinder } from "@sheaf/common/text/findText";
import type {
  PageText,
  TextLine,
  TextRange,
} from "@sheaf/common/text/PageText";
import { getWords } from "@sheaf/common/text/textBoxes";
import { alignLine, isStacked } from "./stackedLines";

/** A longer term is a sentence, and not the content of a cell. */
const MAX_WORD_COUNT = 6;
/** In characters: the rest of one line of a row, and the start of the next. */
const MAX_ROW_LENGTH = 300;

function isCellBoundary(text: string, offset: number): boolean {
  return "\t\n".includes(text.charAt(offset));
}

function listCells(text: string, pageText: PageText): TextLine[] {
  return pageText.lines.flatMap((line) =>
    [...text.slice(line.start, line.end).matchAll(/[^\t]+/g)].map(
      ({ index, 0: { length } }) => {
        const range = {
          start: line.start + index,
          end: line.start + index + length,
        };
        return alignLine({
          ...line,
          ...range,
          rect: getBounds(getWords(pageText, range)),
        });
      },
    ),
  );
}

/** Returns whether `tail` starts the line of a cell below the one that `head` ends. */
function isContinuation(
  head: TextRange,
  tail: TextRange,
  cells: readonly TextLine[],
): boolean {
  const upper = cells.find(({ end }) => end === head.end);
  const lower =
    upper &&
    cells.find((cell) => cell.start > upper.end && isStacked(upper, cell));
  return lower?.start === tail.start;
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
    const pairs = splits.flatMap(({ findHeads, findTails }) => {
      const heads = findHeads(text).filter(
        (head) => isCellBoundary(text, head.end) && isUnmatched(head),
      );
      if (heads.length === 0) return [];
      const tails = findTails(text).filter(
        (tail) => isCellBoundary(text, tail.start - 1) && isUnmatched(tail),
      );
      return heads.flatMap((head) =>
        tails
          .filter(
            ({ start }) =>
              start > head.end && start - head.end <= MAX_ROW_LENGTH,
          )
          .map((tail) => [head, tail] as const),
      );
    });
    if (pairs.length === 0) return matches;
    const cells = listCells(text, getPageText());
    return [
      ...matches,
      ...pairs
        .filter(([head, tail]) => isContinuation(head, tail, cells))
        .flat(),
    ];
  };
}
