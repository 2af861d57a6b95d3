/**
 * The texts of a list, end to end. The engine's own `indexOf` crosses all that do not hold a word
 * in one call, where a loop would pay for a call, and a cache miss, on each.
 */
export class JoinedTexts<Item> {
  private readonly joined: string;
  /** For each item, where the next one's text begins. */
  private readonly ends: number[];

  constructor(
    private readonly items: readonly Item[],
    textOf: (item: Item) => string,
  ) {
    const texts = items.map(textOf);
    let end = 0;
    this.joined = texts.join('\n');
    this.ends = texts.map((text) => (end += text.length + 1));
  }

  /** The items whose text holds a word, in order. A word is never empty and has no line break. */
  holding(word: string): Item[] {
    const { items, joined, ends } = this;
    const found: Item[] = [];
    let index = 0;
    for (let at = joined.indexOf(word); at >= 0; at = joined.indexOf(word, ends[index])) {
      while (ends[index]! <= at) index++;
      found.push(items[index]!);
    }
    return found;
  }
}
