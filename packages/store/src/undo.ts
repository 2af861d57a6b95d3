import type { Copy } from '@bookcubby/records';
import { quoted } from '@bookcubby/rules';
import type { Draft } from './Draft';
import { Refusal } from './errors';
import type { Library } from './library/Library';
import { referencesOf } from './references';
import { noChanges, TABLE_NAMES, type RowChanges, type Rows, type TableName } from './tables';
import { uniqueKeyOf } from './uniqueKeys';

/** What a write did, to which library. */
export interface Receipt {
  library: Library;
  before: RowChanges;
  after: RowChanges;
}

/** Must be made before the changes are applied. */
export function receiptFor(library: Library, after: RowChanges): Receipt {
  const before = noChanges();
  const note = <Table extends TableName>(table: Table): void => {
    for (const id of after[table].keys()) before[table].set(id, library.rows[table].get(id));
  };
  TABLE_NAMES.forEach(note);
  return { library, before, after };
}

/** Puts back exactly the rows that a write replaced, so that it leaves no trace in history. */
export function undo(draft: Draft, receipt: Receipt): void {
  const obstacle = whatMovedOn(draft.library, receipt);
  if (obstacle) throw cannotUndo(obstacle);

  const { before, after } = receipt;
  for (const table of TABLE_NAMES) {
    for (const [id, row] of before[table]) {
      if (row) draft.put(table, row);
      else draft.remove(table, id);
    }
  }
  // A replaced photo's file is gone, so the book keeps the photo that it has now.
  for (const [id, book] of before.books) {
    const coverUri = after.books.get(id)?.coverUri ?? null;
    if (book && book.coverUri !== coverUri) draft.put('books', { ...book, coverUri });
  }
  spareWhatIsInUse(draft);
}

function cannotUndo(obstacle: string): Refusal {
  return new Refusal(`${obstacle}, so this can’t be undone.`);
}

const COPY_FATES: Record<Copy['status'], string> = {
  Available: 'has been returned',
  Out: 'has been checked out',
  Lost: 'has been marked lost',
  Retired: 'has been retired',
};

const TAKEN_SINCE: Partial<Record<TableName, string>> = {
  genres: 'That name has been used again since',
  shelves: 'That code has been used again since',
  books: 'That ISBN has been given to another book since',
  copies: 'Another copy has been added since',
};

function whatMovedOn(library: Library, { before, after, ...receipt }: Receipt): string | null {
  if (library !== receipt.library) return 'The library has been replaced';
  const { books, copies, students } = library.rows;

  for (const [id, copy] of after.copies) {
    const current = copies.get(id);
    if (!copy || current === copy) continue;
    const book = books.get(copy.bookId);
    if (!current || !book || book.deleted) return 'That copy has been deleted since';
    return `That copy of ${quoted(book.title)} ${COPY_FATES[current.status]} since`;
  }
  for (const loan of before.loans.values()) {
    if (loan?.status === 'Open' && students.get(loan.studentId)?.deleted) {
      return 'That student has been deleted since';
    }
  }
  for (const table of TABLE_NAMES) {
    for (const [id, row] of after[table]) {
      if (library.rows[table].get(id) === row) continue;
      return `${row && 'title' in row ? quoted(row.title) : 'Something'} has been changed since`;
    }
  }
  const contested = TABLE_NAMES.find((table) => isAnyKeyTaken(library, table, before));
  return contested ? (TAKEN_SINCE[contested] ?? 'Something has been changed since') : null;
}

/** Whether a row that would come back has lost its name, number or ISBN to another. */
function isAnyKeyTaken(library: Library, table: TableName, before: RowChanges): boolean {
  const rows = library.rows[table];
  const keyOf = (row?: Rows[TableName]): string | null => (row ? uniqueKeyOf(table, row) : null);
  const wanted = new Set<string | null>();
  for (const [id, row] of before[table]) {
    const key = keyOf(row);
    if (key && key !== keyOf(rows.get(id))) wanted.add(key);
  }
  return (
    wanted.size > 0 &&
    rows.all().some((row) => !before[table].has(row.id) && wanted.has(keyOf(row)))
  );
}

/** A genre or shelf that the write made stays if other records have come to use it. */
function spareWhatIsInUse(draft: Draft): void {
  const { changes, library } = draft;
  const isGoing = (table: TableName, id: string): boolean =>
    changes[table].has(id) && !changes[table].get(id);
  const takesAnyFrom = (table: TableName): boolean =>
    [...changes[table].values()].includes(undefined);
  if (!(['genres', 'shelves', 'books', 'students'] as const).some(takesAnyFrom)) return;

  // Last table first, so that a spared shelf goes on to spare its genres.
  for (const table of [...TABLE_NAMES].reverse()) {
    for (const row of library.rows[table].all()) {
      if (changes[table].has(row.id)) continue;
      for (const used of referencesOf(table, row)) {
        if (!isGoing(used.table, used.id)) continue;
        if (table === 'dismissedSuggestions') draft.remove(table, row.id);
        else if (table === 'copies') throw cannotUndo('Another copy has been added since');
        else if (table === 'loans') throw cannotUndo('A book has been checked out since');
        else changes[used.table].delete(used.id);
      }
    }
  }
}
