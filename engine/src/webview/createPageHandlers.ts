import type { RpcHandlers } from "@sheaf/common/bridge/RpcPeer";
import type { PageMethods } from "../messaging/workerProtocol";
import type { AssetLoader } from "./AssetLoader";
import type { PageTask } from "./PageTask";

/** Answers the calls that workers make on the page. */
export function createPageHandlers(
  assets: AssetLoader,
  getTask: (taskId: string) => PageTask,
): RpcHandlers<PageMethods> {
  return {
    loadAsset: ({ assetName }) => assets.loadBytes(assetName),
    loadWasmModule: ({ assetName }) => assets.loadWasmModule(assetName),
    readFile: ({ file }, taskId) => getTask(taskId).readFile(file),
    readBlob: ({ blob }) => blob.arrayBuffer(),
    appendPart: ({ fileId, part }, taskId) =>
      Array.isArray(part)
        ? getTask(taskId).appendSegments(fileId, part)
        : getTask(taskId).appendChunk(fileId, part),
    callHost: ({ method, params }, taskId) =>
      getTask(taskId).callHost(method, params as never),
    callPoolWorker: ({ bundleName, ...call }, taskId) =>
      getTask(taskId).callPoolWorker(bundleName, call),
    async callPageModule({ bundleName, functionName, params }, taskId) {
      const runFunction = (await assets.loadPageModule(bundleName))[
        functionName
      ];
      if (!runFunction)
        throw new Error(
          `page module "${bundleName}" exports no function "${functionName}"`,
        );
      return runFunction(params, getTask(taskId));
    },
  };
}
