import { nameKey, type Book, type CatalogOrder, type Copy } from '@bookcubby/records';
import { fold } from './fold';
import { toIsbn10 } from './isbn';
import { sortedGroups } from './ordering';
import { authorKey, compareKeys, titleKey } from './sortKeys';

/** A book with its copies, and all that search and sort need worked out ahead of time. */
export interface CatalogEntry {
  book: Book;
  copies: readonly Copy[];
  available: number;
  /** Available and Out: the copies that the classroom counts on, and that take shelf room. */
  circulating: number;
  foldedText: string;
  /** The ISBN in both its lengths. */
  isbns: string;
  tagKeys: readonly string[];
  titleKey: string;
  authorKey: string;
}

/** Given the book's earlier entry, it folds no text again that is still the same. */
export function toCatalogEntry(
  book: Book,
  copies: readonly Copy[],
  earlier?: CatalogEntry,
): CatalogEntry {
  const kept = earlier && hasSameText(book, earlier.book) ? earlier : undefined;
  let available = 0;
  let out = 0;
  for (const { status } of copies) {
    if (status === 'Available') available++;
    if (status === 'Out') out++;
  }
  return {
    book,
    copies: copies.length > 1 ? [...copies].sort((a, b) => a.copyNumber - b.copyNumber) : copies,
    available,
    circulating: available + out,
    foldedText:
      kept?.foldedText ??
      fold(`${book.title}\n${book.authors.join('\n')}\n${book.tags.join('\n')}`),
    isbns: kept?.isbns ?? (book.isbn13 ? `${book.isbn13} ${toIsbn10(book.isbn13) ?? ''}` : ''),
    tagKeys: kept?.tagKeys ?? book.tags.map(nameKey),
    titleKey: kept?.titleKey ?? titleKey(book.title),
    authorKey: kept?.authorKey ?? authorKey(book.authors),
  };
}

function hasSameText(a: Book, b: Book): boolean {
  return (
    a.title === b.title &&
    a.isbn13 === b.isbn13 &&
    areSame(a.authors, b.authors) &&
    areSame(a.tags, b.tags)
  );
}

function areSame(a: readonly string[], b: readonly string[]): boolean {
  return a.length === b.length && a.every((name, i) => name === b[i]);
}

type Comparison = (a: CatalogEntry, b: CatalogEntry) => number;

const byTitle: Comparison = (a, b) =>
  compareKeys(a.titleKey, b.titleKey) ||
  compareKeys(a.authorKey, b.authorKey) ||
  compareKeys(a.book.id, b.book.id);

/** No two books tie in any order, so a book's place can be found by bisection. */
export const CATALOG_ORDERS: Record<CatalogOrder, Comparison> = {
  title: byTitle,
  author: (a, b) => compareKeys(a.authorKey, b.authorKey) || byTitle(a, b),
  added: (a, b) => compareKeys(b.book.createdAt, a.book.createdAt) || byTitle(a, b),
};

export function sortByTitle(entries: Iterable<CatalogEntry>): CatalogEntry[] {
  return sortedGroups(entries, (entry) => entry.titleKey).flatMap((tied) => tied.sort(byTitle));
}

/** The other orders break ties by title, so from a list in that order no books need comparing. */
export function reorder(
  inTitleOrder: readonly CatalogEntry[],
  order: Exclude<CatalogOrder, 'title'>,
): CatalogEntry[] {
  if (order === 'author') return sortedGroups(inTitleOrder, (entry) => entry.authorKey).flat();
  const oldestFirst = sortedGroups(inTitleOrder, (entry) => entry.book.createdAt);
  return oldestFirst.reverse().flat();
}
