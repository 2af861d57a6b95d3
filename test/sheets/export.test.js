import { nameKey, tidy, uniqueNames } from '@bookcubby/records';
import { writeCatalogCsv } from '@bookcubby/sheets';
import fc from 'fast-check';
import { readFile } from './files';

const BLANK = {
  title: 'Holes',
  authors: [],
  isbn13: null,
  genre: null,
  tags: [],
  shelf: null,
  readingLevel: null,
  copies: 1,
  notes: '',
};
const exported = (details) => Buffer.from(writeCatalogCsv([{ ...BLANK, ...details }])).toString();

test('the file is UTF-8 with a byte order mark and Windows line ends', () => {
  expect(exported({ authors: ['Pam Muñoz Ryan', 'Avi'], isbn13: '9780064400558' })).toBe(
    '\ufeff"Title","Authors","ISBN","Genre","Tags","Shelf code","Shelf label","Reading level (1-10)","Copies","Notes"\r\n' +
      '"Holes","Pam Muñoz Ryan; Avi","978-0-06-440055-8",,"",,,,"1",""\r\n',
  );
});

test.each([
  [{ title: '=1+1' }, `"'=1+1"`],
  [{ notes: '- torn' }, `"'- torn"`],
  [{ tags: ['@home'] }, `"'@home"`],
  [{ title: '007' }, '"=""007"""'],
  [{ shelf: { code: '1-2', label: '' } }, '"=""1-2"""'],
  [{ isbn13: '9795000000006' }, '"979-5000000006"'],
])('Excel keeps %j as text', (details, cell) => {
  expect(exported(details)).toContain(cell);
});

test('importing an export gives the same books', async () => {
  const awkward = fc.constantFrom(
    ...`,;/|"'=+-@ \n\t.:&()`,
    '=1+1',
    '="1"',
    '1984',
    '007',
    "'Tis",
    'N/A',
    'Total',
    'Title',
    'read',
    ' and ',
    'Ryan, Pam',
    'Golem /',
    'sep=;',
    ',,,,,,,,,,\n',
    'é',
    '📚',
  );
  const text = fc.string({ unit: fc.oneof(awkward, fc.string({ maxLength: 3 })), maxLength: 5 });
  const name = text.map(tidy).filter(Boolean);
  const names = fc.array(name, { maxLength: 3 }).map(uniqueNames);
  const shelves = fc.uniqueArray(
    fc.record({ code: name.filter((code) => code.length <= 8), label: text.map(tidy) }),
    { selector: ({ code }) => nameKey(code) },
  );
  const isbns = fc.shuffledSubarray(['9780064400558', '9780590000000', '9795000000006', null]);
  const details = fc.record({
    title: fc.oneof(name, fc.constant('Holes')),
    authors: names,
    genre: fc.option(name),
    tags: names,
    readingLevel: fc.option(fc.integer({ min: 1, max: 10 })),
    copies: fc.integer({ min: 1, max: 50 }),
    notes: text.map((notes) => notes.trim()),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(details), isbns, shelves, async (list, isbnOf, shelfOf) => {
      const books = list.map((book, i) => ({
        ...book,
        isbn13: isbnOf[i] ?? null,
        shelf: shelfOf[i % 4] ?? null,
      }));
      const reading = await readFile(writeCatalogCsv(books));
      expect(reading.books).toEqual(books.map((book, i) => ({ ...book, row: i + 2 })));
      expect(reading.warnings).toEqual([]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
