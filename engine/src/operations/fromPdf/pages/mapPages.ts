import type { InputInfo } from "@sheaf/common/model/files";
import { parsePageSelection } from "@sheaf/common/pages/pageRanges";
import { mapConcurrently } from "../../../concurrency/mapConcurrently";
import {
  getConcurrentPageCount,
  getPoolSize,
  MAX_POOLED_FILE_BYTES,
} from "../../../messaging/poolSize";
import type { OperationContext } from "../../../worker/OperationContext";
import { createPoolClient } from "../../../worker/remoteClients";
import type {
  PageTaskName,
  PageTaskOptions,
  PageTaskResult,
} from "./pageTasks";
import * as pageTasks from "./pageTasks";

/** Fewer pages are done before a pool has started. */
const MIN_POOLED_PAGE_COUNTS: Record<PageTaskName, number> = {
  readLayout: 50,
  readSlide: 12,
  writePageImage: 6,
};
/** A worker starts on a page while the one before is encoded and written. */
const EXTRA_PENDING_PAGE_COUNT = 2;

const callPool = createPoolClient<typeof pageTasks>("pageConverter");

/** Runs a task on each selected page, in parallel if there are enough, and reports progress. */
export async function mapPages<Name extends PageTaskName>(
  taskName: Name,
  options: PageTaskOptions<Name>,
  input: InputInfo,
  pageRanges: string,
  context: OperationContext,
): Promise<PageTaskResult<Name>[]> {
  const { password, pageCount, sizeBytes } = input;
  const pageIndexes = parsePageSelection(pageRanges, pageCount ?? 0);
  const isPooled =
    pageIndexes.length >= MIN_POOLED_PAGE_COUNTS[taskName] &&
    sizeBytes <= MAX_POOLED_FILE_BYTES;
  const { buffer } = await context.readFile(input);
  // The pool starts one worker for each of these concurrent calls.
  if (isPooled)
    await Promise.all(
      Array.from({ length: getPoolSize() }, () =>
        callPool(
          "openDocument",
          { buffer: buffer.slice(0), password },
          context,
        ),
      ),
    );
  else await pageTasks.openDocument({ buffer, password });

  let completedCount = 0;
  context.reportProgress(completedCount, pageIndexes.length);
  const maxPendingCount =
    getConcurrentPageCount(sizeBytes) +
    (isPooled ? EXTRA_PENDING_PAGE_COUNT : 0);
  return mapConcurrently(pageIndexes, maxPendingCount, async (pageIndex) => {
    const request = { taskName, pageIndex, options };
    const result = await (isPooled
      ? callPool("runPageTask", request, context)
      : pageTasks.runPageTask(request, context));
    context.reportProgress(++completedCount, pageIndexes.length);
    return result as PageTaskResult<Name>;
  });
}
