function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    1 + [0x80, 0x800, 0x10000].filter((limit) => codePoint >= limit).length
  );
}

export function truncateToBytes(text: string, maxBytes: number): string {
  let byteCount = 0;
  return [...text]
    .filter((character) => (byteCount += getUtf8Length(character)) <= maxBytes)
    .join("");
}

export function countUtf8Bytes(text: string): number {
  return [...text].reduce(
    (total, character) => total + getUtf8Length(character),
    0,
  );
}
