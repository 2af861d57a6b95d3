import { bookInputSchema, nameKey, tidy, type Book, type ListedBook } from '@bookcubby/records';
import type { Draft } from '../Draft';
import { validated } from '../errors';
import type { Checkpoint } from '../tables';
import { checkIsbn, newBook } from './books';
import { putNewCopies } from './copies';
import { ensureGenre } from './genres';
import { saveShelf } from './shelves';

const BOOKS_PER_CHECKPOINT = 200;

/** Adds a spreadsheet's books, with any genres and shelves that they name. */
export async function importBooks(
  draft: Draft,
  listedBooks: readonly ListedBook[],
  checkpoint: Checkpoint,
): Promise<Book[]> {
  const { library } = draft;
  const genreIds = new Map<string, string>();
  const shelfIds = new Map<string, string>();
  const isbns = new Set<string>();
  const isNew = ({ isbn13 }: ListedBook): boolean => {
    if (!isbn13) return true;
    if (isbns.has(isbn13) || library.entryWithIsbn(isbn13)) return false;
    isbns.add(isbn13);
    return true;
  };

  const add = ({ genre, shelf, ...listed }: ListedBook): Book => {
    const genreId = genre && idFor(genreIds, genre, () => ensureGenre(draft, genre));
    const shelfId =
      shelf &&
      idFor(
        shelfIds,
        shelf.code,
        () =>
          library.shelfWithCode(tidy(shelf.code)) ??
          saveShelf(draft, { ...shelf, genreIds: [], capacity: null }),
      );
    const { copies, ...details } = validated(bookInputSchema, { ...listed, genreId, shelfId });
    const book = draft.put('books', newBook(draft, draft.newId(), details));
    if (book.isbn13) checkIsbn(library, book.id, book.isbn13);
    putNewCopies(draft, book.id, copies);
    return book;
  };

  const books: Book[] = [];
  for (const [index, listed] of listedBooks.entries()) {
    if (index % BOOKS_PER_CHECKPOINT === 0) await checkpoint(index / listedBooks.length);
    if (isNew(listed)) books.push(add(listed));
  }
  return books;
}

/** The library does not show a draft's own new rows, so they are remembered here by name. */
function idFor(ids: Map<string, string>, name: string, findOrMake: () => { id: string }): string {
  const key = nameKey(tidy(name));
  if (!ids.has(key)) ids.set(key, findOrMake().id);
  return ids.get(key)!;
}
