import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import { CATALOG_ORDERS, toCatalogEntry } from '@bookcubby/rules';

/** A catalog entry whose book's id is its title. `copies` lists each copy's status. */
export function entry(title, { copies = ['Available'], ...details } = {}) {
  const book = {
    ...BLANK_BOOK,
    id: title,
    title,
    coverUri: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...details,
  };
  return toCatalogEntry(
    book,
    copies.map((status, i) => ({ bookId: book.id, copyNumber: i + 1, status })),
  );
}

export const student = (details) => ({ ...BLANK_STUDENT, id: 'reader', ...details });

export const shelf = (code, genreIds, capacity = null) => ({
  id: code,
  code,
  label: '',
  genreIds,
  capacity,
});

export const sorted = (entries, order = 'title') => [...entries].sort(CATALOG_ORDERS[order]);

export const titlesOf = (entries) => entries.map(({ book }) => book.title);
