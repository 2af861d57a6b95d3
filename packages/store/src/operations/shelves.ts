import { nameKey, shelfInputSchema, type Shelf, type ShelfInput } from '@bookcubby/records';
import { counted, suggestShelfCode } from '@bookcubby/rules';
import type { Draft } from '../Draft';
import { Refusal, validated } from '../errors';

export function saveShelf(draft: Draft, input: ShelfInput & { id?: string }): Shelf {
  const id = draft.idOf(input);
  const details = validated(shelfInputSchema, input);
  const holder = draft.library.shelfWithCode(details.code);
  if (holder && holder.id !== id) throw new Refusal('Another shelf has this code', 'code');
  return draft.put('shelves', { id, ...details });
}

/** Gives each genre a shelf of its own, named after it. */
export function addShelvesForGenres(draft: Draft, genreIds: readonly string[]): Shelf[] {
  const takenKeys = new Set(draft.library.shelves().map((shelf) => nameKey(shelf.code)));
  return genreIds.map((genreId) => {
    const label = draft.existing('genres', genreId).name;
    const code = suggestShelfCode(label, takenKeys);
    takenKeys.add(nameKey(code));
    return saveShelf(draft, { code, label, genreIds: [genreId], capacity: null });
  });
}

/** A shelf that holds books goes only if told where they go: another shelf, or null for none. */
export function deleteShelf(draft: Draft, shelfId: string, moveBooksTo?: string | null): void {
  const { code } = draft.existing('shelves', shelfId);
  const { books, dismissedSuggestions } = draft.library.rows;
  const held = books.all().filter((book) => book.shelfId === shelfId);
  if (held.length && moveBooksTo === undefined) {
    throw new Refusal(`${code} holds ${counted(held.length, 'book')}. Choose where they go first.`);
  }
  for (const book of held) draft.editBook(book, { shelfId: moveBooksTo });
  for (const { id, toShelfId } of dismissedSuggestions.all()) {
    if (toShelfId === shelfId) draft.remove('dismissedSuggestions', id);
  }
  draft.remove('shelves', shelfId);
}
