import type { CatalogEntry } from './catalogEntry';
import { fold, foldedWords, hasEveryWord } from './fold';
import { bareCode, parseIsbn } from './isbn';
import { JoinedTexts } from './JoinedTexts';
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

/** A list is replaced and never altered, so its texts are joined once for all its keystrokes. */
const joinedTexts = new WeakMap<readonly CatalogEntry[], JoinedTexts<CatalogEntry>>();

function textsOf(entries: readonly CatalogEntry[]): JoinedTexts<CatalogEntry> {
  const texts = joinedTexts.get(entries) ?? new JoinedTexts(entries, (entry) => entry.foldedText);
  joinedTexts.set(entries, texts);
  return texts;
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
    if (code) {
      return found.filter((entry) => entry.foldedText.includes(word) || entry.isbns.includes(code));
    }
    return found === entries
      ? textsOf(entries).holding(word)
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
