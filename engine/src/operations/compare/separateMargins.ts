import {
  mapVersions,
  VERSIONS,
  type Versions,
} from "@sheaf/common/compare/Comparison";
import { getBounds, getRectCenter } from "@sheaf/common/geometry/rects";
import type { ComparedPage, Line, ParsedPage, Word } from "./ComparedPage";

const MARGIN_FRACTION = 0.15;
const LINE_END_HYPHEN = /(?<=\p{L})[-\u00ad\u2010]$/u;
const LOWERCASE_START = /^\p{Ll}/u;

/** Returns the first and the last row of text, if they are near the page's edge. */
function findEdgeLines({ lines, rect: pageRect }: ParsedPage): Line[] {
  if (lines.length === 0) return [];
  const textRect = getBounds(lines);
  const margin = pageRect.h * MARGIN_FRACTION;
  return lines.filter(({ rect }) => {
    const { y } = getRectCenter(rect);
    return (
      y < Math.min(margin, textRect.y + rect.h) ||
      y > Math.max(pageRect.h - margin, textRect.y + textRect.h - rect.h)
    );
  });
}

function maskNumbers({ text }: Line): string {
  return text.replace(/\d+/g, "0");
}

function findRepeatedEdgeTexts(pages: readonly ParsedPage[]): string[] {
  const seenTexts = new Set<string>();
  return pages
    .flatMap((page) => [...new Set(findEdgeLines(page).map(maskNumbers))])
    .filter((text) => {
      const isRepeated = seenTexts.has(text);
      seenTexts.add(text);
      return isRepeated;
    });
}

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
  const runningTexts = new Set(
    VERSIONS.flatMap((version) => findRepeatedEdgeTexts(pages[version])),
  );
  return mapVersions((version) =>
    pages[version].map((page) => {
      const runningLines = findEdgeLines(page).filter((line) =>
        runningTexts.has(maskNumbers(line)),
      );
      const marginLines =
        runningLines.length < page.lines.length ? runningLines : [];
      return {
        ...page,
        marginWords: marginLines.flatMap(({ words }) => words),
        bodyWords: listFlowingWords(
          page.lines.filter((line) => !marginLines.includes(line)),
        ),
      };
    }),
  );
}
