import type { Book } from '@bookcubby/records';
import { isStorageFull } from './errors';
import type { Done } from './Ledger';
import { saveBook, type BookToSave } from './operations/books';
import type { Workings } from './workings';

export type CoverChange = 'keep' | 'remove' | { photoPath: string };

export interface SavedBook extends Done<Book> {
  /** Why the book was saved without its new photo, if it was. */
  coverFailure?: 'storageFull' | 'unreadable';
}

/** The record matters more than its photo, so a photo that fails never takes the book with it. */
export async function saveBookWithCover(
  { ledger, covers }: Workings,
  book: BookToSave,
  change: CoverChange,
): Promise<SavedBook> {
  const save = (cover?: Pick<Book, 'coverUri'>): Promise<Done<Book>> =>
    ledger.write((draft) => saveBook(draft, book, cover));
  if (change === 'keep') return save();
  if (change === 'remove') return save({ coverUri: null });

  const folder = ledger.library.device.coverFolder;
  let coverUri: string | undefined;
  try {
    coverUri = await covers.add(folder, change.photoPath);
    return await save({ coverUri });
  } catch (error) {
    if (coverUri) await covers.discard(folder, [coverUri]);
    // The photo may have taken the last of the room, so a full disk earns a second try too.
    if (coverUri && !isStorageFull(error)) throw error;
    return { ...(await save()), coverFailure: isStorageFull(error) ? 'storageFull' : 'unreadable' };
  }
}
