import type { CatalogEntry } from './catalogEntry';

export interface ShelfLoad {
  books: number;
  /** Copies that are out count too, since they come back. */
  copies: number;
}

export const EMPTY_SHELF: ShelfLoad = { books: 0, copies: 0 };

/** What each shelf holds, by id. Books with no shelf are under `null`. */
export function shelfLoads(entries: readonly CatalogEntry[]): Map<string | null, ShelfLoad> {
  const loads = new Map<string | null, ShelfLoad>();
  for (const { book, circulating } of entries) {
    const load = loads.get(book.shelfId) ?? { ...EMPTY_SHELF };
    load.books++;
    load.copies += circulating;
    loads.set(book.shelfId, load);
  }
  return loads;
}
