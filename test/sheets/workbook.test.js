import {
  checkSheetSize,
  encodingLabel,
  likeliestBookSheet,
  readWorkbook,
  SheetError,
} from '@bookcubby/sheets';
import { strToU8, zipSync } from 'fflate';
import { firstSheet, readFile, rowsOf, titlesOf, xlsx, zip } from './files';

// fflate's Node build has worker threads. Its browser build, which the app gets, needs `Worker`.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const latin1 = (text) => Buffer.from(text, 'latin1');
const numbered = (count) => Array.from({ length: count }, (_, n) => [`Story ${n}`, 'Ann Lee']);

describe('text files', () => {
  const clean =
    'Title,Author,Copies\n"Bud, Not Buddy","Curtis, Christopher",2\nHoles,Louis Sachar,1\n';
  const separatedBy = (separator) => clean.replace(/,(?! )/g, separator);

  test.each([
    ['commas', clean],
    ['semicolons', separatedBy(';')],
    ['tabs', separatedBy('\t')],
    ['bars', separatedBy('|')],
    ['a space after each comma', separatedBy(', ')],
    ['semicolons and no quotes', separatedBy(';').replaceAll('"', '')],
    ['a sep= line', `sep=;\n${separatedBy(';')}`],
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['mixed line ends', clean.replace('\n', '\r')],
    ['a title above the header', `Books, Room 12\n\n${separatedBy(';')}`],
    ['an unquoted comma in a title', clean.replace('"Bud, Not Buddy"', 'Bud, Not Buddy')],
    ['a byte order mark', `\ufeff${clean}`],
    ['UTF-16', Buffer.from(`\ufeff${separatedBy('\t')}`, 'utf16le')],
  ])('give the same books with %s', async (_, file) => {
    expect(await readFile(file)).toMatchObject({
      books: [
        { title: 'Bud, Not Buddy', authors: ['Christopher Curtis'], copies: 2 },
        { title: 'Holes', authors: ['Louis Sachar'], copies: 1 },
      ],
      skipped: [],
      warnings: [],
    });
  });

  test.each([
    ['"Hatchet,A B\nHoles,C D\nFrindle,"E, F"', ['Hatchet', 'Holes', 'Frindle']],
    ['"Hatchet,A B\nHoles,C D\nThe 12",E F', ['Hatchet', 'Holes', 'The 12"']],
    ['"Slowly" Said the Sloth,A B\nHoles,C D', ['"Slowly" Said the Sloth', 'Holes']],
    ['"The "Best" Day, Ever",A B\nHoles,C D', ['The "Best" Day, Ever', 'Holes']],
  ])('lose no row to the stray quotes in %j', async (rows, titles) => {
    expect(titlesOf(await readFile(`Title,Author\n${rows}`))).toEqual(titles);
  });

  test('number rows as a spreadsheet program does', async () => {
    const { books } = await readFile(
      'sep=,\nTitle,Notes\nHoles,"Torn,\nbut fine, really"\n\nFrindle,New',
    );
    expect(rowsOf(books)).toEqual([2, 4]);
    expect(books[0].notes).toBe('Torn,\nbut fine, really');
  });

  test('keep the commas in a plain list of titles', async () => {
    const reading = await readFile('Title\nBud, Not Buddy\nHoles');
    expect(titlesOf(reading)).toEqual(['Bud, Not Buddy', 'Holes']);
  });

  test('name their encoding, which can be overruled', async () => {
    const bytes = latin1(
      'Titre;Auteur\nLe géant de Zéralda;Tomi Ungerer\nLa fête de la forêt;Hergé',
    );
    const detected = await readWorkbook(bytes);
    expect(encodingLabel(detected.encoding)).toBe('Western (Windows)');
    expect(detected.sheets[0].rows[2][1]).toBe('Hergé');
    expect((await readWorkbook(bytes, 'macintosh')).sheets[0].rows[2][1]).toBe('HergÈ');
    expect(encodingLabel('koi8-r')).toBe('KOI8-R');
  });

  test('keep an accent that first appears far down a long file', async () => {
    const { rows } = await firstSheet(
      `Title,Author\n${numbered(5000).join('\n')}\nEcho,Pam Muñoz Ryan`,
    );
    expect(rows).toHaveLength(5002);
    expect(rows[5001]).toEqual(['Echo', 'Pam Muñoz Ryan']);
  });
});

describe('xlsx files', () => {
  test('keep row numbers and read ISBNs stored as numbers', async () => {
    const rows = [['Room 12'], [], ['Title', 'ISBN'], [1984, 9780451524935], ['Web', 64400557]];
    expect((await readFile(xlsx({ Books: rows }))).books).toMatchObject([
      { row: 4, title: '1984', isbn13: '9780451524935' },
      { row: 5, title: 'Web', isbn13: '9780064400558' },
    ]);
  });

  test('leave out empty sheets and open on the books', async () => {
    const workbook = await readWorkbook(
      xlsx({
        Blank: [],
        Students: [['Name'], ['Ava Chen'], ['Ben Ortiz'], ['Cy Young']],
        Library: [['Title', 'Author'], ...numbered(1)],
      }),
    );
    expect(workbook).toMatchObject({
      sheets: [{ name: 'Students' }, { name: 'Library' }],
      encoding: null,
    });
    expect(likeliestBookSheet(workbook)).toBe(1);
  });

  test('need no Worker, however long', async () => {
    expect(typeof Worker).toBe('undefined');
    expect((await firstSheet(xlsx({ Books: numbered(6000) }))).rows).toHaveLength(6000);
  });
});

describe('refusals', () => {
  const oldOffice = latin1('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1');

  function claimingToUnzipTo(size) {
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }, { level: 0 }));
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  }

  test.each([
    [/older Excel file.*Save As/, () => oldOffice],
    [/password/, () => Buffer.concat([oldOffice, Buffer.from('EncryptedPackage', 'utf16le')])],
    [/\.ods/, () => zip({ mimetype: '', 'content.xml': '' })],
    [/Numbers/, () => zip({ 'Index/Document.iwa': '' })],
    [/not a spreadsheet/, () => zip({ 'word/document.xml': '' })],
    [/not a spreadsheet/, () => latin1('\0\x01\x02\x03 data'.repeat(40))],
    [/PDF/, () => latin1('%PDF-1.7')],
    [/picture/, () => latin1('\xff\xd8\xff\xe0')],
    [/web page/, () => latin1('<html><table>')],
    [/backup/, () => latin1('{"version":1}')],
    [/damaged/, () => xlsx({ Books: numbered(9) }).subarray(0, 200)],
    [/empty/, () => latin1('')],
    [/empty/, () => latin1(',,\n , ,\n')],
    [/25 MB/, () => new Uint8Array(26 * 2 ** 20)],
    [/200 MB/, () => claimingToUnzipTo(201 * 2 ** 20)],
    [/50,000 rows/, () => strToU8(numbered(50_002).join('\n'))],
    [/50,000 rows/, () => xlsx({ Books: numbered(50_002) })],
  ])('say %s', async (message, bytes) => {
    const error = await readWorkbook(bytes()).catch((refusal) => refusal);
    expect(error).toBeInstanceOf(SheetError);
    expect(error.message).toMatch(message);
  });

  test('spare a file right at the limits', async () => {
    expect(() => checkSheetSize(25 * 2 ** 20)).not.toThrow();
    const { rows } = await firstSheet(`Title,Author\n${numbered(50_000).join('\n')}`);
    expect(rows).toHaveLength(50_001);
  });
});
