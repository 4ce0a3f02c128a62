import { toOriginRect } from "@sheaf/common/geometry/createRect";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import { getWords } from "@sheaf/common/text/textBoxes";
import {
  getMatchKey,
  type RedactOptions,
} from "@sheaf/common/tools/privacy/redactTool";
import type { PdfDocument } from "../../pdf/PdfDocument";
import { indexInPool } from "../../pdf/text/indexInPool";
import { readPageText } from "../../pdf/text/readPageText";
import type { OperationContext } from "../../worker/OperationContext";
import { isWatermark } from "./isWatermark";
import { createTargetFinder, type RedactionSource } from "./RedactionSource";

/** A match, a drawn box or a whole page. */
export interface Mark {
  pageIndex: number;
  rects: Rect[];
  /** The text that it covers, line by line. */
  texts: string[];
  isWholePage?: boolean;
  /** Only its glyphs are removed, since a box would hide the content that it crosses. */
  isWatermark?: boolean;
}

function toMark(document: PdfDocument, match: SearchMatch): Mark {
  const { pageIndex, rects, snippet } = match;
  return {
    pageIndex,
    rects,
    texts: [snippet.text],
    isWatermark: isWatermark(document, match),
  };
}

function createFinders({
  searchTerms,
  searchPatterns,
}: RedactOptions): TextFinder[] {
  return [
    ...searchTerms.map((term) => ({ term })),
    ...searchPatterns.map((pattern) => ({ pattern })),
  ].map(createTargetFinder);
}

export function createSearchFinder(options: RedactOptions): TextFinder {
  const finders = createFinders(options);
  return (text) => finders.flatMap((find) => find(text));
}

export async function findMatchMarks(
  source: RedactionSource,
  options: RedactOptions,
  context: OperationContext,
): Promise<{ marks: Mark[]; unsearchedPageIndexes: number[] }> {
  const { searchTerms, searchPatterns, keptMatchKeys, scanHandling } = options;
  if (searchTerms.length + searchPatterns.length === 0)
    return { marks: [], unsearchedPageIndexes: [] };
  const finders = createFinders(options);

  const { pageCount } = source.document;
  const pageIndexes = [...Array(pageCount).keys()];
  await indexInPool(source, pageIndexes, context);
  const pages = pageIndexes.map((pageIndex) =>
    source.searchPage(pageIndex, ...finders),
  );
  const scanIndexes = pageIndexes.filter((index) => pages[index]?.isScanned);
  if (scanHandling === "recognize") {
    await source.recognizeScans(scanIndexes, context, (pageIndex) =>
      context.reportProgress(pageIndex, pageCount),
    );
    // A match in a scan can continue on the page before or after it.
    for (const index of pageIndexes) {
      if ([-1, 0, 1].some((offset) => pages[index + offset]?.isScanned))
        pages[index] = source.searchPage(index, ...finders);
    }
  }
  const keptKeys = new Set(keptMatchKeys);
  return {
    marks: pages
      .flatMap(({ matches }) => matches)
      .filter((match) => !keptKeys.has(getMatchKey(match)))
      .map((match) => toMark(source.document, match)),
    unsearchedPageIndexes: scanHandling === "skip" ? scanIndexes : [],
  };
}

function createAreaMark(
  document: PdfDocument,
  pageIndex: number,
  rect: Rect,
): Mark {
  document.trimMemory();
  const pageText = readPageText(document, pageIndex);
  const texts = pageText.lines.map((line) =>
    getWords(pageText, line)
      .filter((word) => containsCenter(rect, word.rect))
      .map(({ text }) => text)
      .join(" "),
  );
  return { pageIndex, rects: [rect], texts };
}

export function findAreaMarks(
  document: PdfDocument,
  { regions, pageRanges }: RedactOptions,
): Mark[] {
  const pageIndexes = pageRanges.trim()
    ? parsePageSelection(pageRanges, document.pageCount)
    : [];
  return [
    ...regions.map(({ page, rect }) =>
      createAreaMark(document, page - 1, rect),
    ),
    ...pageIndexes.map((pageIndex) => {
      const pageRect = toOriginRect(document.getPageSize(pageIndex));
      return {
        ...createAreaMark(document, pageIndex, pageRect),
        isWholePage: true,
      };
    }),
  ];
}
