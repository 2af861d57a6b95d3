import { LIMITS, type Copy } from '@bookcubby/records';
import { gone } from './Draft';
import { Refusal } from './errors';
import type { Library } from './library/Library';
import { referencesOf } from './references';
import { TABLE_NAMES, type Changes } from './tables';

/** The rules that hold whichever operation, or Undo, made the changes. */
export function checkChanges(library: Library, changes: Changes): void {
  checkReferences(library, changes);
  checkCopyLimit(library, changes);
}

/** The database would refuse a missing genre or shelf too, but not in a teacher's words. */
function checkReferences(library: Library, changes: Changes): void {
  for (const table of TABLE_NAMES) {
    for (const row of changes[table].values()) {
      for (const used of row ? referencesOf(table, row) : []) {
        const rows = changes[used.table].has(used.id) ? changes : library.rows;
        if (!rows[used.table].get(used.id)) throw gone(used.table);
      }
    }
  }
}

function checkCopyLimit(library: Library, changes: Changes): void {
  const gains = new Map<string, number>();
  const count = (copy: Copy | undefined, gain: number): void => {
    if (copy?.status !== 'Available' && copy?.status !== 'Out') return;
    gains.set(copy.bookId, (gains.get(copy.bookId) ?? 0) + gain);
  };
  for (const [id, copy] of changes.copies) {
    count(library.rows.copies.get(id), -1);
    count(copy, 1);
  }
  for (const [bookId, gain] of gains) {
    if (gain > 0 && (library.entry(bookId)?.circulating ?? 0) + gain > LIMITS.copies) {
      throw new Refusal(`A book can have up to ${LIMITS.copies} copies.`);
    }
  }
}
