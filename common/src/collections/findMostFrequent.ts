/** Returns an item with the most frequent key, and that key's count. In a tie, the first key to reach the count wins. */
export function findMostFrequent<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): { item: Item; count: number } | undefined {
  const countByKey = new Map<string | number, number>();
  let mostFrequent: { item: Item; count: number } | undefined;
  for (const item of items) {
    const key = getKey(item);
    const count = (countByKey.get(key) ?? 0) + 1;
    countByKey.set(key, count);
    if (count > (mostFrequent?.count ?? 0)) mostFrequent = { item, count };
  }
  return mostFrequent;
}
