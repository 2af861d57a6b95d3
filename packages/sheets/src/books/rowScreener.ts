import { nameKey, tidy } from '@bookcubby/records';
import { filledCount, hasContent, isFilled, tableStart, type Row, type Warn } from '../sheet';
import { most, sample, share } from '../tally';
import { isCommonGenre } from './commonGenres';
import type { Table } from './table';

const TOTAL =
  /^(?:(?:grand |sub-?)?totals?|totaal|gesamt|summe)(?: (?:number of )?(?:books|copies|titles))?[:\s\d]*(?:books|copies|titles)?$/i;
const BOOK_EVIDENCE = ['authors', 'authorLast', 'isbn'] as const;
const LIST_NAME =
  /(?:\b(?:my|our|class|classroom) (?:books|library)|\bbook ?list|\binventory)[\d\s-]*$/i;
const DIVIDER = /^(?:[-–—=*_~#`.·•] ?)+$/;
const HEADING_SHAPES = [
  /:$|^(?:[-=*_~#/—]{2}|[#—] )/,
  /^(?:shelf|bin|basket|box|tub|section|level|grade|unit|page) (?:\S{1,2}|\d.*)(?:$|:| [-–—])/i,
  /^(?:(?:last )?(?:updated|exported|printed|generated)\b.*\d|source:|end of (?:list|report))/i,
  /^\(?\d+ (?:books|titles|rows|records)\)?$/i,
];

const isShouted = (text: string): boolean => /[A-Z]{4}/.test(text) && text === text.toUpperCase();

/** Judges a row that holds only a title, in a table whose other rows hold more. */
function headingTest(table: Table): (title: string, index: number) => boolean {
  const { rows } = table.sheet;
  const start = tableStart(table.sheet);
  const sections = new Set([...table.values('genre'), ...table.values('shelf')].map(nameKey));
  const fullRows = sample(table.body).filter((row) => filledCount(row) > 1);
  const shoutsTitles = most(fullRows, (row) => isShouted(table.cell(row, 'title')));
  const opensBlock = (index: number): boolean =>
    !hasContent(rows[index - 1]) && filledCount(rows[index + 1]) > 1;

  return (title, index) =>
    index < start ||
    opensBlock(index) ||
    isCommonGenre(title) ||
    sections.has(nameKey(title)) ||
    (isShouted(title) && !shoutsTitles) ||
    HEADING_SHAPES.some((shape) => shape.test(title));
}

/** Gives the reason why the row at an index is no book, or null if it is one. */
export function rowScreener(table: Table): (index: number, warn: Warn) => string | null {
  const { headers, cell } = table;
  const isHeading = headingTest(table);
  const hasFullRows = share(sample(table.body), (row) => filledCount(row) > 1) >= 1 / 3;
  const headerKeys = headers.map(nameKey);
  const repeatsHeader = (row: Row): boolean =>
    headers.length > 0 && headerKeys.every((key, column) => nameKey(row[column] ?? '') === key);
  const isTotal = (row: Row, title: string): boolean =>
    TOTAL.test(title) && !BOOK_EVIDENCE.some((field) => /\p{L}|\d{6}/u.test(cell(row, field)));

  return (index, warn) => {
    const row = table.sheet.rows[index]!;
    const title = tidy(cell(row, 'title'));
    if (!title) return `The row with “${tidy(row.find(isFilled)!)}” has no title.`;
    if (repeatsHeader(row)) return 'This row repeats the header.';
    if (table.isOwnExport) return null;
    if (DIVIDER.test(title)) return 'This row is only a dividing line.';
    if (row === table.body[0] && filledCount(row) === 1 && LIST_NAME.test(title)) {
      return `“${title}” looks like the name of the list, not a book.`;
    }
    if (isTotal(row, title)) return `“${title}” looks like a total, not a book.`;

    if (hasFullRows && filledCount(row) === 1) {
      if (isHeading(title, index)) {
        return `“${title}” looks like a heading. If it is a book, give it an author.`;
      }
      warn(`“${title}” has only a title. It is taken as a book, not a heading.`);
    }
    if (headers.length && hasContent(row.slice(headers.length))) {
      warn('This row has more cells than the header. Check that its details are in place.');
    }
    return null;
  };
}
