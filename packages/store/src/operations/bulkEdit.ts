import { bookSchema, nameKey, uniqueNames, type Book } from '@bookcubby/records';
import type { z } from 'zod';
import type { Draft } from '../Draft';
import { validated } from '../errors';

const bulkEditSchema = bookSchema
  .pick({ shelfId: true, genreId: true, readingLevel: true })
  .extend({ addTags: bookSchema.shape.tags, removeTags: bookSchema.shape.tags })
  .partial();

/** What is left out stays as it is on each book. */
export type BulkEdit = z.infer<typeof bulkEditSchema>;

export function editBooks(draft: Draft, bookIds: readonly string[], bulkEdit: BulkEdit): Book[] {
  const edit = validated(bulkEditSchema, bulkEdit);
  const { addTags = [], removeTags = [] } = edit;
  const removed = new Set(removeTags.map(nameKey));
  const chosen = new Set(bookIds);
  // In the order stored, so that SQLite visits each page once and not once for each book on it.
  return draft.library.rows.books
    .all()
    .filter((book) => chosen.has(book.id) && !book.deleted)
    .map((book) => {
      const {
        shelfId = book.shelfId,
        genreId = book.genreId,
        readingLevel = book.readingLevel,
      } = edit;
      const tags = uniqueNames([...book.tags, ...addTags]).filter(
        (tag) => !removed.has(nameKey(tag)),
      );
      return draft.editBook(book, { shelfId, genreId, readingLevel, tags });
    });
}
