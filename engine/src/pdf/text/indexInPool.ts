import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { mapConcurrently } from "../../concurrency/mapConcurrently";
import { getPoolSize, MAX_POOLED_FILE_BYTES } from "../../messaging/poolSize";
import { createPoolClient } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";
import type { SearchIndex } from "./SearchIndex";
import type * as textIndexer from "./textIndexer";

/** With fewer pages left, a search ends before a worker has started. */
const MIN_PAGE_COUNT = 30;
const CHUNK_PAGE_COUNT = 4;
/** Further chunks keep a worker busy while this one runs a search slice. */
const CHUNKS_PER_WORKER = 4;

const callIndexer = createPoolClient<typeof textIndexer>("textIndexer");

/** Adds those of `pageIndexes` that `searchIndex` lacks, in their order, unless they are too few or the file is too large for a pool. */
export async function indexInPool(
  { pages, document, options }: SearchIndex,
  pageIndexes: readonly number[],
  context: TaskContext,
): Promise<void> {
  const { bytes, password } = document.source;
  const missingCount = document.pageCount - pages.size;
  if (missingCount < MIN_PAGE_COUNT || bytes.length > MAX_POOLED_FILE_BYTES)
    return;

  // The pool starts one worker for each of these concurrent calls.
  await Promise.all(
    Array.from({ length: getPoolSize() }, () =>
      callIndexer(
        "openDocument",
        { buffer: bytes.slice().buffer, password, options },
        context,
      ),
    ),
  );
  await mapConcurrently(
    chunkItems(pageIndexes, CHUNK_PAGE_COUNT),
    CHUNKS_PER_WORKER * getPoolSize(),
    async (chunk) => {
      const missingIndexes = chunk.filter((pageIndex) => !pages.has(pageIndex));
      if (missingIndexes.length === 0) return;
      const entries = await callIndexer("indexPages", missingIndexes, context);
      for (const entry of entries) pages.set(...entry);
    },
  );
}
