import type { BookInput } from '@bookcubby/records';
import type { LibraryStore } from '@bookcubby/store';

/** What the books in one box tend to share. */
export type CarriedOver = Pick<BookInput, 'genreId' | 'shelfId' | 'readingLevel' | 'tags'>;

/** A new book, or a change to a known one, that came of handling one physical book. */
export interface Addition {
  bookId: string;
  /** What was done to a known book. */
  note?: string;
  carriedOver?: CarriedOver;
  undo: () => Promise<void>;
}

export async function addCopyOf(store: LibraryStore, bookId: string): Promise<Addition> {
  const { result: copy, undo } = await store.addCopy(bookId);
  return { bookId, note: `Copy ${copy.copyNumber} added`, undo };
}
