import type { FileRange } from "@sheaf/common/bridge/protocol";
import { concatBytes } from "../bytes/concatBytes";
import { CHUNK_BYTES, type FilePart } from "../messaging/workerProtocol";

/** Small enough that writing overlaps with producing a file of a few megabytes. */
export const BUFFER_PART_BYTES = CHUNK_BYTES / 2;
/** A shorter range crosses the bridge in less time than its extra messages take. */
export const MIN_RANGE_BYTES = 48 * 1024;
/** The app holds one range in memory, and copies it on its JavaScript thread. */
export const MAX_RANGE_BYTES = 2 * CHUNK_BYTES;

const fileIdsByBuffer = new WeakMap<ArrayBufferLike, string>();
const viewsByConcatenation = new WeakMap<Uint8Array, readonly Uint8Array[]>();

/** Records that `buffer` has the first bytes of a file. It must not be modified afterwards. */
export function registerFileBuffer(buffer: ArrayBuffer, fileId: string): void {
  fileIdsByBuffer.set(buffer, fileId);
}

/** Like `concatBytes`, but the read-only result is still written as ranges of the files that `views` are in. */
export function concatFileViews(
  views: readonly Uint8Array[],
): Uint8Array<ArrayBuffer> {
  const bytes = concatBytes(views);
  viewsByConcatenation.set(bytes, views);
  return bytes;
}

function* expandConcatenations(
  chunks: Iterable<Uint8Array>,
): Generator<Uint8Array> {
  for (const chunk of chunks) yield* viewsByConcatenation.get(chunk) ?? [chunk];
}

function* splitRange(fileId: string, view: Uint8Array): Generator<FileRange> {
  for (let offset = 0; offset < view.length; offset += MAX_RANGE_BYTES)
    yield {
      fileId,
      position: view.byteOffset + offset,
      length: Math.min(MAX_RANGE_BYTES, view.length - offset),
    };
}

/** Regroups `chunks` of any size. A long view of a file's bytes becomes ranges of that file. */
export function* generateFileParts(
  chunks: Iterable<Uint8Array>,
): Generator<FilePart> {
  const pendingViews: Uint8Array[] = [];
  let pendingByteCount = 0;
  function* flushViews(): Generator<ArrayBuffer> {
    if (pendingByteCount > 0) yield concatBytes(pendingViews.splice(0)).buffer;
    pendingByteCount = 0;
  }

  for (let view of expandConcatenations(chunks)) {
    const fileId =
      view.length >= MIN_RANGE_BYTES && fileIdsByBuffer.get(view.buffer);
    if (fileId) {
      yield* flushViews();
      yield* splitRange(fileId, view);
      continue;
    }
    while (pendingByteCount + view.length >= BUFFER_PART_BYTES) {
      const freeByteCount = BUFFER_PART_BYTES - pendingByteCount;
      pendingViews.push(view.subarray(0, freeByteCount));
      pendingByteCount = BUFFER_PART_BYTES;
      yield* flushViews();
      view = view.subarray(freeByteCount);
    }
    pendingViews.push(view);
    pendingByteCount += view.length;
  }
  yield* flushViews();
}
