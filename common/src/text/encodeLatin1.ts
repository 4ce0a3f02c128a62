/** Returns one byte per character. */
export function encodeLatin1(text: string): Uint8Array<ArrayBuffer> {
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}
