import type { TextFinder } from "@sheaf/common/text/findText";
import { RIGHT_TO_LEFT } from "../../pdf/text/buildPageText";

const GROUPED_NUMBER = /(?<!\p{Nd})\+?\p{Nd}+(?:[\s-]\p{Nd}+)+\+?/gu;

function reverseGroups(number: string): string {
  const groups = number
    .replaceAll("+", "")
    .replace(/\s/g, " ")
    .split(/([ -])/);
  return (number.includes("+") ? "+" : "") + groups.reverse().join("");
}

/** Positions do not show whether the groups of a number in a right-to-left line are read from the left or the right. */
export function includeReversedNumbers(findRanges: TextFinder): TextFinder {
  const isWholeMatch = (text: string): boolean =>
    findRanges(text).some(({ start, end }) => end - start === text.length);
  return (text, getPageText) => {
    const ranges = findRanges(text, getPageText);
    if (!RIGHT_TO_LEFT.test(text)) return ranges;
    const numbers = [...text.matchAll(GROUPED_NUMBER)]
      .filter(([number]) => isWholeMatch(reverseGroups(number)))
      .map(({ index, 0: { length } }) => ({
        start: index,
        end: index + length,
      }));
    const otherRanges = ranges.filter(
      (range) =>
        !numbers.some(
          ({ start, end }) => start <= range.start && range.end <= end,
        ),
    );
    return [...otherRanges, ...numbers];
  };
}
