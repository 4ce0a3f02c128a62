import type { TextFinder } from "@sheaf/common/text/findText";
import type { TextRange } from "@sheaf/common/text/PageText";

/** Headers, footers and page numbers, which a writer puts at either end of a page's text. */
const MAX_SKIPPED_LINE_COUNT = 6;
/** The characters searched on each side of a page break. */
const CONTEXT_LENGTH = 100;

/** A match's part before a page break, and its part after it. */
type SplitMatch = [tail: TextRange, head: TextRange];

function listLineRanges(text: string): TextRange[] {
  return [...text.matchAll(/.+/g)].map(({ index, 0: line }) => ({
    start: index,
    end: index + line.length,
  }));
}

/** Returns the matches that run from `firstText` at `end` into `secondText` at `start`. */
function findAtBreak(
  [firstText, end]: [string, number],
  [secondText, start]: [string, number],
  findRanges: TextFinder,
): SplitMatch[] {
  const tail = firstText.slice(Math.max(0, end - CONTEXT_LENGTH), end);
  const head = secondText.slice(start, start + CONTEXT_LENGTH);
  return findRanges(`${tail}\n${head}`).flatMap((range): SplitMatch[] => {
    const tailLength = tail.length - range.start;
    const headLength = range.end - tail.length - 1;
    if (tailLength <= 0 || headLength <= 0) return [];
    // An address in a header is complete, and continues no sentence of the previous page.
    if (findRanges(head.slice(0, headLength)).length > 0) return [];
    return [
      [
        { start: end - tailLength, end },
        { start, end: start + headLength },
      ],
    ];
  });
}

function findSplitMatches(
  firstText: string,
  secondText: string,
  findRanges: TextFinder,
): SplitMatch[] {
  const lineCount = MAX_SKIPPED_LINE_COUNT + 1;
  const lastLines = listLineRanges(firstText).slice(-lineCount);
  const firstLines = listLineRanges(secondText).slice(0, lineCount);
  return lastLines.flatMap(({ end }) =>
    firstLines.flatMap(({ start }) =>
      findAtBreak([firstText, end], [secondText, start], findRanges),
    ),
  );
}

/** Returns the matches in `text`, and its parts of those that continue on an adjacent page. */
export function findAcrossPages(
  [previousText, text, nextText]: [string, string, string],
  findRanges: TextFinder,
): TextRange[] {
  const ranges = findRanges(text);
  const parts = [
    ...findSplitMatches(previousText, text, findRanges).map(([, head]) => head),
    ...findSplitMatches(text, nextText, findRanges).map(([tail]) => tail),
  ];
  for (const part of parts) {
    if (
      !ranges.some(({ start, end }) => start <= part.start && part.end <= end)
    )
      ranges.push(part);
  }
  return ranges.sort((first, second) => first.start - second.start);
}
