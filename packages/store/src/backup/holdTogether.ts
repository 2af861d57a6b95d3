import type { Book, CopyStatus, Loan } from '@bookcubby/records';
import { referencesOf } from '../references';
import { TABLE_NAMES, type Records, type Rows, type TableName } from '../tables';
import { uniqueKeyOf } from '../uniqueKeys';

/** Whether records that are each well formed make a library that the store could have made. */
export function holdTogether(records: Records): boolean {
  return (
    TABLE_NAMES.every((table) => hasNoRepeats(table, records[table])) &&
    areDistinct(records.books.map((book) => book.coverUri)) &&
    referencesResolve(records) &&
    copiesAgreeWithLoans(records) &&
    deletedHoldNothing(records)
  );
}

function areDistinct(keys: readonly (string | null)[]): boolean {
  const given = keys.filter((key) => key !== null);
  return new Set(given).size === given.length;
}

function hasNoRepeats(table: TableName, rows: readonly Rows[TableName][]): boolean {
  return (
    areDistinct(rows.map((row) => row.id)) &&
    areDistinct(rows.map((row) => uniqueKeyOf(table, row)))
  );
}

function idsOf(rows: readonly { id: string }[]): Set<string> {
  return new Set(rows.map((row) => row.id));
}

function referencesResolve(records: Records): boolean {
  const ids = new Map(TABLE_NAMES.map((table) => [table, idsOf(records[table])]));
  return TABLE_NAMES.every((table) =>
    records[table].every((row) =>
      referencesOf(table, row).every((used) => ids.get(used.table)?.has(used.id)),
    ),
  );
}

const LOAN_BEHIND: Partial<Record<CopyStatus, Loan['status']>> = { Out: 'Open', Lost: 'Lost' };

function copiesAgreeWithLoans({ copies, loans }: Records): boolean {
  const unreturned = loans.filter((loan) => !loan.returnedAt);
  const statusByCopy = new Map(unreturned.map((loan) => [loan.copyId, loan.status]));
  return (
    loans.every((loan) => (loan.status === 'Returned') === Boolean(loan.returnedAt)) &&
    copies.every((copy) => statusByCopy.get(copy.id) === LOAN_BEHIND[copy.status])
  );
}

function deletedHoldNothing({ books, copies, students, loans }: Records): boolean {
  const deletedBooks = books.filter((book) => book.deleted);
  const bookIds = idsOf(deletedBooks);
  const studentIds = idsOf(students.filter((student) => student.deleted));
  const takesAPlace = (book: Book): boolean =>
    Boolean(book.isbn13 ?? book.shelfId ?? book.coverUri);
  return (
    !deletedBooks.some(takesAPlace) &&
    !copies.some((copy) => copy.status === 'Out' && bookIds.has(copy.bookId)) &&
    !loans.some((loan) => loan.status === 'Open' && studentIds.has(loan.studentId))
  );
}
