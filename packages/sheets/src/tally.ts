/** The part of the items, from 0 to 1, that pass a test. */
export function share<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length && items.filter((item) => test(item)).length / items.length;
}

export function most<Item>(items: readonly Item[], test: (item: Item) => unknown): boolean {
  return share(items, test) > 0.5;
}

/** 1 when all values differ, and near 0 when a few repeat. */
export function variety(values: readonly string[]): number {
  return values.length && new Set(values).size / values.length;
}

/** The first item with the highest score above zero. */
export function best<Item>(items: readonly Item[], score: (item: Item) => number): Item | null {
  let winner: Item | null = null;
  let highest = 0;
  for (const item of items) {
    const points = score(item);
    if (points > highest) [winner, highest] = [item, points];
  }
  return winner;
}

const SAMPLE_SIZE = 300;

/** Items from all along a list, so that a guess costs the same for a file of any length. */
export function sample<Item>(items: readonly Item[]): Item[] {
  const step = Math.ceil(items.length / SAMPLE_SIZE);
  return items.filter((_, index) => index % step === 0);
}
