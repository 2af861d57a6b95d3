import { guessLevelScale, readableShare } from '../cells/level';
import { columnIndexes, columnValues, type Row } from '../sheet';
import { best } from '../tally';
import { holdsIsbns } from './columnsByContent';
import { BOOK_FIELDS, type BookField } from './fields';
import { addingField, matchMainHeader } from './headerNames';

interface Column {
  index: number;
  header: string;
  values: string[];
}

/** For a field that no header names exactly: "Title of picture book", or a "Barcode" of ISBNs. */
const LAST_RESORTS: [BookField, (column: Column) => boolean][] = [
  ['title', ({ header }) => /(?:^|[ _])title/i.test(header)],
  ['isbn', ({ values }) => holdsIsbns(values)],
];

/** Levels in words, such as "Easy" or "Cycle 2", fit no scale but make good tags. */
function holdsLevelWords({ header, values }: Column): boolean {
  return readableShare(values, guessLevelScale(header, values)) < 0.2;
}

/** The best-named rival, passing over those that an export leaves mostly empty. */
function strongest(rivals: readonly Column[]): Column | null {
  const fullest = Math.max(...rivals.map(({ values }) => values.length));
  const inUse = rivals.filter(({ values }) => values.length * 2 >= fullest);
  return best(inUse, ({ header }) => 1 / (1 + matchMainHeader(header)!.rank));
}

export function columnsByHeader(headers: Row, body: readonly Row[]): (BookField | null)[] {
  const columns = columnIndexes([headers, ...body]).map((index) => ({
    index,
    header: headers[index] ?? '',
    values: columnValues(body, index),
  }));
  const fields = columns.map(({ header }) => addingField(header));

  for (const { value: field } of BOOK_FIELDS) {
    let rivals = columns.filter(({ header }) => matchMainHeader(header)?.meaning === field);
    if (field === 'level') {
      for (const { index } of rivals.filter(holdsLevelWords)) fields[index] = 'tags';
      rivals = rivals.filter(({ index }) => !fields[index]);
    }
    const winner = strongest(rivals);
    if (winner) fields[winner.index] = field;
  }

  for (const [field, fits] of LAST_RESORTS) {
    if (fields.includes(field)) continue;
    const found = columns.find((column) => !fields[column.index] && fits(column));
    if (found) fields[found.index] = field;
  }
  return fields;
}
