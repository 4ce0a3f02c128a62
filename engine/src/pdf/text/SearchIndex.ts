import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { TextFinder } from "@sheaf/common/text/findText";
import { toSearchMatch } from "@sheaf/common/text/toSearchMatch";
import type { PdfDocument } from "../PdfDocument";
import { buildPageText } from "./buildPageText";
import { isScannedPage } from "./isScannedPage";
import { readPageGlyphs } from "./readPageText";
import { readRawText, withTextPage, WRAP_HYPHEN } from "./TextPage";

/** Keeps each page's text, so that a later search loads only the pages that match. */
export class SearchIndex {
  private readonly pages = new Map<
    number,
    { text: string; isScanned: boolean }
  >();

  searchPage(
    document: PdfDocument,
    pageIndex: number,
    findRanges: TextFinder,
  ): { matches: SearchMatch[]; isScanned: boolean } {
    const cached = this.pages.get(pageIndex);
    if (cached && findRanges(cached.text).length === 0)
      return { matches: [], isScanned: cached.isScanned };

    return withTextPage(document, pageIndex, (textPage) => {
      const isScanned = isScannedPage(textPage);
      const text = readRawText(textPage)
        .replaceAll("\r\n", "\n")
        .replaceAll(WRAP_HYPHEN, "-\n");
      this.pages.set(pageIndex, { text, isScanned });
      if (findRanges(text).length === 0) return { matches: [], isScanned };

      const { pageText } = buildPageText(readPageGlyphs(textPage));
      const matches = findRanges(pageText.text).map((range) =>
        toSearchMatch(pageIndex, pageText, range),
      );
      return { matches, isScanned };
    });
  }
}
