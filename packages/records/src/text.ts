const PAIR_OR_HALF = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** A length limit can cut an emoji in half, and SQLite would store the half as garbage. */
export function wholeCharacters(text: string): string {
  return text.replace(PAIR_OR_HALF, '$1');
}

/** One line of text with single spaces. Control characters, which pastes bring along, go too. */
export function tidy(text: string): string {
  return wholeCharacters(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Genres, tags and shelf codes with the same key are the same one. */
export function nameKey(name: string): string {
  return name.trim().toLowerCase();
}

/** Drops blanks and repeats, keeping the first spelling of each name. */
export function uniqueNames(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) {
    const key = nameKey(name);
    if (key && !byKey.has(key)) byKey.set(key, name);
  }
  return [...byKey.values()];
}
