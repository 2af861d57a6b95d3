import { isPlaceholder } from '../cells/text';
import { bodyRows, columnIndexes, columnValues, hasContent, tableStart, topRows } from '../sheet';
import type { Row, Sheet } from '../sheet';
import { best, sample, share } from '../tally';
import { fieldOfHeader } from './headerNames';

/** Counts a row's header words, except in a column full of them, such as a format of "Book". */
function headerWordCounter(rows: readonly Row[]): (row?: Row) => number {
  const telling = columnIndexes(rows).filter((column) => {
    const values = columnValues(rows, column);
    return values.length < 2 || share(values, fieldOfHeader) < 0.7;
  });
  return (row = []) =>
    new Set(telling.flatMap((column) => fieldOfHeader(row[column] ?? '') ?? [])).size;
}

/** A header in unknown words still shows, as words on top of a column of numbers. */
function sitsAboveNumbers(sheet: Sheet, index: number): boolean {
  const row = sheet.rows[index] ?? [];
  if (row.some((cell) => /\d/.test(cell))) return false;
  const body = sample(bodyRows(sheet, index));
  const isNumber = (cell: string): boolean => /^[\d\s-]+$/.test(cell);
  return row.some(
    (cell, column) => !isPlaceholder(cell) && share(columnValues(body, column), isNumber) > 0.9,
  );
}

export function findHeaderRow(sheet: Sheet): number | null {
  const { rows } = sheet;
  const top = topRows(sheet);
  if (top.every((index) => !hasContent(rows[index]?.slice(1)))) {
    const namesTitles = (index: number): boolean => fieldOfHeader(rows[index]![0]!) === 'title';
    return top.slice(0, 4).filter(namesTitles).pop() ?? null;
  }

  const headerWords = headerWordCounter(top.map((index) => rows[index]!));
  const richest = best(top, (index) => headerWords(rows[index]) - 1);
  if (richest !== null) return richest;
  // One known word is weak evidence: lower down it is a book, and higher up the list's title.
  const start = tableStart(sheet);
  return headerWords(rows[start]) || sitsAboveNumbers(sheet, start) ? start : null;
}
