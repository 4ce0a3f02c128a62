import type {
  FileHandle,
  FileSegment,
  HostMethods,
} from "@sheaf/common/bridge/protocol";
import type { ParamsOf, ResultOf } from "@sheaf/common/bridge/RpcPeer";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import { getTotalBytes } from "@sheaf/common/model/files";
import type { ProgressStep } from "@sheaf/common/model/job";
import { CHUNK_BYTES, type FunctionCall } from "../messaging/workerProtocol";
import type { AssetLoader } from "./AssetLoader";
import type { WorkerFactory } from "./EngineWorker";
import { encodeBase64 } from "./base64";
import { readHostFile, type Host } from "./hostTransfer";
import { WorkerPool } from "./WorkerPool";

interface PageEnvironment {
  host: Host;
  assets: AssetLoader;
  createWorker: WorkerFactory;
}

/** The page's side of one running Job or query: its file access and its pools. */
export class PageTask {
  /** Inputs that another worker had already read, by file id. */
  readonly preloadedFiles = new Map<string, ArrayBuffer | null>();
  private readonly abortController = new AbortController();
  private readonly pools = new Map<string, WorkerPool>();
  private lastEncoding: Promise<unknown> = Promise.resolve();
  private readByteCount = 0;

  constructor(
    readonly id: string,
    private readonly inputs: readonly FileHandle[],
    private readonly environment: PageEnvironment,
  ) {}

  get assets(): AssetLoader {
    return this.environment.assets;
  }

  /** Aborts when the task ends, whether it succeeded, failed or was cancelled. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  callHost<Name extends keyof HostMethods>(
    method: Name,
    params: ParamsOf<HostMethods[Name]>,
  ): Promise<ResultOf<HostMethods[Name]>> {
    return this.environment.host.call(method, params, this.id);
  }

  reportProgress(
    step: ProgressStep,
    completedCount: number,
    totalCount: number,
  ): void {
    void this.callHost("reportProgress", { step, completedCount, totalCount });
  }

  async readFile(file: FileHandle): Promise<ArrayBuffer> {
    const countBytes = (byteCount: number): void => {
      this.readByteCount += byteCount;
      this.reportProgress(
        "reading",
        this.readByteCount,
        getTotalBytes(this.inputs),
      );
    };
    const preloaded = this.preloadedFiles.get(file.id);
    if (preloaded?.byteLength !== file.sizeBytes) {
      return readHostFile(this.environment.host, file, this.id, countBytes);
    }
    this.preloadedFiles.delete(file.id);
    countBytes(file.sizeBytes);
    return preloaded;
  }

  async writeFile(
    content: Blob,
    extension: FileExtension,
  ): Promise<FileHandle> {
    const { fileId } = await this.callHost("createFile", {
      extension,
      base64: "",
    });
    for (let position = 0; position < content.size; position += CHUNK_BYTES) {
      await this.appendChunk(
        fileId,
        content.slice(position, position + CHUNK_BYTES),
      );
    }
    return { id: fileId, sizeBytes: content.size };
  }

  /** Concurrent calls are encoded in parallel and written in call order. */
  async appendChunk(
    fileId: string,
    content: Blob | ArrayBuffer,
  ): Promise<void> {
    const encoding = Promise.all([
      encodeBase64(content),
      this.lastEncoding,
    ]).then(([base64]) => base64);
    this.lastEncoding = encoding;
    // An await would keep the text alive until the app has written it.
    return this.callHost("appendChunk", { fileId, base64: await encoding });
  }

  /** Keeps its position among concurrent calls of `appendChunk`. */
  async appendSegments(fileId: string, segments: FileSegment[]): Promise<void> {
    await this.lastEncoding;
    await this.callHost("appendSegments", { fileId, segments });
  }

  callPoolWorker(workerName: string, call: FunctionCall): Promise<unknown> {
    const pool =
      this.pools.get(workerName) ??
      new WorkerPool(() => this.environment.createWorker(workerName));
    this.pools.set(workerName, pool);
    return pool.runFunction(call, this.id);
  }

  dispose(): void {
    this.abortController.abort();
    for (const pool of this.pools.values()) pool.terminate();
  }
}
