import {
  encodePageFrame,
  joinMessage,
  PAGE_RECEIVER_NAME,
} from "@sheaf/common/bridge/framing";
import type {
  EngineMethods,
  FileHandle,
  HostMethods,
} from "@sheaf/common/bridge/protocol";
import { RpcPeer } from "@sheaf/common/bridge/RpcPeer";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { AssetLoader } from "./AssetLoader";
import { createArchive } from "./createArchive";
import { createPageHandlers } from "./createPageHandlers";
import { EngineWorker } from "./EngineWorker";
import type { Host } from "./hostTransfer";
import { OperationRunner } from "./OperationRunner";
import { PageTask } from "./PageTask";
import { QueryWorkers } from "./QueryWorkers";

declare const ReactNativeWebView: { postMessage(frame: string): void };

const tasks = new Map<string, PageTask>();
const queryWorkers = new QueryWorkers(createWorker);
const operationRunner = new OperationRunner(createWorker, queryWorkers);

const host: Host = new RpcPeer<EngineMethods, HostMethods>(
  {
    async prepareWorker({ workerName }) {
      const worker = await operationRunner.prepareWorker(workerName);
      await worker.call("waitUntilReady", null);
    },
    runOperation: ({ workerName, ...request }, taskId) =>
      runTask(taskId, request.inputs, (task) =>
        operationRunner.runOperation(workerName, request, task),
      ),
    runQuery: ({ workerName, ...request }, taskId) =>
      runTask(taskId, [request.file], () =>
        queryWorkers.runFunction(
          workerName,
          { functionName: request.queryName, params: request },
          taskId,
        ),
      ),
    createArchive: (request, taskId) =>
      runTask(
        taskId,
        request.entries.map(({ file }) => file),
        (task) => createArchive(request, task),
      ),
    cancelTask: (_params, taskId) => tasks.get(taskId)?.dispose(),
    closeFile: ({ fileId }) => queryWorkers.closeFile(fileId),
  },
  (message) => ReactNativeWebView.postMessage(encodePageFrame(message)),
);
const assets = new AssetLoader(host);

async function createWorker(workerName: string): Promise<EngineWorker> {
  return new EngineWorker(
    await assets.loadWorkerUrl(workerName),
    createPageHandlers(assets, getTask),
  );
}

function getTask(taskId: string): PageTask {
  const task = tasks.get(taskId);
  if (!task || task.signal.aborted)
    throw new ToolError("CANCELLED", `task ${taskId} has ended`);
  return task;
}

async function runTask<Result>(
  taskId: string,
  inputs: readonly FileHandle[],
  action: (task: PageTask) => Promise<Result>,
): Promise<Result> {
  const task = new PageTask(taskId, inputs, { host, assets, createWorker });
  tasks.set(taskId, task);
  try {
    return await action(task);
  } finally {
    task.dispose();
    tasks.delete(taskId);
  }
}

Reflect.set(window, PAGE_RECEIVER_NAME, (header: string, base64: string) =>
  host.receiveMessage(joinMessage(header, base64)),
);
void host.call("reportReady", { userAgent: navigator.userAgent });
