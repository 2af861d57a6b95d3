import type { CatalogEntry } from './catalogEntry';
import { bisect } from './ordering';

export interface LetterStop {
  letter: string;
  index: number;
}

/** Where each letter begins in a list sorted by title or author. "#" is for numbers. */
export function letterStops(
  sorted: readonly CatalogEntry[],
  order: 'title' | 'author',
): LetterStop[] {
  const key = order === 'title' ? 'titleKey' : 'authorKey';
  const stops = sorted[0] && sorted[0][key] < 'a' ? [{ letter: '#', index: 0 }] : [];
  for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
    const index = bisect(sorted, (entry) => entry[key] < letter);
    if (sorted[index]?.[key].startsWith(letter))
      stops.push({ letter: letter.toUpperCase(), index });
  }
  return stops;
}
