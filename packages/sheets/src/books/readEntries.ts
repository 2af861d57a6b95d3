import type { ListedBook, Shelf } from '@bookcubby/records';
import { firstBodyRow, hasContent, type RowNote, type Warn } from '../sheet';
import { identityOf, type Identity } from './bookIndex';
import { rowReader } from './rowReader';
import { rowScreener } from './rowScreener';
import type { Table } from './table';

export type NumberedBook = ListedBook & { row: number };

/** One row as a book, before it is compared with other rows and with the catalog. */
export interface Entry {
  book: NumberedBook;
  identity: Identity;
  warnings: string[];
}

const UNREADABLE_LETTER = '\ufffd';

export function readEntries(
  table: Table,
  shelves: readonly Shelf[],
): { entries: Entry[]; skipped: RowNote[] } {
  const { headerRow, columns } = table.layout;
  const reasonToSkip = rowScreener(table);
  const readRow = rowReader(table, shelves);
  const entries: Entry[] = [];
  const skipped: RowNote[] = [];

  table.sheet.rows.forEach((cells, index) => {
    if (index < firstBodyRow(headerRow) || !hasContent(cells)) return;
    const row = index + 1;
    const warnings: string[] = [];
    const warn: Warn = (reason) => warnings.push(reason);
    if (cells.some((cell, column) => columns[column] && cell.includes(UNREADABLE_LETTER))) {
      warn('Some letters in this row could not be read. Try another text encoding.');
    }
    const reason = reasonToSkip(index, warn);
    if (reason) {
      skipped.push({ row, reason });
    } else {
      const book = { ...readRow(cells, warn), row };
      entries.push({ book, identity: identityOf(book), warnings });
    }
  });
  return { entries, skipped };
}
