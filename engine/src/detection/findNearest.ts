/** Returns the item at the least distance, if that is at most `maxDistance`. */
export function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearestItem: Item | null = null;
  let minDistance = maxDistance;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance <= minDistance) [nearestItem, minDistance] = [item, distance];
  }
  return nearestItem;
}
