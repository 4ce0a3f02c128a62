import type { TextFinder } from "@sheaf/common/text/findText";
import type { TextRange } from "@sheaf/common/text/PageText";
import { toPatternText } from "./toPatternText";

export function getDigits(text: string): number[] {
  return [...text.replace(/\D/g, "")].map(Number);
}

export function createFinder(
  pattern: RegExp,
  isValid: (text: string) => boolean = () => true,
): TextFinder {
  return (text) =>
    [...text.matchAll(pattern)].flatMap(({ index, 0: consumed, groups }) => {
      const match = groups?.candidate ?? consumed;
      return isValid(match) ? { start: index, end: index + match.length } : [];
    });
}

/** Returns a finder that merges the overlapping matches of `finders`. It skips a text without `prefilter`. */
export function combineFinders(
  prefilter: RegExp,
  ...finders: TextFinder[]
): TextFinder {
  return (sourceText, getPageText) => {
    const text = toPatternText(sourceText);
    if (!prefilter.test(text)) return [];
    const ranges = finders
      .flatMap((findRanges) => findRanges(text, getPageText))
      .sort((first, second) => first.start - second.start);
    const mergedRanges: TextRange[] = [];
    for (const range of ranges) {
      const previous = mergedRanges.at(-1);
      if (previous && range.start < previous.end)
        previous.end = Math.max(previous.end, range.end);
      else mergedRanges.push(range);
    }
    return mergedRanges;
  };
}
