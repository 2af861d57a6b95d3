import type { CatalogEntry } from './catalogEntry';
import { fold, foldedWords, hasEveryWord } from './fold';
import { bareCode, parseIsbn } from './isbn';
import { sortByRank } from './ordering';
import { titleKey, withoutArticle } from './sortKeys';

/** Shorter numbers are in nearly every ISBN, and would swamp a search for "Book 2". */
const ENOUGH_OF_AN_ISBN = /^(?:97[89]|\d{3,}[\dX])$/;

function isbnPart(text: string): string | null {
  const code = bareCode(text);
  if (!ENOUGH_OF_AN_ISBN.test(code)) return null;
  // Only a price add-on is dropped. The first ten digits of an ISBN-13 can pass for an ISBN-10.
  return code.length > 13 ? parseIsbn(code) : code;
}

/** The books whose title, authors, tags or ISBN hold every word typed, in the order given. */
export function searchCatalog(
  entries: readonly CatalogEntry[],
  query: string,
): readonly CatalogEntry[] {
  const wholeCode = isbnPart(query);
  // The longest word is the likeliest to be rare, and leaves least for the others to read.
  const words = foldedWords(query).sort((a, b) => b.length - a.length);
  return words.reduce((found, word) => {
    const code = wholeCode ?? isbnPart(word);
    return code
      ? found.filter((entry) => entry.foldedText.includes(word) || entry.isbns.includes(code))
      : found.filter((entry) => entry.foldedText.includes(word));
  }, entries);
}

/** Books that a half-typed title may be, the closest first. */
export function similarTitles(entries: readonly CatalogEntry[], title: string): CatalogEntry[] {
  const typed = withoutArticle(title.trim());
  if (fold(typed).length < 3 || /^the$/i.test(typed)) return [];
  const key = titleKey(title);
  const words = foldedWords(typed);
  const similar = searchCatalog(entries, typed).filter(({ book }) =>
    hasEveryWord(fold(book.title), words),
  );
  return sortByRank(similar, (entry) =>
    entry.titleKey === key ? 0 : entry.titleKey.startsWith(key) ? 1 : 2,
  );
}
