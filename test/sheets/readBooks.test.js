import { bookInputSchema, genreSchema, shelfSchema } from '@bookcubby/records';
import fc from 'fast-check';
import { readFile, readRows, rowsOf, titlesOf } from './files';

const WEB = '9780064400558';
const HOLES = '9780440414803';
const read = (rows, catalog) =>
  readFile(`Title,Author,ISBN,Copies,Shelf\n${rows.join('\n')}`, catalog);

describe('rows of one book', () => {
  test.each([
    ['the same ISBN and title', [`Web,E. B. White,${WEB},2`, 'WEB,,0064400557,3']],
    ['the same title and author', ['Web,E. B. White,,2', 'web,"White, E.B.",N/A,3']],
    ['an ISBN in only the first', [`Web,E. B. White,${WEB},2`, 'Web,E. B. White,,3']],
  ])('are copies with %s', async (_, rows) => {
    expect(await read(rows)).toMatchObject({
      books: [{ row: 2, copies: 5 }],
      extraCopies: [{ row: 3 }],
      warnings: [],
    });
  });

  test('fill each other’s blanks, and warn where they disagree', async () => {
    expect(await read(['Web,White,,30', `Web,White,${WEB},1,A`, 'Web,White,,30,B'])).toMatchObject({
      books: [{ isbn13: WEB, shelf: { code: 'A' }, copies: 50 }],
      warnings: [
        { row: 4, reason: expect.stringContaining('different shelf') },
        { row: 4, reason: expect.stringContaining('at most 50') },
      ],
    });
  });
});

test('other editions, other authors and magazines stay apart', async () => {
  const rows = [
    `Web,White,${WEB}`,
    `Web,White,${HOLES}`,
    'Web,Lee',
    'Wakou,,0998-2221',
    'Youpi,,0998-2221',
  ];
  expect((await read(rows)).books).toHaveLength(5);
});

test('an ISBN under a second title stays with the first', async () => {
  expect(await read([`Web,White,${WEB}`, `Stuart Little,White,${WEB}`])).toMatchObject({
    books: [{ isbn13: WEB }, { isbn13: null }],
    warnings: [{ row: 3, reason: expect.stringContaining('same ISBN as “Web”') }],
  });
});

test('books in the catalog are already here, unless deleted', async () => {
  const catalog = [
    { title: 'Web', authors: [], isbn13: WEB },
    { title: 'Frindle', authors: ['Clements'], isbn13: null },
    { title: 'Holes', authors: [], isbn13: HOLES, deleted: true },
  ];
  const rows = [`Web,White,${WEB}`, 'Frindle,Clements', `Holes,,${HOLES}`, `Stuart Little,,${WEB}`];
  expect(await read(rows, catalog)).toMatchObject({
    alreadyHere: [{ row: 2 }, { row: 3 }],
    books: [{ isbn13: HOLES }, { title: 'Stuart Little', isbn13: null }],
  });
});

test('a copy listed without its author and ISBN is already here the second time', async () => {
  const rows = ['Web,,,1', `Web,,${WEB},1`, `Web,White,${WEB},1`];
  const { books } = await read(rows);
  expect(books).toMatchObject([{ authors: ['White'], isbn13: WEB, copies: 3 }]);
  expect(rowsOf((await read(rows, books)).alreadyHere)).toEqual([2, 3, 4]);
});

test('headings, totals and repeated headers are skipped, but a bare title is a book', async () => {
  const reading = await read([
    'Picture Books',
    'Owl Moon,Jane Yolen',
    'Frindle',
    'Holes,Louis Sachar',
    '',
    'Our favorites',
    'Hatchet,Gary Paulsen',
    'AWARD WINNERS,,,,',
    'Title,Author,ISBN,Copies,Shelf',
    ',Roald Dahl',
    '---,---,---',
    'Total,,,4',
  ]);
  expect(titlesOf(reading)).toEqual(['Owl Moon', 'Frindle', 'Holes', 'Hatchet']);
  expect(rowsOf(reading.skipped)).toEqual([2, 7, 9, 10, 11, 12, 13]);
  expect(rowsOf(reading.warnings)).toEqual([4]);
});

test.each([
  ['My Books\nHoles\nHatchet', ['Holes', 'Hatchet']],
  [`Title,ISBN\nTotal,${WEB}`, ['Total']],
  ['Title of picture book,Author\nOwl Moon,Jane Yolen', ['Owl Moon']],
  ['Title\n"Owl\nMoon"\nHoles', ['Owl Moon', 'Holes']],
])('%j holds %j', async (text, titles) => {
  expect(titlesOf(await readFile(text))).toEqual(titles);
});

describe('whatever the cells hold', () => {
  const HEADERS = 'Title Author ISBN Genre Tags Shelf Level Copies Notes'.split(' ');
  const anyCell = fc.oneof(
    fc.constant(''),
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({ minLength: 1 }).map((text) => text.repeat(500)),
  );
  const often = (...cells) => fc.oneof(fc.constantFrom(...cells), anyCell);
  const anyRow = fc.tuple(
    often('Web', 'Holes'),
    often('Lee', ''),
    often(WEB, HOLES),
    ...Array(6).fill(anyCell),
  );
  const holds = (check) => () =>
    fc.assert(
      fc.property(fc.array(anyRow), (body) =>
        check(readRows([HEADERS, ...body]), [HEADERS, ...body]),
      ),
      { seed: 4, numRuns: 100 },
    );

  test(
    'every row is accounted for once',
    holds(({ books, extraCopies, skipped }, rows) => {
      const filled = rows.flatMap((row, index) => (index && row.join('').trim() ? index + 1 : []));
      expect(rowsOf([...books, ...extraCopies, ...skipped]).sort((a, b) => a - b)).toEqual(filled);
    }),
  );

  test(
    'the books can be saved as they are',
    holds(({ books }) => {
      for (const { genre, shelf, ...details } of books) {
        const input = { ...details, genreId: null, shelfId: null };
        expect(input).toMatchObject(bookInputSchema.parse(input));
        if (genre !== null) genreSchema.shape.name.parse(genre);
        if (shelf) shelfSchema.pick({ code: true, label: true }).parse(shelf);
      }
      const isbns = books.flatMap(({ isbn13 }) => isbn13 ?? []);
      expect(new Set(isbns).size).toBe(isbns.length);
    }),
  );

  test(
    'a second import adds nothing',
    holds(({ books }, rows) => {
      expect(readRows(rows, books)).toMatchObject({ books: [], extraCopies: [], warnings: [] });
    }),
  );
});
