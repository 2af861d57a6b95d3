import { nameKey } from '@bookcubby/records';
import { fold, foldedWords, hasEveryWord } from './fold';
import { sortByRank } from './ordering';

/** A tag, author or class name in use, and how often. */
export interface Term {
  key: string;
  name: string;
  folded: string;
  count: number;
}

/** The commonest come first. Names that differ only in case count as one. */
export function tallyNames(names: Iterable<string>): Term[] {
  const terms = new Map<string, Term>();
  for (const name of names) {
    const key = nameKey(name);
    const term = terms.get(key);
    if (term) term.count++;
    else terms.set(key, { key, name, folded: fold(name), count: 1 });
  }
  return [...terms.values()].sort((a, b) => b.count - a.count);
}

/** Terms that hold what was typed and are not yet chosen. Those that begin with it lead. */
export function completions(
  terms: readonly Term[],
  typed: string,
  chosen: readonly string[],
): Term[] {
  const words = foldedWords(typed);
  const start = words.join(' ');
  const taken = new Set(chosen.map(nameKey));
  const matching = terms.filter((term) => hasEveryWord(term.folded, words) && !taken.has(term.key));
  return sortByRank(matching, ({ folded }) =>
    folded.startsWith(start) ? 0 : folded.includes(` ${start}`) ? 1 : 2,
  );
}
