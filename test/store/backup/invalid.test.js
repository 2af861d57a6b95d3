import { UnreadableBackup } from '@bookcubby/store';
import { Inspection } from '../../../packages/store/src/backup/Inspection';
import { Classroom } from '../support/Classroom';
import { furnish, ISBN } from '../support/furnish';

const STRANGER = '00000000-0000-4000-8000-000000000001';
const withStatus = (rows, status) => rows.find((row) => row.status === status);
const repeat = (rows, row, edit) => rows.push({ ...row, id: STRANGER, ...edit });

let room, backup, before;
beforeEach(async () => {
  room = await Classroom.onFake();
  await furnish(room);
  backup = await room.backUp();
  before = await room.belongings();
});

async function reasonFor(contents) {
  const error = await room.inspect(contents).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UnreadableBackup);
  expect(error.message).toBe('Backup could not be read');
  expect(await room.belongings()).toEqual(before);
  return error.reason;
}

test.each([
  ['an empty file', ''],
  ['a spreadsheet', 'Title,Author\nHoles,Louis Sachar'],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16])],
  ['a list', '[1, 2]'],
  ['an empty object', '{}'],
  ['another app’s file', '{"version": 7, "books": [{"title": "Holes"}]}'],
])('%s is not a backup', async (_, contents) => {
  expect(await reasonFor(contents)).toContain('not a Bookcubby backup');
});

test('a file that ends anywhere after naming its format is cut off', async () => {
  for (let length = backup.lastIndexOf('}'); length >= 30; length -= 23) {
    expect(await reasonFor(backup.slice(0, length))).toContain('cut off');
  }
});

test('a newer version is named as such, even after records that this one cannot read', async () => {
  const header = { format: 'bookcubby-backup', version: 2 };
  const records = { books: [{ name: 'Holes' }] };
  expect(await reasonFor(JSON.stringify({ ...header, ...records }))).toContain('newer version');
  expect(await reasonFor(JSON.stringify({ ...records, ...header }))).toContain('newer version');
});

test.each(
  Object.entries({
    'no version': (b) => delete b.version,
    'a missing table': (b) => delete b.dismissedSuggestions,
    'a table that is no list': (b) => (b.dismissedSuggestions = {}),
    'a loan period of 0': (b) => (b.settings.loanDays = 0),
    'a record that is null': (b) => b.genres.push(null),
    'a book with no title': (b) => (b.books[0].title = ' '),
    'a date that does not exist': (b) => (b.loans[0].dueDate = '2027-02-30'),
    'a time that does not exist': (b) => (b.books[0].createdAt = 'yesterday'),
    'a repeated id': (b) => b.students.push(b.students[0]),
    'a repeated ISBN': (b) => (b.books[1].isbn13 = ISBN.web),
    'a genre repeated in another case': (b) => repeat(b.genres, { name: 'FANTASÍA' }),
    'a repeated shelf code': (b) => repeat(b.shelves, b.shelves[0], { code: ' m' }),
    'a repeated copy number': (b) => repeat(b.copies, withStatus(b.copies, 'Available')),
    'a repeated dismissal': (b) => repeat(b.dismissedSuggestions, b.dismissedSuggestions[0]),
    'a book on a missing shelf': (b) => (b.books[0].shelfId = STRANGER),
    'a missing favorite genre': (b) => b.students[0].favoriteGenreIds.push(STRANGER),
    'a loan to a missing student': (b) => (b.loans[0].studentId = STRANGER),
    'a copy out with no loan': (b) => (withStatus(b.copies, 'Available').status = 'Out'),
    'a copy lost with no loan': (b) => (withStatus(b.copies, 'Available').status = 'Lost'),
    'an open loan of a copy that is in': (b) => (withStatus(b.copies, 'Out').status = 'Available'),
    'a lost loan of a copy that is out': (b) => (withStatus(b.copies, 'Lost').status = 'Out'),
    'two open loans of one copy': (b) => repeat(b.loans, withStatus(b.loans, 'Open')),
    'an open loan with a return time': (b) => (withStatus(b.loans, 'Returned').status = 'Open'),
    'an open loan to a deleted student': (b) => (b.students[0].deleted = true),
    'a deleted book that holds an ISBN': (b) =>
      (b.books.find((book) => book.deleted).isbn13 = ISBN.other),
    'a missing cover': (b) => b.covers.pop(),
    'a repeated cover': (b) => b.covers.push(b.covers[0]),
    'one cover on two books': (b) => (b.books[1].coverUri = b.books[0].coverUri),
    'a cover that is not base64': (b) => (b.covers[0].data = 'not base64!!'),
    'a cover that lost a character': (b) => (b.covers[0].data = b.covers[0].data.slice(1)),
    'a cover past the size limit': (b) => (b.covers[0].data = 'A'.repeat(960_004)),
    'a cover named as a path': (b) => (b.covers[0].name = b.books[0].coverUri = '../../x.jpg'),
  }),
)('a backup with %s is damaged', async (_, damage) => {
  const parsed = JSON.parse(backup);
  damage(parsed);
  const { format, ...rest } = parsed;
  expect(await reasonFor(JSON.stringify(parsed))).toContain('damaged');
  expect(await reasonFor(JSON.stringify({ ...rest, format }))).toContain('damaged');
});

test.each([
  ['a missing comma', (text) => text.replace('},\n{', '}\n{')],
  ['a spare comma', (text) => text.replace('\n]', ',\n]')],
  ['a table given twice', (text) => text.replace('"genres":', '"genres":[],"genres":')],
  ['more after its end', (text) => text + text],
  ['bytes that are not UTF-8', (text) => Buffer.from(text.replace('Holes', 'Holés'), 'latin1')],
])('a file with %s is damaged', async (_, damage) => {
  expect(await reasonFor(damage(backup))).toContain('damaged');
});

test('a file past 2 GB is refused unread', async () => {
  room.files.size = async () => 2_000_000_001;
  room.files.failOn('readBase64');
  expect(await reasonFor(backup)).toContain('too large');
});

test.each(['"', '['])(
  'an endless value that opens with %s is refused before the end',
  async (mark) => {
    const progress = jest.fn();
    const endless = `{"format":"bookcubby-backup","books":[${mark}${'['.repeat(6_000_000)}`;
    await expect(room.inspect(endless, progress)).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(progress.mock.lastCall[0]).toBeLessThan(0.5);
  },
);

test('more than 100 MB of anything but covers is too large', () => {
  const inspection = new Inspection();
  const megabyte = { kind: 'item', key: 'unknown', json: '1'.repeat(1_000_000) };
  for (let i = 0; i < 100; i++) inspection.take(megabyte);
  expect(() => inspection.take(megabyte)).toThrow(expect.objectContaining({ problem: 'tooLarge' }));
});
