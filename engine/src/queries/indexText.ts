import type { InputInfo } from "@sheaf/common/model/files";
import { indexInPool } from "../pdf/text/indexInPool";
import type { TaskContext } from "../worker/TaskContext";
import { getSearchIndex } from "./searchText";

/** Indexes pages backwards from `startPageIndex`, until it meets the search that runs forwards from there. */
export async function indexText(
  file: InputInfo,
  { startPageIndex }: { startPageIndex: number },
  context: TaskContext,
): Promise<void> {
  const searchIndex = await getSearchIndex(file, context);
  const { pageCount } = searchIndex.document;
  const pageIndexes = Array.from(
    { length: pageCount },
    (_, offset) => (startPageIndex + offset) % pageCount,
  );
  await indexInPool(searchIndex, pageIndexes.reverse(), context);
}
