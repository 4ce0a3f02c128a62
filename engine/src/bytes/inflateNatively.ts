import { concatBytes } from "./concatBytes";

/** Twice as fast as `inflateBytes` in a new worker, but rejects a wrong checksum and trailing bytes. */
export async function inflateNatively(bytes: Uint8Array): Promise<Uint8Array> {
  const { readable, writable } = new DecompressionStream("deflate");
  const writer = writable.getWriter();
  const reader = readable.getReader();

  async function readChunks(): Promise<Uint8Array[]> {
    const chunks: Uint8Array[] = [];
    for (let next; !(next = await reader.read()).done;) chunks.push(next.value);
    return chunks;
  }

  const [chunks] = await Promise.all([
    readChunks(),
    writer.write(bytes as Uint8Array<ArrayBuffer>),
    writer.close(),
  ]);
  return chunks.length === 1 ? chunks[0]! : concatBytes(chunks);
}
