import { EMPTY_SHELF, reviewShelves, type ShelfLoad, type ShelfReview } from '@bookcubby/rules';
import { useMemo } from 'react';
import { useLibrary } from './store';
import { useToday } from './today';

export function useShelfLoad(shelfId: string | null): ShelfLoad {
  return useLibrary((library) => library.shelfLoads().get(shelfId) ?? EMPTY_SHELF);
}

export function useShelfReview(): ShelfReview {
  const catalog = useLibrary((library) => library.catalog());
  const shelves = useLibrary((library) => library.shelves());
  const dismissals = useLibrary((library) => library.rows.dismissedSuggestions.all());
  const today = useToday();
  return useMemo(
    () => reviewShelves(catalog, shelves, dismissals, today),
    [catalog, shelves, dismissals, today],
  );
}
