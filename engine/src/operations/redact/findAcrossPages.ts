import type { TextFinder } from "@sheaf/common/text/findText";
import type { PageText, TextRange } from "@sheaf/common/text/PageText";

/** Headers, footers and page numbers, which a writer puts at either end of a page's text. */
export const MAX_SKIPPED_LINE_COUNT = 6;
/** The limits of the text that is searched on each side of a page break. */
const MAX_CONTEXT_LINE_COUNT = 3;
const MAX_CONTEXT_LENGTH = 100;

/** A match's part before a page break, and its part after it. */
type SplitMatch = [tail: TextRange, head: TextRange];

/** Returns the possible ends of a page's body. */
function listTails(pageText: string): { text: string; end: number }[] {
  const lines = pageText.split("\n");
  const tails = [];
  let end = pageText.length;
  while (lines.length > 0 && tails.length <= MAX_SKIPPED_LINE_COUNT) {
    const text = lines.slice(-MAX_CONTEXT_LINE_COUNT).join("\n");
    tails.push({ text: text.slice(-MAX_CONTEXT_LENGTH), end });
    end -= lines.pop()!.length + 1;
  }
  return tails;
}

/** Returns the possible starts of a page's body. */
function listHeads(pageText: string): { text: string; start: number }[] {
  const lines = pageText.split("\n");
  const heads = [];
  let start = 0;
  while (lines.length > 0 && heads.length <= MAX_SKIPPED_LINE_COUNT) {
    const text = lines.slice(0, MAX_CONTEXT_LINE_COUNT).join("\n");
    heads.push({ text: text.slice(0, MAX_CONTEXT_LENGTH), start });
    start += lines.shift()!.length + 1;
  }
  return heads;
}

function findSplitMatches(
  firstText: string,
  secondText: string,
  findRanges: TextFinder,
): SplitMatch[] {
  const heads = listHeads(secondText);
  const isInsideMatch = (text: string, offset: number): boolean =>
    findRanges(text).some(({ start, end }) => start < offset && offset < end);
  const matches: SplitMatch[] = [];
  for (const { text: tail, end } of listTails(firstText)) {
    for (const { text: head, start } of heads) {
      const range = findRanges(`${tail}\n${head}`).find(
        (candidate) =>
          candidate.start < tail.length && candidate.end > tail.length + 1,
      );
      if (!range) continue;
      const headLength = range.end - tail.length - 1;
      // An address in a header is complete, and continues no sentence of the previous page.
      if (findRanges(head.slice(0, headLength)).length > 0) continue;
      // Nor does a page's body start or end inside a match.
      if (isInsideMatch(firstText, end) || isInsideMatch(secondText, start))
        continue;
      matches.push([
        { start: end - tail.length + range.start, end },
        { start, end: start + headLength },
      ]);
    }
  }
  return matches;
}

/** Returns the matches in `text`, and its parts of those that continue on an adjacent page. */
export function findAcrossPages(
  [previousText, text, nextText]: [string, string, string],
  findRanges: TextFinder,
  getPageText?: () => PageText,
): TextRange[] {
  const ranges = findRanges(text, getPageText);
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
