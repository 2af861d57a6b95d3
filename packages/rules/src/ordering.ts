/** In a list whose early items all pass a test and whose later ones fail, how many pass. */
export function bisect<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Sorts by a small whole number in one pass. Items of equal rank keep their order. */
export function sortByRank<Item>(items: readonly Item[], rankOf: (item: Item) => number): Item[] {
  const ranks: Item[][] = [];
  for (const item of items) (ranks[rankOf(item)] ??= []).push(item);
  return ranks.flat();
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Groups in order of key. The engine sorts plain strings with no call back for each pair. */
export function sortedGroups<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[][] {
  const groups = groupBy(items, keyOf);
  return [...groups.keys()].sort().map((key) => groups.get(key)!);
}
