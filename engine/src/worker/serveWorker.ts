import { ToolError } from "@sheaf/common/errors/ToolError";
import type { WorkerFunctions } from "./bindings";
import { evictExcessFiles, evictFile, findCachedFileBytes } from "./fileCache";
import { connectToPage } from "./pageChannel";
import { TaskContext } from "./TaskContext";

/** Starts a worker. `preload` loads what its first call will need. */
export function serveWorker(
  functions: WorkerFunctions,
  preload?: () => Promise<unknown>,
): void {
  const closedFileIds: string[] = [];
  let runningCount = 0;

  // A running function may hold WASM pointers into any cached file.
  function evictFilesIfIdle(): void {
    if (runningCount > 0) return;
    closedFileIds.splice(0).forEach(evictFile);
    evictExcessFiles();
  }

  connectToPage({
    async waitUntilReady() {
      await preloading;
    },
    async runFunction({ functionName, params }, taskId) {
      const runFunction = functions[functionName];
      if (!runFunction)
        throw new Error(`worker serves no function "${functionName}"`);
      runningCount++;
      try {
        return await runFunction(params as never, new TaskContext(taskId));
      } catch (error) {
        // A trap leaves the WASM heap inconsistent; this code makes the page replace the worker.
        throw error instanceof WebAssembly.RuntimeError
          ? new ToolError("ENGINE_CRASHED", String(error))
          : error;
      } finally {
        runningCount--;
        evictFilesIfIdle();
      }
    },
    async exportFileBytes({ fileId, shouldDetach }) {
      const bytes = await findCachedFileBytes(fileId);
      if (!bytes) return null;
      return shouldDetach ? bytes.buffer : bytes.slice().buffer;
    },
    closeFile({ fileId }) {
      closedFileIds.push(fileId);
      evictFilesIfIdle();
    },
  });

  // The first call repeats a failed load and reports its error.
  const preloading = preload?.().catch(() => undefined);
}
