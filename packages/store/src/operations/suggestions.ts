import { holdsOn, type ShelfSuggestion } from '@bookcubby/rules';
import type { Draft } from '../Draft';

type Move = Pick<ShelfSuggestion, 'bookId' | 'toShelfId'>;

export function applySuggestions(draft: Draft, moves: readonly Move[]): void {
  for (const { bookId, toShelfId } of moves) {
    draft.editBook(draft.existing('books', bookId), { shelfId: toShelfId });
  }
}

export function dismissSuggestions(draft: Draft, moves: readonly Move[]): void {
  const { library } = draft;
  const stillHolds = holdsOn(draft.today);
  for (const dismissal of library.rows.dismissedSuggestions.all()) {
    if (!stillHolds(dismissal)) draft.remove('dismissedSuggestions', dismissal.id);
  }
  for (const { bookId, toShelfId } of moves) {
    const earlier = library.dismissalsOf(bookId).find((row) => row.toShelfId === toShelfId);
    const id = earlier?.id ?? draft.newId();
    draft.put('dismissedSuggestions', { id, bookId, toShelfId, dismissedAt: draft.now });
  }
}
