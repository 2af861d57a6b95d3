import type { Book, Shelf } from '@bookcubby/records';
import { counted, quoted, type CatalogEntry } from '@bookcubby/rules';

export function byline({ authors }: Pick<Book, 'authors'>): string {
  return authors.join(authors.some((name) => name.includes(',')) ? '; ' : ', ') || 'Unknown author';
}

export function availability({ available, circulating }: CatalogEntry): string {
  return `${available} of ${circulating} in`;
}

export function shelfName({ code, label }: Pick<Shelf, 'code' | 'label'>): string {
  return label && label !== code ? `${code} · ${label}` : code;
}

/** A book's row as one phrase, for screen readers. */
export function spokenBook(entry: CatalogEntry, shelf: Shelf | undefined): string {
  const place = shelf ? `shelf ${shelf.code}` : 'no shelf';
  return [entry.book.title, byline(entry.book), place, availability(entry)].join(', ');
}

/** One book by its title, or several by their number. */
export function theseBooks(books: readonly Pick<Book, 'title'>[]): string {
  return books.length === 1 ? quoted(books[0]!.title) : counted(books.length, 'book');
}
