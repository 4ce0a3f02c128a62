import {
  RpcPeer,
  type RpcHandlers,
  type RpcMessage,
} from "@sheaf/common/bridge/RpcPeer";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { findTransferables } from "../messaging/transferables";
import type { PageMethods, WorkerMethods } from "../messaging/workerProtocol";

export type WorkerFactory = (workerName: string) => Promise<EngineWorker>;

/** A classic blob worker and the page's end of its RPC channel. */
export class EngineWorker extends RpcPeer<PageMethods, WorkerMethods> {
  /** Called after an uncaught error has terminated the worker. */
  onCrash?: () => void;
  private readonly worker: Worker;

  constructor(scriptUrl: string, handlers: RpcHandlers<PageMethods>) {
    const worker = new Worker(scriptUrl);
    super(handlers, (message) =>
      worker.postMessage(message, findTransferables(message)),
    );
    this.worker = worker;
    worker.onmessage = ({ data }: MessageEvent<RpcMessage>) =>
      this.receiveMessage(data);
    worker.onerror = ({ message }) => {
      this.terminate(
        new ToolError("ENGINE_CRASHED", `uncaught error in worker: ${message}`),
      );
      this.onCrash?.();
    };
  }

  terminate(
    reason: ToolError = new ToolError("CANCELLED", "worker terminated"),
  ): void {
    this.worker.terminate();
    this.close(reason);
  }
}

/** Terminates a worker once it has started. One that failed to start needs nothing. */
export function terminateWorker(
  worker: Promise<EngineWorker> | undefined,
  reason?: ToolError,
): void {
  worker?.then((started) => started.terminate(reason)).catch(() => undefined);
}

/** Calls `onFailure` if the worker fails to start or crashes, even while it is idle. */
export function watchWorkerFailure(
  worker: Promise<EngineWorker>,
  onFailure: () => void,
): void {
  worker.then((started) => (started.onCrash = onFailure), onFailure);
}
