import type {
  FileHandle,
  FileSegment,
  HostMethods,
} from "@sheaf/common/bridge/protocol";

/** The bytes in one bridge message. A multiple of 3, so base64 has no padding. */
export const CHUNK_BYTES = 1.5 * 1024 * 1024;

/** What one bridge message appends: bytes, or segments that the app copies from files. */
export type FilePart = ArrayBuffer | FileSegment[];

export interface FunctionCall {
  functionName: string;
  params: unknown;
}

/** What the page calls on a worker. */
export interface WorkerMethods {
  /** Resolves once the worker has evaluated its script and finished preloading. */
  waitUntilReady(params: null): void;
  runFunction(params: FunctionCall): unknown;
  /** Returns a cached file's bytes, so that they do not cross the bridge twice. */
  exportFileBytes(params: {
    fileId: string;
    shouldDetach: boolean;
  }): ArrayBuffer | null;
  closeFile(params: { fileId: string }): void;
}

/** What a worker calls on the page. */
export interface PageMethods {
  loadAsset(params: { assetName: string }): ArrayBuffer;
  loadWasmModule(params: { assetName: string }): WebAssembly.Module;
  readFile(params: { file: FileHandle }): ArrayBuffer;
  readBlob(params: { blob: Blob }): ArrayBuffer;
  appendPart(params: { fileId: string; part: FilePart }): void;
  callHost(params: { method: keyof HostMethods; params: unknown }): unknown;
  callPageModule(params: FunctionCall & { bundleName: string }): unknown;
  callPoolWorker(params: FunctionCall & { bundleName: string }): unknown;
}
