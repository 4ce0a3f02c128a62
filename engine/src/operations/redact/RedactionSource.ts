import type { TextFinder } from "@sheaf/common/text/findText";
import type { PageText } from "@sheaf/common/text/PageText";
import { toSearchMatch } from "@sheaf/common/text/toSearchMatch";
import type { SearchTarget } from "@sheaf/common/tools/privacy/redactTool";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { getConcurrentPageCount } from "../../messaging/poolSize";
import { recognizePage } from "../../ocr/recognizePages";
import { loadWithAppearances } from "../../pdf/annotations/loadWithAppearances";
import { hasGarbledText } from "../../pdf/extraction/hasGarbledText";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { savePdfObjects } from "../../pdf/objects/savePdfObjects";
import { PdfDocument } from "../../pdf/PdfDocument";
import { SearchIndex } from "../../pdf/text/SearchIndex";
import { withReadableTextPage } from "../../pdf/text/TextPage";
import { cachePerFile, getFileBytes } from "../../worker/fileCache";
import type { TaskContext } from "../../worker/TaskContext";
import { assertHasRealPages } from "../layout/assertHasRealPages";
import { flattenDocument } from "../layout/flattenDocument";
import { createTermFinder } from "./createTermFinder";
import { findAcrossPages } from "./findAcrossPages";
import { includeReversedNumbers } from "./includeReversedNumbers";
import { PATTERN_FINDERS } from "./patterns/patternFinders";
import { toPageText } from "./toPageText";

export function createTargetFinder(target: SearchTarget): TextFinder {
  return includeReversedNumbers(
    "term" in target
      ? createTermFinder(target.term)
      : PATTERN_FINDERS[target.pattern],
  );
}

/**
 * A file with its fields and comments flattened, so that their text is found
 * too. The review and the Job both search this, and so find the same matches.
 */
export class RedactionSource extends SearchIndex {
  private readonly recognizedTexts = new Map<number, PageText>();

  constructor(
    readonly pdf: ObjectModel,
    document: PdfDocument,
  ) {
    super(document, {
      includesCroppedText: true,
      detectsUnsearchableText: true,
    });
  }

  /** A match that crosses a page break is one match on each page. `isScanned` stays true after OCR. */
  override searchPage(
    pageIndex: number,
    ...finders: TextFinder[]
  ): ReturnType<SearchIndex["searchPage"]> {
    const previousText = this.getText(pageIndex - 1);
    const nextText = this.getText(pageIndex + 1);
    const findRanges: TextFinder = (text, getPageText) =>
      finders.flatMap((finder) =>
        findAcrossPages([previousText, text, nextText], finder, getPageText),
      );
    const result = super.searchPage(pageIndex, findRanges);
    const ocrText = this.recognizedTexts.get(pageIndex);
    if (!ocrText) return result;
    const matches = findRanges(ocrText.text, () => ocrText).map((range) =>
      toSearchMatch(pageIndex, ocrText, range),
    );
    return { ...result, matches: [...result.matches, ...matches] };
  }

  private getText(pageIndex: number): string {
    if (pageIndex < 0 || pageIndex >= this.document.pageCount) return "";
    return (this.recognizedTexts.get(pageIndex) ?? this.getPage(pageIndex))
      .text;
  }

  async recognizeScans(
    pageIndexes: readonly number[],
    context: TaskContext,
    onPage?: (pageIndex: number) => void,
  ): Promise<void> {
    const { document, recognizedTexts } = this;
    const newIndexes = pageIndexes.filter(
      (index) => !recognizedTexts.has(index),
    );
    const maxPendingCount = getConcurrentPageCount(
      document.source.bytes.length,
    );
    await mapConcurrently(newIndexes, maxPendingCount, async (pageIndex) => {
      onPage?.(pageIndex);
      const { paragraphs } = await recognizePage(
        document,
        pageIndex,
        "auto",
        context,
        {
          replacesText:
            withReadableTextPage(document, pageIndex, hasGarbledText) ?? false,
        },
      );
      recognizedTexts.set(pageIndex, toPageText(paragraphs));
    });
  }
}

export const getRedactionSource = cachePerFile(
  async (file, context) => {
    const { password, pageCount } = file;
    const fileBytes = await getFileBytes(file, context);
    const pdf = await loadWithAppearances(fileBytes, password, pageCount);
    assertHasRealPages(pdf);
    const hasForm = pdf.getCatalog().has("AcroForm");
    const flattenedCount = await flattenDocument(pdf);
    const bytes =
      hasForm || flattenedCount > 0 ? savePdfObjects(pdf) : fileBytes;
    return new RedactionSource(pdf, await PdfDocument.open(bytes, password));
  },
  ({ document }) => document.close(),
);
