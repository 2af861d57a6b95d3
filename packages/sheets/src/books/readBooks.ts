import type { Book, Shelf } from '@bookcubby/records';
import type { RowNote, Sheet, Warn } from '../sheet';
import { addCopies } from './addCopies';
import { BookIndex, identityOf } from './bookIndex';
import type { BookLayout } from './fields';
import { readEntries, type Entry, type NumberedBook } from './readEntries';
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

function indexCatalog(catalog: readonly Book[], entries: readonly Entry[]): BookIndex<Book> {
  const index = new BookIndex<Book>();
  for (const book of catalog) if (!book.deleted) index.add(book, identityOf(book));
  // A row that matches by ISBN shows how this file writes the author in rows that have none.
  for (const { book, identity } of entries) {
    const known = !index.rivalFor(book.isbn13, identity) && index.find(book.isbn13, identity);
    if (known) index.add(known, identity);
  }
  return index;
}

/** What importing a sheet into a library would do. */
export function readBooks(
  sheet: Sheet,
  layout: BookLayout,
  catalog: readonly Book[] = [],
  shelves: readonly Shelf[] = [],
): BookReading {
  const table = tableOf(sheet, layout);
  const { entries, skipped } = readEntries(table, shelves);
  const reading: BookReading = {
    books: [],
    extraCopies: [],
    alreadyHere: [],
    skipped,
    warnings: [],
  };
  const inCatalog = indexCatalog(catalog, entries);
  const inFile = new BookIndex<NumberedBook>();

  for (const { book, identity, warnings } of entries) {
    const { row, title, isbn13 } = book;
    const warn: Warn = (reason) => warnings.push(reason);
    const rival = inCatalog.rivalFor(isbn13, identity) ?? inFile.rivalFor(isbn13, identity);
    if (rival) {
      warn(`“${title}” has the same ISBN as “${rival.title}”, so the ISBN is left out.`);
      book.isbn13 = null;
    }

    if (inCatalog.find(book.isbn13, identity)) {
      reading.alreadyHere.push({ row, reason: `“${title}” is already in your library.` });
      continue;
    }
    const first = inFile.find(book.isbn13, identity);
    const sharesIsbn = book.isbn13 !== null && book.isbn13 === first?.isbn13;
    if (first && (sharesIsbn || !table.isOwnExport)) {
      addCopies(first, book, warn);
      inFile.add(first, identity);
      reading.extraCopies.push({ row, reason: `“${title}” is also in row ${first.row}.` });
    } else {
      inFile.add(book, identity);
      reading.books.push(book);
    }
    for (const reason of new Set(warnings)) reading.warnings.push({ row, reason });
  }
  return reading;
}
