/** Compresses with the web view's native zlib. */
export async function deflateBytes(
  bytes: Uint8Array<ArrayBuffer>,
): Promise<Uint8Array> {
  const { readable, writable } = new CompressionStream("deflate");
  const writer = writable.getWriter();
  const [compressed] = await Promise.all([
    new Response(readable).arrayBuffer(),
    writer.write(bytes),
    writer.close(),
  ]);
  return new Uint8Array(compressed);
}
