import { tidy } from '@bookcubby/records';
import { readAuthors } from '../cells/authors';
import { findIsbn } from '../cells/isbn';
import { readableShare } from '../cells/level';
import { readGenres } from '../cells/list';
import { columnIndexes, columnValues, type Row } from '../sheet';
import { best, most, sample, share, variety } from '../tally';
import { isCommonGenre } from './commonGenres';
import type { BookField } from './fields';

const NAME_SHAPE = /^[^\s\d:!?]+(?: [^\s\d:!?]+){1,3}$/;
const TITLE_WORD = /(?:^| )(?:the|an?|of|in|on|to|is|my|for) |['’]s /i;
const MOSTLY = 0.75;

export function holdsIsbns(values: readonly string[]): boolean {
  return most(sample(values), (value) => value.length >= 10 && findIsbn(value));
}

function isPersonName(cell: string): boolean {
  return NAME_SHAPE.test(readAuthors(cell)[0] ?? '') && !TITLE_WORD.test(cell);
}

function unmistakableField(values: readonly string[]): BookField | null {
  if (holdsIsbns(values)) return 'isbn';
  if (most(values, (value) => isCommonGenre(readGenres(value)[0] ?? ''))) return 'genre';
  if (most(values, (value) => /\d0L$/i.test(value))) return 'level';
  // Letters from the start of the alphabet could as well be shelves.
  const reachesLevels = values.some((value) => /^[j-z]$/i.test(value));
  return reachesLevels && readableShare(values, 'letters') >= MOSTLY ? 'level' : null;
}

/** Guesses the columns of a table with no known header. What is in doubt is left to the teacher. */
export function columnsByContent(body: readonly Row[]): (BookField | null)[] {
  const rows = sample(body);
  const columns = columnIndexes(body).map((index) => ({
    index,
    values: columnValues(rows, index).map(tidy),
  }));
  const fields = columns
    .map(({ values }) => unmistakableField(values))
    .map((field, index, all) => (field === 'isbn' || all.indexOf(field) === index ? field : null));

  const [first, second] = columns.filter(
    ({ index, values }) => !fields[index] && most(values, (value) => /\p{L}{3}/u.test(value)),
  );
  if (!first) return fields;
  if (!second) {
    if (variety(first.values) > 0.5) fields[first.index] = 'title';
    return fields;
  }
  // Titles usually come first, so the second column wins a tie for the authors.
  const authors = best([second, first], ({ values }) => share(values, isPersonName));
  if (authors && share(authors.values, isPersonName) >= MOSTLY) {
    const titles = authors === first ? second : first;
    fields[authors.index] = 'authors';
    if (variety(titles.values) >= 0.5) fields[titles.index] = 'title';
  }
  return fields;
}
