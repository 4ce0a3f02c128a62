import type { InputInfo } from "@sheaf/common/model/files";
import type {
  SearchBatch,
  SearchParams,
} from "@sheaf/common/queries/textQueries";
import { createTextFinder, type TextFinder } from "@sheaf/common/text/findText";
import { getOpenDocument } from "../pdf/PdfDocument";
import { SearchIndex } from "../pdf/text/SearchIndex";
import { cachePerFile } from "../worker/fileCache";
import type { TaskContext } from "../worker/TaskContext";

// Pages render between slices, so the screen stays responsive during a search.
const TIME_SLICE_MS = 120;

const getSearchIndex = cachePerFile(
  async (file, context) =>
    new SearchIndex(await getOpenDocument(file, context)),
);

export function searchTimeSlice(
  searchIndex: SearchIndex,
  findRanges: TextFinder,
  params: Omit<SearchParams, "searchTerm">,
): SearchBatch {
  const deadline = performance.now() + TIME_SLICE_MS;
  const batch: SearchBatch = {
    matches: [],
    scannedPageIndexes: [],
    hasText: false,
    nextPageIndex: params.startPageIndex,
  };
  const { endPageIndex = searchIndex.document.pageCount } = params;
  while (batch.nextPageIndex < endPageIndex && performance.now() < deadline) {
    const pageIndex = batch.nextPageIndex++;
    const result = searchIndex.searchPage(pageIndex, findRanges);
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
): Promise<SearchBatch> {
  return searchTimeSlice(
    await getSearchIndex(file, context),
    createTextFinder(params.searchTerm),
    params,
  );
}
