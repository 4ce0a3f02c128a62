import { isDiagonal } from "@sheaf/common/geometry/angles";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import { toSearchMatch } from "@sheaf/common/text/toSearchMatch";
import type { PdfDocument } from "../PdfDocument";
import { buildPageText, joinGlyphs } from "./buildPageText";
import type { Glyph } from "./readGlyphs";
import { readPageContents, type PageTextOptions } from "./readPageText";

export interface IndexedPage {
  text: string;
  isScanned: boolean;
}

/** Keeps each page's text, so that a later search parses no page again. */
export class SearchIndex {
  readonly pages = new Map<number, IndexedPage>();

  constructor(
    readonly document: PdfDocument,
    readonly options?: PageTextOptions,
  ) {}

  getPage(pageIndex: number): IndexedPage {
    return this.pages.get(pageIndex) ?? this.indexPage(pageIndex).page;
  }

  /** Returns matches with their rectangles, for which a matching page is parsed. */
  searchPage(
    pageIndex: number,
    findRanges: TextFinder,
  ): IndexedPage & { matches: SearchMatch[] } {
    const cached = this.pages.get(pageIndex);
    if (cached && findRanges(cached.text).length === 0)
      return { ...cached, matches: [] };
    const { page, glyphs } = this.indexPage(pageIndex);
    const { pageText } = buildPageText(glyphs);
    const matches = findRanges(pageText.text).map((range) => ({
      ...toSearchMatch(pageIndex, pageText, range),
      isDiagonal: pageText.lines
        .filter(({ start, end }) => start < range.end && range.start < end)
        .every(({ angle }) => isDiagonal(angle)),
    }));
    return { ...page, matches };
  }

  private indexPage(pageIndex: number): {
    page: IndexedPage;
    glyphs: Glyph[];
  } {
    const { glyphs, isScanned } = readPageContents(
      this.document,
      pageIndex,
      this.options,
    );
    const page = { text: joinGlyphs(glyphs), isScanned };
    this.pages.set(pageIndex, page);
    return { page, glyphs };
  }
}
