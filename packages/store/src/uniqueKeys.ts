import { nameKey } from '@bookcubby/records';
import type { Rows, TableName } from './tables';

const UNIQUE_KEYS: { [Table in TableName]: (row: Rows[Table]) => string | null } = {
  genres: (genre) => nameKey(genre.name),
  shelves: (shelf) => nameKey(shelf.code),
  books: (book) => book.isbn13,
  copies: (copy) => `${copy.bookId} ${copy.copyNumber}`,
  students: () => null,
  loans: (loan) => (loan.returnedAt ? null : loan.copyId),
  dismissedSuggestions: (row) => `${row.bookId} ${row.toShelfId}`,
};

/** What a row, besides its id, shares with no other row of its table. */
export function uniqueKeyOf<Table extends TableName>(
  table: Table,
  row: Rows[Table],
): string | null {
  return UNIQUE_KEYS[table](row);
}
