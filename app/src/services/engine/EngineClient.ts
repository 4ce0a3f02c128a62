import type {
  ArchiveRequest,
  EngineMethods,
  FileHandle,
  OperationRequest,
  OperationResult,
} from "@sheaf/common/bridge/protocol";
import type { ParamsOf, ResultOf } from "@sheaf/common/bridge/RpcPeer";
import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile, InputInfo } from "@sheaf/common/model/files";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import { getTemporaryUri } from "../files/directories";
import { createHostHandlers } from "./createHostHandlers";
import { EngineConnection } from "./EngineConnection";
import type { EngineServices } from "./EngineServices";
import { EngineTask, type TaskControls, type TaskOptions } from "./EngineTask";

interface OperationCall extends OperationRequest {
  workerName: string;
  inputs: InputFile[];
  attachments: InputFile[];
}

interface QueryControls extends TaskControls {
  /** Other files that the query reads. */
  attachments?: readonly InputFile[];
}

function omitLocation({ uri, addedAt, ...info }: InputFile): InputInfo {
  return info;
}

/** The app's interface to the engine. */
export class EngineClient {
  readonly connection: EngineConnection;
  private readonly tasks = new Map<string, EngineTask>();

  constructor(private readonly services: EngineServices) {
    this.connection = new EngineConnection(
      createHostHandlers(services, this.tasks),
    );
  }

  /** Starts a worker in the background, so that its first use is fast. */
  prepareWorker(workerName: string): void {
    this.sendNotification("prepareWorker", { workerName });
  }

  /** The engine opens `file` on demand, so a query is repeated once after a crash. */
  async runQuery<Params, Result>(
    query: QueryDefinition<Params, Result>,
    file: InputFile,
    params: Params,
    { attachments = [], ...controls }: QueryControls = {},
  ): Promise<Result> {
    const request = {
      queryName: query.queryName,
      workerName: query.workerName,
      file: omitLocation(file),
      attachments: attachments.map(omitLocation),
      params,
    };
    const options = {
      ...controls,
      readableFiles: [file, ...attachments],
      directoryUri: this.getPreviewDirectoryUri(file),
    };
    try {
      return (await this.runTask("runQuery", request, options)) as Result;
    } catch (error) {
      if (toToolError(error).code !== "ENGINE_CRASHED") throw error;
      return (await this.runTask("runQuery", request, options)) as Result;
    }
  }

  runOperation(
    call: OperationCall,
    directoryUri: string,
    controls: TaskControls,
  ): Promise<OperationResult> {
    const { inputs, attachments } = call;
    return this.runTask(
      "runOperation",
      {
        ...call,
        inputs: inputs.map(omitLocation),
        attachments: attachments.map(omitLocation),
      },
      { ...controls, directoryUri, readableFiles: [...inputs, ...attachments] },
    );
  }

  createArchive(
    request: ArchiveRequest,
    options: TaskOptions,
  ): Promise<FileHandle> {
    return this.runTask("createArchive", request, options);
  }

  /** Returns the URI of a file that a query on `file` wrote. */
  getPreviewUri(file: InputFile, fileId: string): string {
    return `${this.getPreviewDirectoryUri(file)}/${fileId}`;
  }

  /** Frees the engine's memory for `file`, ends its queries and deletes their files. */
  async closeFile(file: InputFile): Promise<void> {
    const directoryUri = this.getPreviewDirectoryUri(file);
    const queries = [...this.tasks.values()].filter(
      (task) => task.options.directoryUri === directoryUri,
    );
    await Promise.all(queries.map((task) => this.endTask(task)));
    this.sendNotification("closeFile", { fileId: file.id });
    await this.services.files.deleteEntry(directoryUri);
  }

  private getPreviewDirectoryUri(file: InputFile): string {
    return getTemporaryUri(this.services.files, "previews", file.id);
  }

  private async runTask<Name extends keyof EngineMethods>(
    method: Name,
    params: ParamsOf<EngineMethods[Name]>,
    options: TaskOptions,
  ): Promise<ResultOf<EngineMethods[Name]>> {
    const task = new EngineTask(this.services.files, options);
    this.tasks.set(task.id, task);
    try {
      const peer = await rejectOnAbort(
        this.connection.waitUntilReady(),
        options.signal,
      );
      return await rejectOnAbort(
        peer.call(method, params, task.id),
        options.signal,
      );
    } finally {
      if (options.signal?.aborted)
        this.sendNotification("cancelTask", null, task.id);
      await this.endTask(task);
    }
  }

  private endTask(task: EngineTask): Promise<void> {
    this.tasks.delete(task.id);
    return task.waitForWrites();
  }

  /** For calls that only manage the engine's resources: if one fails, the next task reports the cause. */
  private sendNotification<Name extends keyof EngineMethods>(
    method: Name,
    params: ParamsOf<EngineMethods[Name]>,
    taskId?: string,
  ): void {
    if (this.connection.store.getState().status === "failed") return;
    this.connection
      .waitUntilReady()
      .then((peer) => peer.call(method, params, taskId))
      .catch(() => undefined);
  }
}

function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new ToolError("CANCELLED", "signal was aborted"));
    if (signal?.aborted) rejectAsCancelled();
    signal?.addEventListener("abort", rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", rejectAsCancelled));
  });
}
