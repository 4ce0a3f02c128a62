import type { InputInfo } from "@sheaf/common/model/files";
import type {
  SearchBatch,
  SearchParams,
  TextMatch,
} from "@sheaf/common/queries/textQueries";
import { createTextFinder, type TextFinder } from "@sheaf/common/text/findText";
import { toTextMatch } from "@sheaf/common/text/toSearchMatch";
import { getOpenDocument, type PdfDocument } from "../pdf/PdfDocument";
import { SearchIndex, type IndexedPage } from "../pdf/text/SearchIndex";
import { cachePerFile } from "../worker/fileCache";
import type { TaskContext } from "../worker/TaskContext";

// Pages render between slices, so the screen stays responsive during a search.
const TIME_SLICE_MS = 60;

export const getSearchIndex = cachePerFile(
  async (file, context) =>
    new SearchIndex(await getOpenDocument(file, context)),
);

interface PageSearcher<Match> {
  document: PdfDocument;
  searchPage(
    pageIndex: number,
    findRanges: TextFinder,
  ): IndexedPage & { matches: Match[] };
}

export function searchTimeSlice<Match>(
  searcher: PageSearcher<Match>,
  findRanges: TextFinder,
  params: Omit<SearchParams, "searchTerm">,
): SearchBatch<Match> {
  const deadline = performance.now() + TIME_SLICE_MS;
  const batch: SearchBatch<Match> = {
    matches: [],
    scannedPageIndexes: [],
    hasText: false,
    nextPageIndex: params.startPageIndex,
  };
  const { endPageIndex = searcher.document.pageCount } = params;
  while (batch.nextPageIndex < endPageIndex && performance.now() < deadline) {
    const pageIndex = batch.nextPageIndex++;
    const result = searcher.searchPage(pageIndex, findRanges);
    batch.matches.push(...result.matches);
    batch.hasText ||= result.text.trim() !== "";
    if (result.isScanned) batch.scannedPageIndexes.push(pageIndex);
  }
  return batch;
}

export async function searchText(
  file: InputInfo,
  params: SearchParams,
  context: TaskContext,
): Promise<SearchBatch<TextMatch>> {
  const searchIndex = await getSearchIndex(file, context);
  // Rectangles would need every matching page parsed again, and only the visible ones use them.
  const searcher: PageSearcher<TextMatch> = {
    document: searchIndex.document,
    searchPage(pageIndex, findRanges) {
      const page = searchIndex.getPage(pageIndex);
      const matches = findRanges(page.text).map((range) =>
        toTextMatch(pageIndex, page.text, range),
      );
      return { ...page, matches };
    },
  };
  return searchTimeSlice(searcher, createTextFinder(params.searchTerm), params);
}
