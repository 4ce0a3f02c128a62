import {
  DOCUMENT_WORKER,
  type OperationRequest,
  type OperationResult,
} from "@sheaf/common/bridge/protocol";
import { LARGE_JOB_BYTES } from "@sheaf/common/limits";
import { getTotalBytes } from "@sheaf/common/model/files";
import {
  terminateWorker,
  watchWorkerFailure,
  type EngineWorker,
  type WorkerFactory,
} from "./EngineWorker";
import type { PageTask } from "./PageTask";
import type { QueryWorkers } from "./QueryWorkers";

/** Runs each Job in its own worker, so that Cancel is immediate and memory is returned. */
export class OperationRunner {
  private standby: {
    workerName: string;
    worker: Promise<EngineWorker>;
  } | null = null;

  constructor(
    private readonly createWorker: WorkerFactory,
    private readonly queryWorkers: QueryWorkers,
  ) {}

  /** Starts the worker that the next Job is expected to use. */
  prepareWorker(workerName: string): Promise<EngineWorker> {
    if (workerName === DOCUMENT_WORKER)
      return this.queryWorkers.getWorker(workerName);
    if (this.standby?.workerName !== workerName) {
      terminateWorker(this.standby?.worker);
      const worker = this.createWorker(workerName);
      this.standby = { workerName, worker };
      watchWorkerFailure(worker, () => {
        if (this.standby?.worker === worker) this.standby = null;
      });
    }
    return this.standby.worker;
  }

  async runOperation(
    workerName: string,
    request: OperationRequest,
    task: PageTask,
  ): Promise<OperationResult> {
    const call = { functionName: request.toolId, params: request };
    if (workerName === DOCUMENT_WORKER) {
      return (await this.queryWorkers.runFunction(
        workerName,
        call,
        task.id,
      )) as OperationResult;
    }

    const worker = this.prepareWorker(workerName);
    this.standby = null;
    task.signal.addEventListener("abort", () => terminateWorker(worker));

    const isLargeJob = getTotalBytes(request.inputs) > LARGE_JOB_BYTES;
    const runInWorker = async (): Promise<OperationResult> => {
      for (const { id } of request.inputs) {
        task.preloadedFiles.set(
          id,
          await this.queryWorkers.exportFileBytes(id, isLargeJob),
        );
      }
      if (isLargeJob) this.queryWorkers.removeAllWorkers();
      return (await (
        await worker
      ).call("runFunction", call, task.id)) as OperationResult;
    };
    return isLargeJob
      ? this.queryWorkers.runExclusively(runInWorker)
      : runInWorker();
  }
}
