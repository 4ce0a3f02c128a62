/** Maps `items` in order, with at most `maxPendingCount` calls pending. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  maxPendingCount: number,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const remainingEntries = items.entries();
  async function mapRemainingItems(): Promise<void> {
    for (const [index, item] of remainingEntries)
      results[index] = await mapItem(item, index);
  }
  await Promise.all(Array.from({ length: maxPendingCount }, mapRemainingItems));
  return results;
}
