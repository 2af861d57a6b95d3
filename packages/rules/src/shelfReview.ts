import type { DismissedSuggestion, Shelf } from '@bookcubby/records';
import { CATALOG_ORDERS, type CatalogEntry } from './catalogEntry';
import { daysAfter, fromCalendarDate } from './dates';
import { groupBy } from './ordering';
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

/** A shelf as it would be after the moves proposed so far. */
interface Place {
  readonly shelf: Shelf;
  /** The books that are on it now, but for those that their genre sends elsewhere. */
  readonly kept: CatalogEntry[];
  copies: number;
  room: number;
}

const NOWHERE: readonly Place[] = [];

/** The moves proposed so far, and the room that they would leave on each shelf. */
class Plan {
  /** In order of code. */
  readonly places: readonly Place[];
  private readonly suggestions: ShelfSuggestion[] = [];
  private readonly byShelfId = new Map<string | null, Place>();
  private readonly byGenreId = new Map<string | null, Place[]>();

  constructor(shelves: readonly Shelf[]) {
    this.places = sortByName(shelves, (shelf) => shelf.code).map((shelf) => ({
      shelf,
      kept: [],
      copies: 0,
      room: shelf.capacity ?? Infinity,
    }));
    for (const place of this.places) {
      this.byShelfId.set(place.shelf.id, place);
      for (const id of place.shelf.genreIds) {
        this.byGenreId.set(id, (this.byGenreId.get(id) ?? []).concat(place));
      }
    }
  }

  /** The shelves that list a book's genre, in order of code. */
  homesOf({ book }: CatalogEntry): readonly Place[] {
    return this.byGenreId.get(book.genreId) ?? NOWHERE;
  }

  isHome({ book: { genreId } }: CatalogEntry, shelfId: string | null): boolean {
    return !!genreId && !!this.byShelfId.get(shelfId)?.shelf.genreIds.includes(genreId);
  }

  keep(entry: CatalogEntry): void {
    const place = this.byShelfId.get(entry.book.shelfId);
    if (!place) return;
    place.kept.push(entry);
    count(place, entry.circulating);
  }

  putOn(
    place: Place,
    { book, circulating }: CatalogEntry,
    reason: ShelfSuggestion['reason'],
  ): void {
    count(place, circulating);
    this.suggestions.push({
      bookId: book.id,
      fromShelfId: book.shelfId,
      toShelfId: place.shelf.id,
      reason,
      overfills: place.room < 0,
    });
  }

  toReview(): ShelfReview {
    const copiesAfter = new Map(this.places.map(({ shelf, copies }) => [shelf.id, copies]));
    return { suggestions: this.suggestions, copiesAfter };
  }
}

function count(place: Place, copies: number): void {
  place.copies += copies;
  place.room -= copies;
}

/** Of equals, the first. */
function roomiest(places: readonly Place[], except?: Place): Place | undefined {
  let best: Place | undefined;
  let mostRoom = -Infinity;
  for (let i = 0; i < places.length; i++) {
    const place = places[i]!;
    if (place.room <= mostRoom || place === except) continue;
    best = place;
    mostRoom = place.room;
  }
  return best;
}

/** Gives a test for whether a dismissal still holds. It lapses as its thirtieth day begins. */
export function holdsOn(today: string): (dismissal: DismissedSuggestion) => boolean {
  const oldest = fromCalendarDate(daysAfter(today, 1 - DISMISSAL_DAYS)).getTime();
  return ({ dismissedAt }) => Date.parse(dismissedAt) >= oldest;
}

export function reviewShelves(
  entries: readonly CatalogEntry[],
  shelves: readonly Shelf[],
  dismissals: readonly DismissedSuggestion[],
  today: string,
): ShelfReview {
  const plan = new Plan(shelves);

  // "Leave this book" covers all of its genre's shelves, or the next one would be offered at once.
  const dismissed = groupBy(dismissals.filter(holdsOn(today)), ({ bookId }) => bookId);
  const isDismissed = (entry: CatalogEntry): boolean =>
    dismissed.get(entry.book.id)?.some(({ toShelfId }) => plan.isHome(entry, toShelfId)) ?? false;

  const misplaced: CatalogEntry[] = [];
  for (const entry of entries) {
    const isSettled = plan.isHome(entry, entry.book.shelfId) || !plan.homesOf(entry).length;
    if (isSettled || isDismissed(entry)) plan.keep(entry);
    else misplaced.push(entry);
  }
  const crowded = plan.places
    .map((place) => ({ place, excess: -place.room }))
    .filter(({ excess }) => excess > 0);
  for (const entry of misplaced) {
    const reason = entry.book.shelfId ? 'GenreMismatch' : 'Unshelved';
    plan.putOn(roomiest(plan.homesOf(entry))!, entry, reason);
  }

  for (const { place, excess } of crowded) {
    let toMove = excess;
    for (const entry of place.kept.sort(CATALOG_ORDERS.added)) {
      if (toMove <= 0) break;
      if (!entry.circulating || !plan.isHome(entry, place.shelf.id)) continue;
      const target = roomiest(plan.homesOf(entry), place);
      if (!target || target.room < entry.circulating) continue;
      // A dismissed move still counts: the teacher has accepted that much crowding.
      toMove -= entry.circulating;
      if (isDismissed(entry)) continue;
      count(place, -entry.circulating);
      plan.putOn(target, entry, 'OverCapacity');
    }
  }
  return plan.toReview();
}
