import type { InputInfo } from "@sheaf/common/model/files";
import type { SearchBatch } from "@sheaf/common/queries/textQueries";
import { createTextFinder } from "@sheaf/common/text/findText";
import { getOpenDocument } from "../pdf/PdfDocument";
import { SearchIndex } from "../pdf/text/SearchIndex";
import { cachePerFile } from "../worker/fileCache";
import type { TaskContext } from "../worker/TaskContext";

// Pages render between slices, so the screen stays responsive during a search.
const TIME_SLICE_MS = 120;

const getSearchIndex = cachePerFile(async () => new SearchIndex());

export async function searchText(
  file: InputInfo,
  params: { searchTerm: string; startPageIndex: number },
  context: TaskContext,
): Promise<SearchBatch> {
  const searchIndex = await getSearchIndex(file, context);
  const document = await getOpenDocument(file, context);
  const findRanges = createTextFinder(params.searchTerm);
  const deadline = performance.now() + TIME_SLICE_MS;
  const batch: SearchBatch = {
    matches: [],
    scannedPageIndexes: [],
    nextPageIndex: params.startPageIndex,
  };
  const { pageCount } = document;
  while (batch.nextPageIndex < pageCount && performance.now() < deadline) {
    const pageIndex = batch.nextPageIndex++;
    const result = searchIndex.searchPage(document, pageIndex, findRanges);
    batch.matches.push(...result.matches);
    if (result.isScanned) batch.scannedPageIndexes.push(pageIndex);
  }
  return batch;
}
