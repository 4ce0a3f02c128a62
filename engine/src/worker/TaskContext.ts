import type { FileHandle, HostMethods } from "@sheaf/common/bridge/protocol";
import type { ParamsOf, ResultOf } from "@sheaf/common/bridge/RpcPeer";
import { getTotalLength } from "@sheaf/common/collections/getTotalLength";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import { generateFileParts, registerFileBuffer } from "./fileParts";
import { getPage } from "./pageChannel";

// The worker produces one part while the page encodes and the app writes the others.
const MAX_PENDING_APPEND_COUNT = 4;

/** File access for the query or Job that a worker is running. */
export class TaskContext {
  constructor(readonly taskId: string) {}

  async callHost<Name extends keyof HostMethods>(
    method: Name,
    params: ParamsOf<HostMethods[Name]>,
  ): Promise<ResultOf<HostMethods[Name]>> {
    return (await getPage().call(
      "callHost",
      { method, params },
      this.taskId,
    )) as ResultOf<HostMethods[Name]>;
  }

  /** Reads a file, or its first `maxBytes` bytes, without caching it. The result is read-only. */
  async readFile(
    { id, sizeBytes }: FileHandle,
    maxBytes: number = sizeBytes,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const file = { id, sizeBytes: Math.min(sizeBytes, maxBytes) };
    const buffer = await getPage().call("readFile", { file }, this.taskId);
    registerFileBuffer(buffer, id);
    return new Uint8Array(buffer);
  }

  async createFile(extension: FileExtension): Promise<FileHandle> {
    const { fileId } = await this.callHost("createFile", {
      extension,
      base64: "",
    });
    return { id: fileId, sizeBytes: 0 };
  }

  /** Appends to a file that this task created or copied, and returns its new handle. */
  async appendFile(
    { id: fileId, sizeBytes }: FileHandle,
    chunks: Iterable<Uint8Array>,
    onProgress?: (writtenCount: number) => void,
  ): Promise<FileHandle> {
    const pendingAppends: Promise<void>[] = [];
    let writtenCount = 0;
    for (const part of generateFileParts(chunks)) {
      onProgress?.(writtenCount);
      writtenCount += Array.isArray(part)
        ? getTotalLength(part)
        : part.byteLength;
      pendingAppends.push(
        getPage().call("appendPart", { fileId, part }, this.taskId),
      );
      if (pendingAppends.length >= MAX_PENDING_APPEND_COUNT)
        await pendingAppends.shift();
    }
    await Promise.all(pendingAppends);
    return { id: fileId, sizeBytes: sizeBytes + writtenCount };
  }

  async writeFile(
    bytes: Uint8Array,
    extension: FileExtension,
  ): Promise<FileHandle> {
    return this.appendFile(await this.createFile(extension), [bytes]);
  }
}
