import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { Sentence, SpeechPage } from "@sheaf/common/queries/viewerQueries";
import type { PageText } from "@sheaf/common/text/PageText";
import { getRangeRects } from "@sheaf/common/text/textBoxes";
import type { PdfDocument } from "../pdf/PdfDocument";
import { buildPageText } from "../pdf/text/buildPageText";
import { readPageContents } from "../pdf/text/readPageText";
import { groupParagraphs } from "../readingOrder/groupParagraphs";
import { omitRunningText } from "../readingOrder/omitRunningText";
import {
  toPageLines,
  type Line,
  type PageLines,
} from "../readingOrder/PageLines";
import { sortInReadingOrder } from "../readingOrder/sortInReadingOrder";
import { detectLanguage } from "./detectLanguage";
import { splitSentences, type SourcedSentence } from "./splitSentences";

/** Facing pages have different headers, so a header repeats two pages away. */
const HEADER_PERIOD = 2;

interface Page extends PageLines {
  pageText: PageText;
}

/** Turns pages into sentences. It keeps the text of the pages around the last one read. */
export class SpeechReader {
  private pages = new Map<number, Page>();

  constructor(private readonly document: PdfDocument) {}

  readPage(pageIndex: number): SpeechPage {
    this.pages = new Map(
      this.getIndexesAround(pageIndex, 1 + HEADER_PERIOD).map((index) => [
        index,
        this.getPage(index),
      ]),
    );
    const lines = this.getIndexesAround(pageIndex, 1).flatMap((index) =>
      this.getSpokenLines(index),
    );
    const sentences = groupParagraphs(lines)
      .flatMap(splitSentences)
      .filter(({ sources }) => sources[0]?.pageIndex === pageIndex)
      .map((sentence) => this.locateSentence(sentence));
    const joinTexts = (items: readonly { text: string }[]): string =>
      items.map(({ text }) => text).join(" ");
    return {
      sentences,
      // The detector reads only the start of a text, so nearby pages count where this one is short.
      language: detectLanguage(joinTexts([...sentences, ...lines])),
      isScanned: this.getPage(pageIndex).isScanned,
    };
  }

  private getIndexesAround(pageIndex: number, distance: number): number[] {
    return Array.from(
      { length: 2 * distance + 1 },
      (_, offset) => pageIndex - distance + offset,
    ).filter((index) => index >= 0 && index < this.document.pageCount);
  }

  private getPage(pageIndex: number): Page {
    const cached = this.pages.get(pageIndex);
    if (cached) return cached;
    const { glyphs, isScanned } = readPageContents(this.document, pageIndex);
    const { pageText } = buildPageText(glyphs);
    return {
      ...toPageLines(pageIndex, pageText, this.document.getPageSize(pageIndex)),
      pageText,
      isScanned,
    };
  }

  private getSpokenLines(pageIndex: number): Line[] {
    const nearbyPages = this.getIndexesAround(pageIndex, HEADER_PERIOD)
      .filter((index) => index !== pageIndex)
      .map((index) => this.getPage(index));
    return sortInReadingOrder(
      omitRunningText(this.getPage(pageIndex), nearbyPages),
    );
  }

  private locateSentence({ text, sources }: SourcedSentence): Sentence {
    const sourcesByPage = groupConsecutive(
      sources,
      (first, second) => first.pageIndex === second.pageIndex,
    );
    return {
      text,
      parts: sourcesByPage.map((ranges) => {
        const [{ pageIndex, offset }] = ranges;
        const { pageText } = this.getPage(pageIndex);
        return {
          pageIndex,
          start: offset,
          rects: ranges.flatMap((range) => getRangeRects(pageText, range)),
        };
      }),
    };
  }
}
