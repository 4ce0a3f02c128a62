import { VERSIONS, type Versions } from "@sheaf/common/compare/Comparison";
import {
  getBounds,
  getRectCenter,
  intersectRects,
} from "@sheaf/common/geometry/rects";
import type { Line, ParsedPage } from "./ComparedPage";

const MARGIN_FRACTION = 0.15;
const NUMBERS = /\d+/g;

/** Returns the first and the last row of text, if they are near the page's edge. */
function findEdgeRows({ lines, rect: pageRect }: ParsedPage): Line[][] {
  if (lines.length === 0) return [];
  const textRect = getBounds(lines);
  const margin = pageRect.h * MARGIN_FRACTION;
  return [
    lines.filter(
      ({ rect }) =>
        getRectCenter(rect).y < Math.min(margin, textRect.y + rect.h),
    ),
    lines.filter(
      ({ rect }) =>
        getRectCenter(rect).y >
        Math.max(pageRect.h - margin, textRect.y + textRect.h - rect.h),
    ),
  ].filter((row) => row.length > 0);
}

function maskNumbers({ text }: Line): string {
  return text.replace(NUMBERS, "0");
}

/** Whether a line of the same pattern is directly above or below `line`, as in a column of amounts. */
function isInColumn(line: Line, page: ParsedPage): boolean {
  const { rect } = line;
  const neighborhood = { ...rect, y: rect.y - rect.h, h: rect.h * 3 };
  return page.lines.some(
    (other) =>
      Math.abs(other.rect.y - rect.y) > rect.h / 2 &&
      intersectRects(other.rect, neighborhood) &&
      maskNumbers(other) === maskNumbers(line),
  );
}

function findEdgeLines(page: ParsedPage): Line[] {
  return findEdgeRows(page)
    .flat()
    .filter((line) => !isInColumn(line, page));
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

/** Returns a row's text as it is, and without its page number. */
function getRowKeys(row: readonly Line[], { pageIndex }: ParsedPage): string[] {
  const text = row.map((line) => line.text).join(" ");
  return [
    text,
    text.replace(NUMBERS, (number) =>
      Number(number) === pageIndex + 1 ? "\0" : number,
    ),
  ];
}

/** Returns the keys of the edge rows that two consecutive pages share. */
function findRepeatedRowKeys(pages: readonly ParsedPage[]): string[] {
  const keysByPage = pages.map((page) =>
    findEdgeRows(page).flatMap((row) => getRowKeys(row, page)),
  );
  return keysByPage.flatMap((keys, index) =>
    keys.filter((key) => keysByPage[index + 1]?.includes(key)),
  );
}

/** Body text repeats by chance, so a row inside the outermost one must repeat whole and exactly. */
function findInnerLines(
  pages: Versions<ParsedPage[]>,
  outerLines: ReadonlySet<Line>,
): Line[] {
  const innerPages = VERSIONS.map((version) =>
    pages[version].map((page) => ({
      ...page,
      lines: page.lines.filter((line) => !outerLines.has(line)),
    })),
  );
  const repeatedKeys = new Set(innerPages.flatMap(findRepeatedRowKeys));
  return innerPages.flat().flatMap((page) =>
    findEdgeRows(page)
      .filter((row) =>
        getRowKeys(row, page).some((key) => repeatedKeys.has(key)),
      )
      .flat(),
  );
}

/** Returns the lines of running headers and footers, and of the header rows that a long table repeats. */
export function findRunningLines(pages: Versions<ParsedPage[]>): Set<Line> {
  const runningTexts = new Set(
    VERSIONS.flatMap((version) => findRepeatedEdgeTexts(pages[version])),
  );
  const runningLines = new Set<Line>();
  let lines = VERSIONS.flatMap((version) => pages[version])
    .flatMap(findEdgeLines)
    .filter((line) => runningTexts.has(maskNumbers(line)));
  while (lines.length > 0) {
    for (const line of lines) runningLines.add(line);
    lines = findInnerLines(pages, runningLines);
  }
  return runningLines;
}
