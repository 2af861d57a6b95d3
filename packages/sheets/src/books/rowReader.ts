import { LIMITS, tidy, uniqueNames, type ListedBook, type Shelf } from '@bookcubby/records';
import { fold } from '@bookcubby/rules';
import { listsPeopleWithCommas, readAuthors } from '../cells/authors';
import { readCopies } from '../cells/copies';
import { readIsbn } from '../cells/isbn';
import { readLevel } from '../cells/level';
import { readGenres, readTags } from '../cells/list';
import { fit, isPlaceholder } from '../cells/text';
import {
  hasCatalogPunctuation,
  withoutCatalogPunctuation,
  withoutCatalogSlash,
} from '../cells/title';
import { remembered } from '../remembered';
import type { Row, Warn } from '../sheet';
import { sample } from '../tally';
import { shelfFinder } from './shelfFinder';
import type { Table } from './table';

type Reader<Value> = (row: Row, warn: Warn) => Value;

function fitNames(names: readonly string[], what: string, warn: Warn): string[] {
  return uniqueNames(names.map((name) => fit(name, LIMITS.name, what, warn)));
}

function saysNothing(table: Table, text: string): boolean {
  return table.isOwnExport ? !text : isPlaceholder(text);
}

function titleCleaner(table: Table): (title: string) => string {
  if (table.isOwnExport) return (title) => title;
  const titles = sample(table.body).map((row) => table.cell(row, 'title'));
  return hasCatalogPunctuation(titles) ? withoutCatalogPunctuation : withoutCatalogSlash;
}

function titleReader(table: Table): Reader<string> {
  const clean = titleCleaner(table);
  return (row, warn) => {
    const title = clean(tidy(table.cell(row, 'title')));
    const subtitles = table
      .cells(row, 'subtitle')
      .map((cell) => clean(tidy(cell)))
      .filter((text) => !isPlaceholder(text) && !fold(` ${title}`).endsWith(fold(` ${text}`)));
    return fit([title, ...subtitles].join(': '), LIMITS.title, 'title', warn);
  };
}

function authorsReader(table: Table): Reader<string[]> {
  const cells = table.body.map((row) => table.cell(row, 'authors'));
  const commasPartPeople = listsPeopleWithCommas(
    sample(cells.filter((cell) => cell.includes(','))),
  );
  const authorsIn = remembered((cell) => readAuthors(cell, commasPartPeople));
  return (row, warn) => {
    const whole = table.cells(row, 'authors').flatMap(authorsIn);
    const parts = [table.cell(row, 'authorFirst'), table.cell(row, 'authorLast')]
      .filter((part) => !isPlaceholder(part))
      .map(tidy);
    // Libib gives the first author both whole and in parts.
    const repeatsWhole = parts.every((part) => fold(whole.join(' ')).includes(fold(part)));
    const names = repeatsWhole ? whole : [...readAuthors(parts.join(' '), true), ...whole];
    return fitNames(names.map(tidy), 'author’s name', warn);
  };
}

function shelfReader(table: Table, shelves: readonly Shelf[]): Reader<ListedBook['shelf']> {
  const findShelf = shelfFinder(shelves, [...table.values('shelf'), ...table.values('shelfLabel')]);
  return (row, warn) => {
    const name = (cell: string): string => fit(tidy(cell), LIMITS.name, 'shelf’s name', warn);
    const label = name(table.cell(row, 'shelfLabel'));
    const location = name(table.cell(row, 'shelf')) || label;
    return saysNothing(table, location) ? null : findShelf(location, label);
  };
}

function readNotes(table: Table, row: Row, warn: Warn): string {
  const notes = table
    .cells(row, 'notes')
    .map((cell) => cell.replaceAll('\0', '').trim())
    .filter((note) => !saysNothing(table, note));
  return fit(notes.join('\n'), LIMITS.notes, 'note', warn);
}

/** Reads a row that has a title as a book within the catalog's limits. */
export function rowReader(table: Table, shelves: readonly Shelf[]): Reader<ListedBook> {
  const titleOf = titleReader(table);
  const authorsOf = authorsReader(table);
  const shelfOf = shelfReader(table, shelves);
  const genresIn = remembered(readGenres);
  return (row, warn) => {
    const genres = fitNames(genresIn(table.cell(row, 'genre')), 'genre', warn);
    const tags = table.cells(row, 'tags').flatMap(readTags);
    const level = readLevel(table.cell(row, 'level'), table.layout.levelScale, warn);
    return {
      title: titleOf(row, warn),
      authors: authorsOf(row, warn),
      isbn13: readIsbn(table.cells(row, 'isbn'), warn),
      genre: genres[0] ?? null,
      tags: fitNames([...genres.slice(1), ...tags, ...level.tags], 'tag', warn),
      shelf: shelfOf(row, warn),
      readingLevel: level.level,
      copies: readCopies(table.cell(row, 'copies'), warn),
      notes: readNotes(table, row, warn),
    };
  };
}
