import { BLANK_BOOK, type Book } from '@bookcubby/records';
import { titleKey } from '@bookcubby/rules';
import type { LibraryStore } from '@bookcubby/store';
import { addToPile, removeUnknown, type UnknownBook } from '@/state/checkoutDraft';

/** Says which book in the catalog an unknown barcode is on. One with no ISBN takes this one. */
export async function identifyAs(store: LibraryStore, isbn13: string, book: Book): Promise<void> {
  if (!book.isbn13) await store.attachIsbn(book.id, isbn13);
  removeUnknown(isbn13);
  addToPile(book.id);
}

/** The one book of that very title that lacks an ISBN, as after an import, or else a new book. */
export async function identifyByTitle(store: LibraryStore, unknown: UnknownBook): Promise<void> {
  const key = titleKey(unknown.title.trim());
  const [namesake, another] = store.library
    .catalog()
    .filter((entry) => entry.titleKey === key && !entry.book.isbn13);
  const book =
    namesake && !another
      ? namesake.book
      : (await store.saveBook({ ...BLANK_BOOK, ...unknown })).result;
  await identifyAs(store, unknown.isbn13, book);
}
