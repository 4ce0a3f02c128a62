import { DOCUMENT_WORKER } from "@sheaf/common/bridge/protocol";
import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import type { FunctionCall } from "../messaging/workerProtocol";
import {
  terminateWorker,
  watchWorkerFailure,
  type EngineWorker,
  type WorkerFactory,
} from "./EngineWorker";

/** The long-lived workers that keep files open between queries, one per name. */
export class QueryWorkers {
  private readonly workers = new Map<string, Promise<EngineWorker>>();
  private readonly pendingCalls = new Set<Promise<unknown>>();
  private suspension: Promise<unknown> = Promise.resolve();

  constructor(private readonly createWorker: WorkerFactory) {}

  getWorker(workerName: string): Promise<EngineWorker> {
    let worker = this.workers.get(workerName);
    if (!worker) {
      worker = this.createWorker(workerName);
      this.workers.set(workerName, worker);
      watchWorkerFailure(worker, () => {
        if (this.workers.get(workerName) === worker)
          this.workers.delete(workerName);
      });
    }
    return worker;
  }

  async runFunction(
    workerName: string,
    call: FunctionCall,
    taskId: string,
  ): Promise<unknown> {
    await this.suspension;
    const result = this.getWorker(workerName).then((worker) =>
      worker.call("runFunction", call, taskId),
    );
    this.pendingCalls.add(result);
    try {
      return await result;
    } catch (thrown) {
      const error = toToolError(thrown);
      if (error.code === "ENGINE_CRASHED") this.removeWorker(workerName, error);
      throw error;
    } finally {
      this.pendingCalls.delete(result);
    }
  }

  /** Runs `action` after the pending calls end, and delays new calls until it ends. */
  runExclusively<Result>(action: () => Promise<Result>): Promise<Result> {
    const result = this.suspension
      .then(() => Promise.allSettled(this.pendingCalls))
      .then(action);
    this.suspension = Promise.allSettled([result]);
    return result;
  }

  async exportFileBytes(
    fileId: string,
    shouldDetach: boolean,
  ): Promise<ArrayBuffer | null> {
    const worker = await this.workers.get(DOCUMENT_WORKER);
    return worker?.call("exportFileBytes", { fileId, shouldDetach }) ?? null;
  }

  async closeFile(fileId: string): Promise<void> {
    for (const worker of this.workers.values()) {
      await (await worker).call("closeFile", { fileId });
    }
  }

  /** A WASM heap never shrinks, so only termination returns its memory. */
  removeAllWorkers(): void {
    for (const workerName of this.workers.keys()) this.removeWorker(workerName);
  }

  private removeWorker(workerName: string, reason?: ToolError): void {
    terminateWorker(this.workers.get(workerName), reason);
    this.workers.delete(workerName);
  }
}
