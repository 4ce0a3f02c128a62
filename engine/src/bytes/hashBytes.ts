/** Two independent 32-bit multiplicative hashes. */
export function hashBytes(bytes: Uint8Array): string {
  let [first, second] = [0x811c9dc5, bytes.length];
  for (let index = 0; index < bytes.length; index++) {
    first = Math.imul(first ^ bytes[index]!, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ bytes[index]!, 0x9e3779b1);
  }
  return `${first >>> 0}-${second >>> 0}`;
}
