/** Each pending item can be a decoded photo. */
const LOOKAHEAD_COUNT = 1;

/** Yields the results in order, and starts the next while the consumer handles each one. */
export async function* mapWithLookahead<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Promise<Result>,
): AsyncGenerator<Result> {
  const pendingResults: Promise<Result>[] = [];
  for (const [index, item] of items.entries()) {
    const result = mapItem(item, index);
    // The consumer receives the rejection when it reaches this result.
    result.catch(() => undefined);
    pendingResults.push(result);
    if (pendingResults.length > LOOKAHEAD_COUNT)
      yield await pendingResults.shift()!;
  }
  // In WebKit, `yield*` over an array never settles if one of its promises rejects.
  for (const result of pendingResults) yield await result;
}
