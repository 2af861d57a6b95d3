import type { Records } from '../tables';

/** Deleted books, their copies and deleted students are not counted. Past loans are. */
export interface LibraryCounts {
  books: number;
  copies: number;
  students: number;
  loans: number;
  shelves: number;
  covers: number;
}

export function countRecords(records: Omit<Records, 'loans'>, loans: number): LibraryCounts {
  const books = records.books.filter((book) => !book.deleted);
  const bookIds = new Set(books.map((book) => book.id));
  return {
    books: books.length,
    copies: records.copies.filter((copy) => bookIds.has(copy.bookId)).length,
    students: records.students.filter((student) => !student.deleted).length,
    loans,
    shelves: records.shelves.length,
    covers: books.filter((book) => book.coverUri).length,
  };
}
