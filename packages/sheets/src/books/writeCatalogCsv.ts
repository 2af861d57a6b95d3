import type { ListedBook } from '@bookcubby/records';
import { formatIsbn } from '@bookcubby/rules';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { readAuthors } from '../cells/authors';
import { listWriter, readGenres, readTags } from '../cells/list';
import { guardText } from '../cells/text';
import type { Row } from '../sheet';
import { headerKey } from '../vocabulary';

/** Without it, Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Always with a hyphen, which keeps Excel from rounding the ISBN as a number. */
function hyphenated(isbn13: string): string {
  return formatIsbn(isbn13).replace(/^(\d{3})(?=\d)/, '$1-');
}

/** Made anew for each export, so that what its writers remember goes with it. */
function catalogColumns(): Record<string, (book: ListedBook) => string | number | null> {
  const writeAuthors = listWriter(readAuthors);
  const writeGenres = listWriter(readGenres);
  const writeTags = listWriter(readTags);
  return {
    Title: ({ title }) => guardText(title),
    Authors: ({ authors }) => guardText(writeAuthors(authors)),
    ISBN: ({ isbn13 }) => isbn13 && hyphenated(isbn13),
    Genre: ({ genre }) => genre && guardText(writeGenres([genre])),
    Tags: ({ tags }) => guardText(writeTags(tags)),
    'Shelf code': ({ shelf }) => shelf && guardText(shelf.code),
    'Shelf label': ({ shelf }) => shelf && guardText(shelf.label),
    'Reading level (1-10)': ({ readingLevel }) => readingLevel,
    Copies: ({ copies }) => copies,
    Notes: ({ notes }) => guardText(notes),
  };
}

/** Whether a header has all the columns of an export, in any order and among any others. */
export function isCatalogExport(headers: Row): boolean {
  const keys = new Set(headers.map(headerKey));
  return Object.keys(catalogColumns()).every((name) => keys.has(headerKey(name)));
}

/** A CSV file that opens cleanly in Excel and imports as the same books. */
export function writeCatalogCsv(books: readonly ListedBook[]): Uint8Array {
  const columns = catalogColumns();
  const rows = books.map((book) => Object.values(columns).map((cellOf) => cellOf(book)));
  const csv = Papa.unparse([Object.keys(columns), ...rows], { quotes: true });
  return strToU8(`${BYTE_ORDER_MARK}${csv}\r\n`);
}
