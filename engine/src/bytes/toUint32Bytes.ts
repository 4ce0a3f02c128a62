/** Returns the four bytes of `value`, most significant first. */
export function toUint32Bytes(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}
