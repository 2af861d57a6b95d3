import type { DismissedSuggestion, Shelf } from '@bookcubby/records';
import { CATALOG_ORDERS, type CatalogEntry } from './catalogEntry';
import { daysAfter, fromCalendarDate } from './dates';
import { groupBy } from './ordering';
import { shelfLoads } from './shelfLoads';
import { sortByName } from './sortKeys';

export const DISMISSAL_DAYS = 30;

export interface ShelfSuggestion {
  bookId: string;
  fromShelfId: string | null;
  toShelfId: string;
  reason: 'Unshelved' | 'GenreMismatch' | 'OverCapacity';
  /** No shelf for the genre has room, this one included. */
  overfills: boolean;
}

export interface ShelfReview {
  /** At most one for each book. */
  suggestions: ShelfSuggestion[];
  /** Copies on each shelf, by id, once every suggestion is applied. */
  copiesAfter: ReadonlyMap<string, number>;
}

/** The moves proposed so far, and the room that they would leave on each shelf. */
class Plan implements ShelfReview {
  readonly suggestions: ShelfSuggestion[] = [];
  readonly copiesAfter: Map<string, number>;

  constructor(entries: readonly CatalogEntry[], shelves: readonly Shelf[]) {
    const loads = shelfLoads(entries);
    this.copiesAfter = new Map(shelves.map(({ id }) => [id, loads.get(id)?.copies ?? 0]));
  }

  room(shelf: Shelf): number {
    return (shelf.capacity ?? Infinity) - this.copiesAfter.get(shelf.id)!;
  }

  roomiest(shelves: readonly Shelf[]): Shelf {
    return shelves.reduce((best, shelf) => (this.room(shelf) > this.room(best) ? shelf : best));
  }

  takeDown({ book, circulating }: CatalogEntry): void {
    if (book.shelfId) this.count(book.shelfId, -circulating);
  }

  putOn(
    shelf: Shelf,
    { book, circulating }: CatalogEntry,
    reason: ShelfSuggestion['reason'],
  ): void {
    this.count(shelf.id, circulating);
    this.suggestions.push({
      bookId: book.id,
      fromShelfId: book.shelfId,
      toShelfId: shelf.id,
      reason,
      overfills: this.room(shelf) < 0,
    });
  }

  private count(shelfId: string, copies: number): void {
    this.copiesAfter.set(shelfId, this.copiesAfter.get(shelfId)! + copies);
  }
}

/** Gives the shelves that list a book's genre, in order of code. */
function homesAmong(shelves: readonly Shelf[]): (entry: CatalogEntry) => readonly Shelf[] {
  const byGenre = new Map<string | null, Shelf[]>();
  for (const shelf of shelves) {
    for (const id of shelf.genreIds) byGenre.set(id, [...(byGenre.get(id) ?? []), shelf]);
  }
  return ({ book }) => byGenre.get(book.genreId) ?? [];
}

/** Gives a test for whether a dismissal still holds. It lapses as its thirtieth day begins. */
export function holdsOn(today: string): (dismissal: DismissedSuggestion) => boolean {
  const oldest = fromCalendarDate(daysAfter(today, 1 - DISMISSAL_DAYS)).getTime();
  return ({ dismissedAt }) => Date.parse(dismissedAt) >= oldest;
}

export function reviewShelves(
  entries: readonly CatalogEntry[],
  allShelves: readonly Shelf[],
  dismissals: readonly DismissedSuggestion[],
  today: string,
): ShelfReview {
  const shelves = sortByName(allShelves, (shelf) => shelf.code);
  const plan = new Plan(entries, shelves);
  const homesOf = homesAmong(shelves);
  const isHome = (entry: CatalogEntry, shelfId: string | null): boolean =>
    homesOf(entry).some((shelf) => shelf.id === shelfId);

  // "Leave this book" covers all of its genre's shelves, or the next one would be offered at once.
  const dismissed = groupBy(dismissals.filter(holdsOn(today)), ({ bookId }) => bookId);
  const isDismissed = (entry: CatalogEntry): boolean =>
    dismissed.get(entry.book.id)?.some(({ toShelfId }) => isHome(entry, toShelfId)) ?? false;

  const misplaced = entries.filter(
    (entry) => homesOf(entry).length && !isHome(entry, entry.book.shelfId) && !isDismissed(entry),
  );
  for (const entry of misplaced) plan.takeDown(entry);
  const crowded = shelves
    .map((shelf) => ({ shelf, excess: -plan.room(shelf) }))
    .filter(({ excess }) => excess > 0);
  for (const entry of misplaced) {
    const reason = entry.book.shelfId ? 'GenreMismatch' : 'Unshelved';
    plan.putOn(plan.roomiest(homesOf(entry)), entry, reason);
  }

  const byShelf = groupBy(crowded.length ? entries : [], ({ book }) => book.shelfId);
  for (const { shelf, excess } of crowded) {
    let toMove = excess;
    for (const entry of byShelf.get(shelf.id)!.sort(CATALOG_ORDERS.added)) {
      if (toMove <= 0) break;
      const others = homesOf(entry).filter((home) => home !== shelf);
      if (!entry.circulating || !others.length || !isHome(entry, shelf.id)) continue;
      const target = plan.roomiest(others);
      if (plan.room(target) < entry.circulating) continue;
      // A dismissed move still counts: the teacher has accepted that much crowding.
      toMove -= entry.circulating;
      if (isDismissed(entry)) continue;
      plan.takeDown(entry);
      plan.putOn(target, entry, 'OverCapacity');
    }
  }
  return { suggestions: plan.suggestions, copiesAfter: plan.copiesAfter };
}
