/**
 * Frees a buffer that nothing else views, in web views that can. Beside a large
 * file, the garbage collector lets over 100 MB of unused buffers accumulate.
 */
export function releaseBuffer(buffer: ArrayBufferLike): void {
  (buffer as { transfer?(byteLength: number): ArrayBuffer }).transfer?.(0);
}
