import { LIMITS, nameKey, uniqueNames, type ListedBook } from '@bookcubby/records';
import { capCopies } from '../cells/copies';
import { fit } from '../cells/text';
import type { Warn } from '../sheet';
import type { NumberedBook } from './readEntries';

const SINGLE_DETAILS: [string, (book: ListedBook) => string | null | undefined][] = [
  ['genre', (book) => book.genre],
  ['shelf', (book) => book.shelf?.code],
  ['reading level', (book) => book.readingLevel?.toString()],
];

/** Folds a later row into the first row of the same book, whose blanks it fills. */
export function addCopies(first: NumberedBook, later: ListedBook, warn: Warn): void {
  for (const [name, detailOf] of SINGLE_DETAILS) {
    const [kept, other] = [detailOf(first), detailOf(later)];
    if (kept && other && nameKey(kept) !== nameKey(other)) {
      warn(`“${first.title}” has a different ${name} in row ${first.row}, and keeps that one.`);
    }
  }
  first.copies = capCopies(first.copies + later.copies, warn);
  first.isbn13 ??= later.isbn13;
  first.genre ??= later.genre;
  first.shelf ??= later.shelf;
  first.readingLevel ??= later.readingLevel;
  if (later.authors.length > first.authors.length) first.authors = later.authors;
  first.tags = uniqueNames([...first.tags, ...later.tags]);
  if (!first.notes.includes(later.notes)) {
    first.notes = fit(`${first.notes}\n${later.notes}`.trim(), LIMITS.notes, 'note', warn);
  }
}
