import { isDiagonal } from "@sheaf/common/geometry/angles";
import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import type { PageText } from "@sheaf/common/text/PageText";
import { getLines } from "@sheaf/common/text/textBoxes";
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
    const { page, glyphs } = cached
      ? { page: cached }
      : this.indexPage(pageIndex);
    let pageText: PageText | undefined;
    const getPageText = (): PageText =>
      (pageText ??= buildPageText(
        glyphs ?? this.indexPage(pageIndex).glyphs,
      ).pageText);
    const matches = findRanges(page.text, getPageText).map((range) => ({
      ...toSearchMatch(pageIndex, getPageText(), range),
      isDiagonal: getLines(getPageText(), range).every(({ angle }) =>
        isDiagonal(angle),
      ),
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
