import { LIMITS, nameKey, type ListedBook, type Shelf } from '@bookcubby/records';
import { fold } from '@bookcubby/rules';
import { cut } from '../cells/text';

type ListedShelf = NonNullable<ListedBook['shelf']>;
export type ShelfFinder = (location: string, label: string) => ListedShelf;

/** "Window Bin 12" is WB12 and "Nonfiction" is NONF. */
function abbreviate(location: string): string {
  const words = fold(location).match(/\d+|\p{L}+/gu) ?? ['shelf'];
  const initials = words.map((word) => (/^\d/.test(word) ? word : [...word][0])).join('');
  return (words.length > 1 ? initials : cut(words[0], 4)).toUpperCase().normalize('NFC');
}

/**
 * Finds the shelf for a location: one that has it as its code or label, or else a new one.
 * `locations` are all those in the file, so that a made-up code never takes a later row's own.
 */
export function shelfFinder(existing: readonly Shelf[], locations: readonly string[]): ShelfFinder {
  const byName = new Map<string, ListedShelf>();
  for (const name of ['code', 'label'] as const) {
    for (const shelf of existing) {
      const key = nameKey(shelf[name]);
      if (!byName.has(key)) byName.set(key, { code: shelf.code, label: shelf.label });
    }
  }
  const taken = new Set([...byName.keys(), ...locations.map(nameKey)]);
  const lastNumbers = new Map<string, number>();

  function newCode(location: string): string {
    const stem = cut(abbreviate(location), LIMITS.shelfCode);
    let code = stem;
    while (taken.has(nameKey(code))) {
      const number = (lastNumbers.get(stem) ?? 1) + 1;
      lastNumbers.set(stem, number);
      code = `${cut(stem, LIMITS.shelfCode - `-${number}`.length)}-${number}`;
    }
    taken.add(nameKey(code));
    return code;
  }

  return (location, label) => {
    const key = nameKey(location);
    const shelf =
      byName.get(key) ??
      (location.length <= LIMITS.shelfCode
        ? { code: location, label }
        : { code: newCode(location), label: label || location });
    byName.set(key, shelf);
    return shelf;
  };
}
