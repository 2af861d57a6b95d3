import { nameKey, type Book } from '@bookcubby/records';
import type { CatalogEntry } from './catalogEntry';

const IS_MISSING = {
  shelf: (book: Book) => !book.shelfId,
  genre: (book: Book) => !book.genreId,
  level: (book: Book) => !book.readingLevel,
  author: (book: Book) => !book.authors.length,
  isbn: (book: Book) => !book.isbn13,
  cover: (book: Book) => !book.coverUri,
};
export type Detail = keyof typeof IS_MISSING;
const DETAILS = Object.keys(IS_MISSING) as Detail[];

/** Plenty of good records have no ISBN or photo, so those two don't count here. */
export function needsDetails({ book }: CatalogEntry): boolean {
  const { shelf, genre, level, author } = IS_MISSING;
  return shelf(book) || genre(book) || level(book) || author(book);
}

const VALUES_OF = {
  genre: ({ book }) => (book.genreId ? [book.genreId] : []),
  tag: ({ tagKeys }) => tagKeys,
  shelf: ({ book }) => (book.shelfId ? [book.shelfId] : []),
  author: ({ book }) => book.authors.map(nameKey),
  availability: ({ copies }) => [...new Set(copies.map((copy) => copy.status))],
  missing: ({ book }) => DETAILS.filter((detail) => IS_MISSING[detail](book)),
} satisfies Record<string, (entry: CatalogEntry) => readonly string[]>;

export type Facet = keyof typeof VALUES_OF;
const FACETS = Object.keys(VALUES_OF) as Facet[];

/** Genres and shelves go by id, tags and authors by name key, availability by copy status. */
export type CatalogFilters = Partial<Record<Facet, readonly string[]>>;

/** Keeps the books that have, for each facet in use, any one of its chosen values. */
export function filterCatalog(
  entries: readonly CatalogEntry[],
  filters: CatalogFilters,
): readonly CatalogEntry[] {
  return FACETS.reduce((kept, facet) => {
    const chosen = new Set(filters[facet]);
    const isChosen = (value: string): boolean => chosen.has(value);
    return chosen.size ? kept.filter((entry) => VALUES_OF[facet](entry).some(isChosen)) : kept;
  }, entries);
}

/** How many books each value of a facet would show, given the filters on the other facets. */
export function countFacet(
  entries: readonly CatalogEntry[],
  facet: Facet,
  filters: CatalogFilters = {},
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of filterCatalog(entries, { ...filters, [facet]: [] })) {
    for (const value of VALUES_OF[facet](entry)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}
