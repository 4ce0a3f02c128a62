import type { FileHandle, HostMethods } from "@sheaf/common/bridge/protocol";
import type { ParamsOf, ResultOf } from "@sheaf/common/bridge/RpcPeer";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import { CHUNK_BYTES } from "../messaging/workerProtocol";
import { getPage } from "./pageChannel";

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

  /** Reads a file, or its first `maxBytes` bytes, without caching it. */
  async readFile(
    { id, sizeBytes }: FileHandle,
    maxBytes: number = sizeBytes,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const file = { id, sizeBytes: Math.min(sizeBytes, maxBytes) };
    return new Uint8Array(
      await getPage().call("readFile", { file }, this.taskId),
    );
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
    file: FileHandle,
    bytes: Uint8Array,
    onProgress?: (writtenCount: number) => void,
  ): Promise<FileHandle> {
    const appendChunk = async (position: number): Promise<void> => {
      if (position >= bytes.length) return;
      const { buffer } = bytes.slice(position, position + CHUNK_BYTES);
      await getPage().call(
        "appendChunk",
        { fileId: file.id, buffer },
        this.taskId,
      );
    };
    // Two chunks at a time, so that the page encodes one while the app writes the other.
    for (
      let position = 0;
      position < bytes.length;
      position += 2 * CHUNK_BYTES
    ) {
      onProgress?.(position);
      await Promise.all([
        appendChunk(position),
        appendChunk(position + CHUNK_BYTES),
      ]);
    }
    return { id: file.id, sizeBytes: file.sizeBytes + bytes.length };
  }

  async writeFile(
    bytes: Uint8Array,
    extension: FileExtension,
  ): Promise<FileHandle> {
    return this.appendFile(await this.createFile(extension), bytes);
  }
}
