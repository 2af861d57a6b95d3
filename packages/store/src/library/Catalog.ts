import type { CatalogOrder } from '@bookcubby/records';
import { bisect, CATALOG_ORDERS, reorder, sortByTitle, type CatalogEntry } from '@bookcubby/rules';

/** Past this many changed books, sorting afresh beats moving each into place. */
const MOST_PATCHES = 300;

interface SortedList {
  entries: readonly CatalogEntry[];
  /** For each book changed since, by id, the entry that the list still holds. */
  outdated: Map<string, CatalogEntry | undefined>;
}

/** The books in each order. A write only notes what changed; the next read patches the list. */
export class Catalog {
  private readonly entries = new Map<string, CatalogEntry>();
  private readonly lists = new Map<CatalogOrder, SortedList>();

  get(bookId: string): CatalogEntry | undefined {
    return this.entries.get(bookId);
  }

  put(bookId: string, entry: CatalogEntry | undefined): void {
    for (const [order, { outdated }] of this.lists) {
      if (!outdated.has(bookId)) outdated.set(bookId, this.entries.get(bookId));
      if (outdated.size > MOST_PATCHES) this.lists.delete(order);
    }
    if (entry) this.entries.set(bookId, entry);
    else this.entries.delete(bookId);
  }

  sorted(order: CatalogOrder): readonly CatalogEntry[] {
    const list = this.lists.get(order);
    if (list && !list.outdated.size) return list.entries;
    const entries = list ? this.patched(list, order) : this.sortedAfresh(order);
    this.lists.set(order, { entries, outdated: new Map() });
    return entries;
  }

  private sortedAfresh(order: CatalogOrder): CatalogEntry[] {
    return order === 'title'
      ? sortByTitle(this.entries.values())
      : reorder(this.sorted('title'), order);
  }

  private patched(list: SortedList, order: CatalogOrder): CatalogEntry[] {
    const entries = list.entries.slice();
    const placeOf = (entry: CatalogEntry): number =>
      bisect(entries, (other) => CATALOG_ORDERS[order](other, entry) < 0);
    for (const [bookId, old] of list.outdated) {
      const current = this.entries.get(bookId);
      if (old && current && CATALOG_ORDERS[order](old, current) === 0) {
        entries[placeOf(old)] = current;
        continue;
      }
      if (old) entries.splice(placeOf(old), 1);
      if (current) entries.splice(placeOf(current), 0, current);
    }
    return entries;
  }
}
