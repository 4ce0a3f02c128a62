import type { FileRange } from "@sheaf/common/bridge/protocol";
import { strFromU8 } from "fflate";
import { concatBytes } from "../bytes/concatBytes";
import { releaseBuffer } from "../bytes/releaseBuffer";
import { CHUNK_BYTES, type FilePart } from "../messaging/workerProtocol";

/** Small enough that writing overlaps with producing a file of a few megabytes. */
export const BUFFER_PART_BYTES = CHUNK_BYTES / 2;
/** A shorter view crosses the bridge in less time than the app takes to read it. */
export const MIN_RANGE_BYTES = 2 * 1024;
/** The same for a range that needs a message of its own. */
const MIN_SEPARATE_RANGE_BYTES = 48 * 1024;
/** At most this many bytes between two ranges go in the ranges' message. */
export const MAX_INLINE_BYTES = 4 * 1024;
/** The app copies one part's segments on its JavaScript thread. */
export const MAX_RANGE_BYTES = 2 * CHUNK_BYTES;
const MAX_SEGMENT_COUNT = 256;

type Segment = FileRange | Uint8Array<ArrayBuffer>;

const fileIdsByBuffer = new WeakMap<ArrayBufferLike, string>();
const viewsByConcatenation = new WeakMap<Uint8Array, readonly Uint8Array[]>();
const consumableViews = new WeakSet<Uint8Array>();

/** Records that `buffer` has the first bytes of a file. It must not be modified afterwards. */
export function registerFileBuffer(buffer: ArrayBuffer, fileId: string): void {
  fileIdsByBuffer.set(buffer, fileId);
}

/** Has the next write of `bytes` free them, unless they are part of a larger buffer. */
export function releaseAfterWriting(bytes: Uint8Array): void {
  if (bytes.length === bytes.buffer.byteLength) consumableViews.add(bytes);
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

function* generateSegments(chunks: Iterable<Uint8Array>): Generator<Segment> {
  const pendingViews: Uint8Array[] = [];
  let pendingByteCount = 0;
  function* flushViews(): Generator<Segment> {
    if (pendingByteCount > 0) yield concatBytes(pendingViews.splice(0));
    pendingByteCount = 0;
  }

  for (const chunk of expandConcatenations(chunks)) {
    let view = chunk;
    const minRangeBytes =
      pendingByteCount > MAX_INLINE_BYTES
        ? MIN_SEPARATE_RANGE_BYTES
        : MIN_RANGE_BYTES;
    const fileId =
      view.length >= minRangeBytes && fileIdsByBuffer.get(view.buffer);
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
    const isConsumed = consumableViews.has(chunk);
    pendingViews.push(isConsumed ? view.slice() : view);
    pendingByteCount += view.length;
    if (isConsumed) releaseBuffer(chunk.buffer);
  }
  yield* flushViews();
}

function isLongBuffer(segment: Segment): boolean {
  return segment instanceof Uint8Array && segment.length > MAX_INLINE_BYTES;
}

function toFilePart(segments: Segment[]): FilePart {
  if (segments.length === 1 && segments[0] instanceof Uint8Array)
    return segments[0].buffer;
  return segments.map((segment) =>
    segment instanceof Uint8Array ? strFromU8(segment, true) : segment,
  );
}

/** Regroups `chunks` of any size. A view of a file's bytes becomes ranges of that file. */
export function* generateFileParts(
  chunks: Iterable<Uint8Array>,
): Generator<FilePart> {
  const segments: Segment[] = [];
  let byteCount = 0;
  for (const segment of generateSegments(chunks)) {
    if (isLongBuffer(segment) && segments.length > 0)
      yield toFilePart(segments.splice(0));
    segments.push(segment);
    byteCount += segment.length;
    const isFull =
      byteCount >= MAX_RANGE_BYTES || segments.length === MAX_SEGMENT_COUNT;
    if (!isFull && !isLongBuffer(segment)) continue;
    yield toFilePart(segments.splice(0));
    byteCount = 0;
  }
  if (segments.length > 0) yield toFilePart(segments);
}
