import type { Rows, TableName } from './tables';

export interface Reference {
  table: TableName;
  id: string;
}

function to(table: TableName, ...ids: (string | null)[]): Reference[] {
  return ids.flatMap((id) => (id ? { table, id } : []));
}

const REFERENCES: { [Table in TableName]: (row: Rows[Table]) => Reference[] } = {
  genres: () => [],
  shelves: (shelf) => to('genres', ...shelf.genreIds),
  books: (book) => [...to('genres', book.genreId), ...to('shelves', book.shelfId)],
  copies: (copy) => to('books', copy.bookId),
  students: (student) => to('genres', ...student.favoriteGenreIds),
  loans: (loan) => [...to('copies', loan.copyId), ...to('students', loan.studentId)],
  dismissedSuggestions: (row) => [...to('books', row.bookId), ...to('shelves', row.toShelfId)],
};

/** The rows that must exist for this one to make sense. */
export function referencesOf<Table extends TableName>(table: Table, row: Rows[Table]): Reference[] {
  return REFERENCES[table](row);
}
