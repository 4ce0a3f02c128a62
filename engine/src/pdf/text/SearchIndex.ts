import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import { toSearchMatch } from "@sheaf/common/text/toSearchMatch";
import type { PdfDocument } from "../PdfDocument";
import { buildPageText } from "./buildPageText";
import { isScannedPage } from "./isScannedPage";
import { readPageGlyphs, type PageTextOptions } from "./readPageText";
import { readRawText, withReadableTextPage, WRAP_HYPHEN } from "./TextPage";

interface IndexedPage {
  text: string;
  isScanned: boolean;
}

/** Keeps each page's text, so that a later search loads only the pages that match. */
export class SearchIndex {
  private readonly pages = new Map<number, IndexedPage>();

  constructor(
    readonly document: PdfDocument,
    private readonly options?: PageTextOptions,
  ) {}

  searchPage(
    pageIndex: number,
    findRanges: TextFinder,
  ): IndexedPage & { matches: SearchMatch[] } {
    const cached = this.pages.get(pageIndex);
    if (cached && findRanges(cached.text).length === 0)
      return { ...cached, matches: [] };

    const result = withReadableTextPage(
      this.document,
      pageIndex,
      (textPage) => {
        const text = readRawText(textPage)
          .replaceAll("\r\n", "\n")
          .replaceAll(WRAP_HYPHEN, "-\n");
        const page = { text, isScanned: isScannedPage(textPage) };
        this.pages.set(pageIndex, page);
        if (findRanges(text).length === 0) return { ...page, matches: [] };

        const { pageText } = buildPageText(
          readPageGlyphs(textPage, this.options),
        );
        const matches = findRanges(pageText.text).map((range) =>
          toSearchMatch(pageIndex, pageText, range),
        );
        return { ...page, matches };
      },
    );
    return result ?? { text: "", isScanned: false, matches: [] };
  }
}
