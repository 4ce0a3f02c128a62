import { getSum } from "../math/getSum";

function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Returns the longest prefix of whole code points that has at most `maxBytes` in UTF-8. */
export function truncateToBytes(text: string, maxBytes: number): string {
  let prefix = "";
  let byteCount = 0;
  for (const character of text) {
    byteCount += getUtf8Length(character);
    if (byteCount > maxBytes) break;
    prefix += character;
  }
  return prefix;
}

export function countUtf8Bytes(text: string): number {
  return getSum([...text].map(getUtf8Length));
}
