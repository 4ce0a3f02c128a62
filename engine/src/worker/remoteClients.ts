import type { ParamsOf, ResultOf } from "@sheaf/common/bridge/RpcPeer";
import type * as rasterModule from "../webview/modules/raster";
import { getPage } from "./pageChannel";
import type { TaskContext } from "./TaskContext";

type RemoteClient<Functions> = <Name extends keyof Functions & string>(
  functionName: Name,
  params: ParamsOf<Functions[Name]>,
  context: TaskContext,
) => Promise<ResultOf<Functions[Name]>>;

function createClient<Functions>(
  method: "callPageModule" | "callPoolWorker",
  bundleName: string,
): RemoteClient<Functions> {
  return (functionName, params, { taskId }) =>
    getPage().call(
      method,
      { bundleName, functionName, params },
      taskId,
    ) as Promise<never>;
}

/** Calls the exports of webview/modules/`moduleName` on the page's thread, which has the DOM, canvas and Blobs. */
export function createPageModuleClient<Module>(
  moduleName: string,
): RemoteClient<Module> {
  return createClient("callPageModule", moduleName);
}

/** Calls the functions that workers/`workerName` serves, in up to getPoolSize() workers at once. */
export function createPoolClient<Functions>(
  workerName: string,
): RemoteClient<Functions> {
  return createClient("callPoolWorker", workerName);
}

export const callRasterModule =
  createPageModuleClient<typeof rasterModule>("raster");
