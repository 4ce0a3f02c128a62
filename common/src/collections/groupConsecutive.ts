/** Splits `items` into runs, wherever `isSameGroup` is false for two neighbors. */
export function groupConsecutive<Item>(
  items: readonly Item[],
  isSameGroup: (previous: Item, item: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups[groups.length - 1];
    if (group && isSameGroup(group[group.length - 1] as Item, item))
      group.push(item);
    else groups.push([item]);
  }
  return groups;
}
