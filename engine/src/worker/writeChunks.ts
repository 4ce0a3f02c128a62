import type { FileHandle } from "@sheaf/common/bridge/protocol";
import type { FileExtension } from "@sheaf/common/mimeTypes";
import { CHUNK_BYTES } from "../messaging/workerProtocol";
import { getPage } from "./pageChannel";
import type { TaskContext } from "./TaskContext";

// The worker fills one buffer while the page encodes and the app writes the others.
const MAX_PENDING_APPEND_COUNT = 3;

function* packChunks(chunks: Iterable<Uint8Array>): Generator<ArrayBuffer> {
  let packed = new Uint8Array(CHUNK_BYTES);
  let packedCount = 0;
  for (const chunk of chunks) {
    for (let position = 0; position < chunk.length;) {
      const slice = chunk.subarray(
        position,
        position + CHUNK_BYTES - packedCount,
      );
      packed.set(slice, packedCount);
      packedCount += slice.length;
      position += slice.length;
      if (packedCount < CHUNK_BYTES) continue;
      yield packed.buffer;
      packed = new Uint8Array(CHUNK_BYTES);
      packedCount = 0;
    }
  }
  if (packedCount > 0) yield packed.buffer.slice(0, packedCount);
}

/** Streams `chunks` of any size to a new file, without holding the whole file in memory. */
export async function writeChunks(
  chunks: Iterable<Uint8Array>,
  extension: FileExtension,
  context: TaskContext,
): Promise<FileHandle> {
  const { id: fileId } = await context.createFile(extension);
  const pendingAppends: Promise<void>[] = [];
  let sizeBytes = 0;
  for (const buffer of packChunks(chunks)) {
    sizeBytes += buffer.byteLength;
    pendingAppends.push(
      getPage().call("appendChunk", { fileId, buffer }, context.taskId),
    );
    if (pendingAppends.length >= MAX_PENDING_APPEND_COUNT)
      await pendingAppends.shift();
  }
  await Promise.all(pendingAppends);
  return { id: fileId, sizeBytes };
}
