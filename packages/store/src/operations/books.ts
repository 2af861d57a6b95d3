import { bookInputSchema, type Book, type BookInput } from '@bookcubby/records';
import { counted, listed, parseIsbn, quoted, toCatalogEntry } from '@bookcubby/rules';
import type { CatalogEntry } from '@bookcubby/rules';
import type { Draft } from '../Draft';
import { Refusal, validated } from '../errors';
import type { Library } from '../library/Library';
import { setCopyCount } from './copies';

const bookToSaveSchema = bookInputSchema.partial({ copies: true });

/**
 * A form chooses the id when it opens, so that saving twice cannot make two books. Without
 * `copies` a new book gets one, and a known book keeps those that it has.
 */
export type BookToSave = Omit<BookInput, 'copies'> & { id?: string; copies?: number };

export async function saveBook(
  draft: Draft,
  input: BookToSave,
  cover: Partial<Pick<Book, 'coverUri'>> = {},
): Promise<Book> {
  const id = draft.idOf(input);
  const { copies, ...details } = validated(bookToSaveSchema, input);
  if (details.isbn13) checkIsbn(draft.library, id, details.isbn13);

  if (draft.library.rows.books.get(id)) {
    const entry = draft.entry(id);
    if (copies) await setCopyCount(draft, entry, copies);
    return draft.editBook(entry.book, { ...details, ...cover });
  }
  const book = draft.put('books', { ...newBook(draft, id, details), ...cover });
  await setCopyCount(draft, toCatalogEntry(book, []), copies ?? 1);
  return book;
}

export function newBook(draft: Draft, id: string, details: Omit<BookInput, 'copies'>): Book {
  const { now } = draft;
  return { id, ...details, coverUri: null, createdAt: now, updatedAt: now, deleted: false };
}

export function attachIsbn(draft: Draft, bookId: string, isbn13: string): Book {
  const book = draft.existing('books', bookId);
  if (book.isbn13) throw new Refusal(`${quoted(book.title)} already has an ISBN.`);
  checkIsbn(draft.library, bookId, isbn13);
  return draft.editBook(book, { isbn13 });
}

export function checkIsbn(library: Library, bookId: string, isbn13: string): void {
  if (parseIsbn(isbn13) !== isbn13) throw new Refusal('Not a valid ISBN', 'isbn13');
  const holder = library.entryWithIsbn(isbn13)?.book;
  if (holder && holder.id !== bookId) {
    throw new Refusal(`${quoted(holder.title)} already has this ISBN`, 'isbn13');
  }
}

/** Why a book cannot be deleted, or null if it can. */
export function whyBookStays(library: Library, bookId: string): string | null {
  const holders = library.loansOfBook(bookId, 'Open').map(({ student }) => student.displayName);
  if (!holders.length) return null;
  const copies = counted(holders.length, 'copy is', 'copies are');
  return `${copies} checked out to ${listed(holders, 4)}. A book can be deleted once every copy is returned or marked lost.`;
}

export async function deleteBook(draft: Draft, bookId: string): Promise<void> {
  const reason = whyBookStays(draft.library, bookId);
  if (reason) throw new Refusal(reason);
  await deleteBooks(draft, [bookId]);
}

/** Deletes what it can, and gives the books that stay because a copy is out. */
export async function deleteBooks(draft: Draft, bookIds: readonly string[]): Promise<Book[]> {
  const entries = bookIds.flatMap((id) => draft.library.entry(id) ?? []);
  const isAllIn = (entry: CatalogEntry): boolean => entry.available === entry.circulating;
  const going = entries.filter(isAllIn);
  const lent = await draft.everLent(going.flatMap((entry) => entry.copies));

  for (const { book, copies } of going) {
    for (const { id } of draft.library.dismissalsOf(book.id)) {
      draft.remove('dismissedSuggestions', id);
    }
    for (const copy of copies) {
      if (!lent.has(copy.id)) draft.remove('copies', copy.id);
      // Even a lost copy gets a new row, which tells an earlier Undo that it has moved on.
      else draft.put('copies', { ...copy, status: copy.status === 'Lost' ? 'Lost' : 'Retired' });
    }
    if (copies.some((copy) => lent.has(copy.id))) draft.editBook(book, ONLY_A_NAME);
    else draft.remove('books', book.id);
  }
  return entries.filter((entry) => !isAllIn(entry)).map((entry) => entry.book);
}

/** All that past loans need of a deleted book is its title and authors. */
const ONLY_A_NAME: Partial<Book> = {
  deleted: true,
  isbn13: null,
  genreId: null,
  shelfId: null,
  coverUri: null,
  tags: [],
  notes: '',
};
