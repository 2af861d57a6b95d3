import { readColumn, readFile, readRows, rowsOf, titlesOf } from './files';

function readCell(header, cell) {
  const { books, warnings } = readColumn(header, [cell]);
  return { ...books[0], warning: warnings[0]?.reason };
}

describe('ISBNs', () => {
  test.each([
    '="0064400557"',
    '[0064400557]',
    "'0064400557",
    '0.06.440055.7',
    '978-0-06-440055-8',
    '64400557',
    '64400557.0',
    '9,780,064,400,558',
    '9.780064400558E+12',
    '0064400557 (pbk.)',
    '0064400557, 9780064400558',
  ])('%s is read', (cell) => {
    expect(readCell('ISBN', cell)).toMatchObject({ isbn13: '9780064400558', warning: undefined });
  });

  test.each([
    ['9.78059E+12', /rounded/],
    ['9,78059E+12', /rounded/],
    ['9.78043902348e+12', /rounded/],
    ['9780590000000', /rounded/],
    ['9780064400559', /not a valid ISBN/],
  ])('%s is left out with a warning', (cell, reason) => {
    expect(readCell('ISBN', cell)).toMatchObject({
      isbn13: null,
      warning: expect.stringMatching(reason),
    });
  });

  test.each(['', 'N/A', '=""', '[]', '1299-1090', '0989-733X'])('%j is no ISBN', (cell) => {
    expect(readCell('ISBN', cell)).toMatchObject({ isbn13: null, warning: undefined });
  });

  test('the other column stands in for a rounded one', async () => {
    expect(await readFile('Title,ISBN13,ISBN\nWeb,9.78006E+12,64400557')).toMatchObject({
      books: [{ isbn13: '9780064400558' }],
      warnings: [],
    });
  });
});

describe('authors', () => {
  test.each([
    ['Muñoz Ryan, Pam', ['Pam Muñoz Ryan']],
    ['J.K. Rowling, Mary GrandPré', ['J.K. Rowling', 'Mary GrandPré']],
    ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
    ['De Regniers, Beatrice Schenk', ['Beatrice Schenk De Regniers']],
    ['Homer H. Hickam, Jr.', ['Homer H. Hickam, Jr.']],
    ['Martin, Bill, Jr.', ['Bill Martin Jr.']],
    ['Bill Martin, Jr., Eric Carle', ['Bill Martin, Jr.', 'Eric Carle']],
    ['Dillon, Leo, Dillon, Diane', ['Leo Dillon', 'Diane Dillon']],
    ['Ets, Marie Hall, 1895-1984; Labastida, Aurora,', ['Marie Hall Ets', 'Aurora Labastida']],
    ['White, E. B. (Elwyn Brooks), 1899-1985, author.', ['E. B. White']],
    ['Prévert (Jacques)', ['Jacques Prévert']],
    ['Paul Molloy (editor)', ['Paul Molloy']],
    ['Young, Ed', ['Ed Young']],
    ['Jory John & Mac Barnett', ['Jory John', 'Mac Barnett']],
    ['Stan and Jan Berenstain', ['Stan Berenstain', 'Jan Berenstain']],
    ['Berenstain, Stan and Jan', ['Stan Berenstain', 'Jan Berenstain']],
    ['Avi and Rachel Vail', ['Avi', 'Rachel Vail']],
    ['René Goscinny et Albert Uderzo', ['René Goscinny', 'Albert Uderzo']],
    ['José Ortega y Gasset', ['José Ortega y Gasset']],
    ['by Jane Yolen, illustrated by Mark Teague', ['Jane Yolen', 'Mark Teague']],
    ['Jane Yolen; illustrated by Mark Teague', ['Jane Yolen', 'Mark Teague']],
    ['N/A', []],
  ])('%s', (cell, authors) => {
    expect(readCell('Author', cell).authors).toEqual(authors);
  });

  test('a column that lists people with commas settles a doubtful cell', () => {
    const cells = ['Homer, Robert Fagles', ...Array(30).fill('Jory John, Mac Barnett')];
    expect(readColumn('Authors', cells).books[0].authors).toEqual(['Homer', 'Robert Fagles']);
  });

  test('first and last name columns are joined', async () => {
    const { books } = await readFile('Title,Author Last,Author First\nA Step from Heaven,Na,An');
    expect(books[0].authors).toEqual(['An Na']);
  });
});

describe('titles', () => {
  const read = (titles) => titlesOf(readRows([['Title'], ...titles.map((title) => [title])]));

  test('lose the punctuation of a library catalog', () => {
    expect(
      read(['Lon Po Po : a story /', 'The egg tree;', 'Drummer Hoff.', 'Made in the U.S.A. /']),
    ).toEqual(['Lon Po Po: a story', 'The egg tree', 'Drummer Hoff', 'Made in the U.S.A.']);
  });

  test('are otherwise kept as typed', () => {
    const titles = ['Go, Dog. Go.', "'Tis", '=1+1', '1984', '<b>Bold</b>', 'None'];
    expect(read(titles)).toEqual(titles);
  });

  test('take their subtitle once', async () => {
    const reading = await readFile('Title,Subtitle\nDog Man,Unleashed\nBone: Rose,Rose');
    expect(titlesOf(reading)).toEqual(['Dog Man: Unleashed', 'Bone: Rose']);
  });
});

test('the first genre is the genre and the rest are tags', () => {
  expect(readCell('Genre', 'Fantasy/Humor')).toMatchObject({ genre: 'Fantasy', tags: ['Humor'] });
});

test.each([
  ['', 1, false],
  ['0', 1, false],
  ['3.0', 3, false],
  ['1.2E+01', 12, false],
  ['set of 6', 6, false],
  ['Two', 2, false],
  ['51', 50, true],
  ['1,200', 50, true],
  ['2.5', 1, true],
  ['-2', 1, true],
  ['lots', 1, true],
])('%j copies are %i', (cell, copies, warns) => {
  const book = readCell('Copies', cell);
  expect([book.copies, Boolean(book.warning)]).toEqual([copies, warns]);
});

describe('levels', () => {
  test.each([
    [
      'Level',
      'A D E J K M N P Q S T V W Y Z Z+',
      [1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7, 8, 10],
    ],
    ['Level', 'UVW RST xyz J-N M/N', [6, 5, 7, 3, 3]],
    ['Level', '1 4 10', [1, 4, 10]],
    ['Level', '0.9 3.4 4,9 12.1', [1, 4, 5, 10]],
    ['Level', 'K 1 2 3 4 5 5 4 3 2', [1, 2, 3, 4, 5, 6, 6, 5, 4, 3]],
    ['AR Level', '3 4 4.4E+00', [4, 5, 5]],
    ['Grade', 'Pre-K K 1st 3-5 K-2 12', [1, 1, 2, 5, 2, 10]],
    ['Level', 'BR BR40L 199 200L AD450L 600 750', [1, 1, 1, 2, 3, 4, 5]],
    ['Lexile', '850 950 1,000 1050L 1100 1450', [6, 7, 8, 9, 10, 10]],
  ])('%s: %s', (header, cells, levels) => {
    const { books, warnings } = readColumn(header, cells.split(' '));
    expect(books.map(({ readingLevel }) => readingLevel)).toEqual(levels);
    expect(warnings).toEqual([]);
  });

  test('the original stays as a tag, also when it is off the scale', () => {
    const { books, warnings } = readColumn('Level', ['m', 'Level N', 'BR']);
    expect(books.flatMap(({ tags }) => tags)).toEqual(['Level M', 'Level N', 'Level BR']);
    expect(books[2].readingLevel).toBeNull();
    expect(rowsOf(warnings)).toEqual([4]);
  });

  test('a column of levels in words becomes tags', () => {
    expect(readCell('Niveau', 'Cycle 2')).toMatchObject({
      readingLevel: null,
      tags: ['Cycle 2'],
      warning: undefined,
    });
  });
});

describe('shelves', () => {
  const read = (cells, shelves) =>
    readColumn('Location', cells, shelves).books.map(({ shelf }) => shelf);

  test('a long location gets a code that nothing else has', () => {
    const cells = ['Window Bin 2', 'Wall Basket 2', 'window bin 2', 'wb2'];
    expect(read(cells, [{ code: 'WB2-2', label: '' }])).toEqual([
      { code: 'WB2-3', label: 'Window Bin 2' },
      { code: 'WB2-4', label: 'Wall Basket 2' },
      { code: 'WB2-3', label: 'Window Bin 2' },
      { code: 'wb2', label: '' },
    ]);
  });

  test('an existing shelf is found by its code or its label', () => {
    const shelf = { code: 'M', label: 'Mystery corner' };
    expect(read(['m', 'MYSTERY CORNER', 'N/A'], [shelf])).toEqual([shelf, shelf, null]);
  });
});
