import type { Book, Shelf } from '@bookcubby/records';
import { firstBodyRow, hasContent, type RowNote, type Sheet, type Warn } from '../sheet';
import { addCopies, type NumberedBook } from './addCopies';
import { BookIndex, identityOf } from './bookIndex';
import type { BookLayout } from './fields';
import { rowReader } from './rowReader';
import { rowScreener } from './rowScreener';
import { tableOf } from './table';

/** Each row with content below the header is in exactly one of the first four lists. */
export interface BookReading {
  /** New books, whose ISBNs are unique among themselves and in the catalog. */
  books: NumberedBook[];
  /** Rows folded into an earlier row as more copies. */
  extraCopies: RowNote[];
  alreadyHere: RowNote[];
  skipped: RowNote[];
  warnings: RowNote[];
}

const UNREADABLE_LETTER = '\ufffd';

function indexCatalog(catalog: readonly Book[]): BookIndex<Book> {
  const index = new BookIndex<Book>();
  for (const book of catalog) if (!book.deleted) index.add(book, identityOf(book));
  return index;
}

/** What importing a sheet into a library would do. */
export function readBooks(
  sheet: Sheet,
  layout: BookLayout,
  catalog: readonly Book[] = [],
  shelves: readonly Shelf[] = [],
): BookReading {
  const reading: BookReading = {
    books: [],
    extraCopies: [],
    alreadyHere: [],
    skipped: [],
    warnings: [],
  };
  const table = tableOf(sheet, layout);
  const reasonToSkip = rowScreener(table);
  const readRow = rowReader(table, shelves);
  const inCatalog = indexCatalog(catalog);
  const inFile = new BookIndex<NumberedBook>();

  /** Returns whether the row adds anything to the library. */
  function place(book: NumberedBook, warn: Warn): boolean {
    const { row } = book;
    const identity = identityOf(book);
    const rival =
      inCatalog.rivalFor(book.isbn13, identity) ?? inFile.rivalFor(book.isbn13, identity);
    if (rival) {
      warn(`“${book.title}” has the same ISBN as “${rival.title}”, so the ISBN is left out.`);
      book.isbn13 = null;
    }

    if (inCatalog.find(book.isbn13, identity)) {
      reading.alreadyHere.push({ row, reason: `“${book.title}” is already in your library.` });
      return false;
    }
    const first = inFile.find(book.isbn13, identity);
    const sharesIsbn = book.isbn13 !== null && book.isbn13 === first?.isbn13;
    if (first && (sharesIsbn || !table.isOwnExport)) {
      addCopies(first, book, warn);
      inFile.add(first, identity);
      reading.extraCopies.push({ row, reason: `“${first.title}” is also in row ${first.row}.` });
    } else {
      inFile.add(book, identity);
      reading.books.push(book);
    }
    return true;
  }

  for (let index = firstBodyRow(layout.headerRow); index < sheet.rows.length; index++) {
    const cells = sheet.rows[index]!;
    if (!hasContent(cells)) continue;
    const row = index + 1;
    const warnings = new Set<string>();
    const warn: Warn = (reason) => warnings.add(reason);
    if (cells.some((cell, column) => layout.columns[column] && cell.includes(UNREADABLE_LETTER))) {
      warn('Some letters in this row could not be read. Try another text encoding.');
    }
    const reason = reasonToSkip(index, warn);
    if (reason) reading.skipped.push({ row, reason });
    else if (place({ ...readRow(cells, warn), row }, warn)) {
      warnings.forEach((warning) => reading.warnings.push({ row, reason: warning }));
    }
  }
  return reading;
}
