import {
  ByteString,
  Dictionary,
  resolveValue,
  toDictionary,
  type PdfValue,
} from "./values";

/** The entries of a name tree, by the key's bytes, or of a number tree. */
export type TreeEntries = Map<string | number, PdfValue>;

export function readKeyedTree(
  root: Dictionary | undefined,
  leafKey: "Names" | "Nums",
): TreeEntries {
  const entries: TreeEntries = new Map();
  // A Set iterates over later additions, and ignores a node that a cycle repeats.
  const nodes = new Set([root]);
  for (const node of nodes) {
    if (!node) continue;
    for (const child of node.getArray("Kids")) nodes.add(toDictionary(child));
    const pairs = node.getArray(leafKey);
    for (let index = 0; index < pairs.length; index += 2) {
      const key = resolveValue(pairs[index]);
      entries.set(
        key instanceof ByteString ? key.binary : Number(key),
        pairs[index + 1] ?? null,
      );
    }
  }
  return entries;
}

/** Returns a tree of one node, or undefined if there are no entries. */
export function createKeyedTree(
  entries: TreeEntries,
  leafKey: "Names" | "Nums",
): Dictionary | undefined {
  if (entries.size === 0) return undefined;
  const pairs = [...entries]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([key, value]) => [
      leafKey === "Names" ? new ByteString(String(key)) : key,
      value,
    ]);
  return new Dictionary([[leafKey, pairs]]);
}
