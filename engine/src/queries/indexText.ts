import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { MEGABYTE } from "@sheaf/common/limits";
import type { InputInfo } from "@sheaf/common/model/files";
import { mapConcurrently } from "../concurrency/mapConcurrently";
import { getPoolSize } from "../messaging/poolSize";
import type * as textIndexer from "../pdf/text/textIndexer";
import { getFileBytes } from "../worker/fileCache";
import { createPoolClient } from "../worker/remoteClients";
import type { TaskContext } from "../worker/TaskContext";
import { getSearchIndex } from "./searchText";

/** With fewer pages left, the search ends before a worker has started. */
const MIN_PAGE_COUNT = 60;
/** Each worker holds a copy of the file. */
const MAX_FILE_BYTES = 32 * MEGABYTE;
const CHUNK_PAGE_COUNT = 8;
/** A second chunk keeps a worker busy while this one runs a search slice. */
const CHUNKS_PER_WORKER = 2;

const callIndexer = createPoolClient<typeof textIndexer>("textIndexer");

/** Indexes pages in the pool, backwards from `startPageIndex`, until it meets the search that runs forwards from there. */
export async function indexText(
  file: InputInfo,
  { startPageIndex }: { startPageIndex: number },
  context: TaskContext,
): Promise<void> {
  const { pages, document } = await getSearchIndex(file, context);
  const { pageCount } = document;
  if (
    pageCount - pages.size < MIN_PAGE_COUNT ||
    file.sizeBytes > MAX_FILE_BYTES
  )
    return;

  const bytes = await getFileBytes(file, context);
  // The pool starts one worker for each of these concurrent calls.
  await Promise.all(
    Array.from({ length: getPoolSize() }, () => bytes.slice().buffer).map(
      (buffer) =>
        callIndexer(
          "openDocument",
          { buffer, password: file.password },
          context,
        ),
    ),
  );

  const pageIndexes = Array.from(
    { length: pageCount },
    (_, offset) => (startPageIndex + offset) % pageCount,
  ).reverse();
  const chunks = chunkItems(pageIndexes, CHUNK_PAGE_COUNT);
  await mapConcurrently(
    chunks,
    CHUNKS_PER_WORKER * getPoolSize(),
    async (chunk) => {
      const missingIndexes = chunk.filter((pageIndex) => !pages.has(pageIndex));
      if (missingIndexes.length === 0) return;
      for (const entry of await callIndexer(
        "indexPages",
        missingIndexes,
        context,
      ))
        pages.set(...entry);
    },
  );
}
