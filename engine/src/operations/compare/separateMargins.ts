import { mapVersions, type Versions } from "@sheaf/common/compare/Comparison";
import type { ComparedPage, Line, ParsedPage, Word } from "./ComparedPage";
import { findFootnoteLines } from "./findFootnoteLines";
import { findRunningLines } from "./findRunningLines";

const LINE_END_HYPHEN = /(?<=\p{L})[-\u00ad\u2010]$/u;
const LOWERCASE_START = /^\p{Ll}/u;

/** Rejoins hyphenated words, since an edit moves the line breaks after it. */
function listFlowingWords(lines: readonly Line[]): Word[] {
  const words: Word[] = [];
  for (const {
    words: [first, ...others],
  } of lines) {
    const previous = words.at(-1);
    if (!first) continue;
    if (
      previous &&
      LINE_END_HYPHEN.test(previous.text) &&
      LOWERCASE_START.test(first.text)
    ) {
      const text = previous.text.slice(0, -1) + first.text;
      words[words.length - 1] = {
        ...previous,
        text,
        areas: [...previous.areas, ...first.areas],
      };
    } else words.push(first);
    words.push(...others);
  }
  return words;
}

/** Takes running headers and footers out of the text, where they would interrupt a sentence that moved. */
export function separateMargins(
  pages: Versions<ParsedPage[]>,
): Versions<ComparedPage[]> {
  const runningLines = findRunningLines(pages);
  return mapVersions((version) =>
    pages[version].map((page) => {
      const marginLines = page.lines.every((line) => runningLines.has(line))
        ? []
        : page.lines.filter((line) => runningLines.has(line));
      const bodyLines = page.lines.filter(
        (line) => !marginLines.includes(line),
      );
      const footnoteLines = findFootnoteLines(bodyLines);
      const mainWords = listFlowingWords(
        bodyLines.slice(0, bodyLines.length - footnoteLines.length),
      );
      return {
        ...page,
        marginWords: marginLines.flatMap(({ words }) => words),
        bodyWords: [...mainWords, ...listFlowingWords(footnoteLines)],
        footnoteOffset: mainWords.length,
      };
    }),
  );
}
