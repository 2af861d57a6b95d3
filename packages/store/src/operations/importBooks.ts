import { bookInputSchema, nameKey, tidy, type Book, type ListedBook } from '@bookcubby/records';
import type { Draft } from '../Draft';
import { validated } from '../errors';
import { checkIsbn, newBook } from './books';
import { putNewCopies } from './copies';
import { ensureGenre } from './genres';
import { saveShelf } from './shelves';

/** Adds a spreadsheet's books, with any genres and shelves that they name. */
export function importBooks(draft: Draft, listedBooks: readonly ListedBook[]): Book[] {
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

  return listedBooks.filter(isNew).map(({ genre, shelf, ...listed }) => {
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
  });
}

/** The library does not show a draft's own new rows, so they are remembered here by name. */
function idFor(ids: Map<string, string>, name: string, findOrMake: () => { id: string }): string {
  const key = nameKey(tidy(name));
  if (!ids.has(key)) ids.set(key, findOrMake().id);
  return ids.get(key)!;
}
