import { counted, DISMISSAL_DAYS, type ShelfSuggestion } from '@bookcubby/rules';
import { useStore } from '@/data';
import { announce } from '@/state/toast';

type Action = (suggestions: readonly ShelfSuggestion[]) => Promise<boolean>;

export function useSuggestionActions(): { apply: Action; dismiss: Action } {
  const store = useStore();
  return {
    apply: (moves) =>
      announce(store.applySuggestions(moves), `${counted(moves.length, 'book')} moved`),
    dismiss: (moves) =>
      announce(
        store.dismissSuggestions(moves),
        `${counted(moves.length, 'suggestion')} hidden for ${DISMISSAL_DAYS} days`,
      ),
  };
}
