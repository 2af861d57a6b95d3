import { reviewShelves, suggestShelfCode } from '@bookcubby/rules';
import { entry, shelf } from './builders';

const mystery = (title, shelfId, details) =>
  entry(title, { genreId: 'mystery', shelfId, ...details });
const forMystery = (code, capacity) => shelf(code, ['mystery'], capacity);
const FANTASY = shelf('F', ['fantasy']);

const moves = (entries, shelves, dismissals = [], today = '2027-03-01') =>
  reviewShelves(entries, shelves, dismissals, today).suggestions.map(
    ({ bookId, toShelfId, reason, overfills }) =>
      `${bookId} to ${toShelfId}: ${reason}${overfills ? ', full' : ''}`,
  );

test('a book on the wrong shelf, or on none, goes to one that lists its genre', () => {
  const entries = [mystery('a', 'F'), mystery('b', null), mystery('c', 'M')];
  expect(moves(entries, [forMystery('M'), FANTASY])).toEqual([
    'a to M: GenreMismatch',
    'b to M: Unshelved',
  ]);
});

test('a book with no genre, or one that no shelf lists, is left alone', () => {
  expect(moves([entry('a'), entry('b', { shelfId: 'F' }), mystery('c', 'F')], [FANTASY])).toEqual(
    [],
  );
  expect(moves([mystery('a', null)], [])).toEqual([]);
});

test('the shelf with most room is chosen, then by code, counting moves already proposed', () => {
  const entries = ['a', 'b', 'c'].map((title) => mystery(title, null));
  expect(moves(entries, [forMystery('M10', 3), forMystery('M2', 2)])).toEqual([
    'a to M10: Unshelved',
    'b to M2: Unshelved',
    'c to M10: Unshelved',
  ]);
});

test('a misplaced book is proposed even when every target is full, and says so', () => {
  expect(moves([mystery('a', 'M'), mystery('b', null)], [forMystery('M', 1)])).toEqual([
    'b to M: Unshelved, full',
  ]);
});

test('a book that is leaving a shelf makes room on it', () => {
  const entries = [mystery('a', null), entry('b', { genreId: 'fantasy', shelfId: 'M' })];
  expect(moves(entries, [forMystery('M', 1), FANTASY])).toEqual([
    'a to M: Unshelved',
    'b to F: GenreMismatch',
  ]);
});

describe('a shelf over capacity', () => {
  const added = (title, day, details) =>
    mystery(title, 'M', { createdAt: `2027-01-0${day}T12:00:00.000Z`, ...details });
  const three = [added('oldest', 1), added('middle', 2), added('newest', 3)];

  test('gives up its newest books, and only as many as needed', () => {
    expect(moves(three, [forMystery('M', 3), forMystery('N')])).toEqual([]);
    expect(moves(three, [forMystery('M', 1), forMystery('N')])).toEqual([
      'newest to N: OverCapacity',
      'middle to N: OverCapacity',
    ]);
  });

  test('sends books only to a shelf of their genre that has room', () => {
    expect(moves(three, [forMystery('M', 1), forMystery('N', 1), FANTASY])).toEqual([
      'newest to N: OverCapacity',
    ]);
  });

  test('counts copies that are in or out, but not lost or retired', () => {
    const entries = [
      added('a', 1, { copies: ['Available', 'Out', 'Lost', 'Retired'] }),
      added('b', 2, { copies: ['Lost'] }),
    ];
    expect(moves(entries, [forMystery('M', 2), forMystery('N')])).toEqual([]);
    expect(moves(entries, [forMystery('M', 1), forMystery('N')])).toEqual(['a to N: OverCapacity']);
  });

  test('passes over a class set that fits nowhere', () => {
    const entries = [added('single', 1), added('set', 2, { copies: ['Available', 'Available'] })];
    expect(moves(entries, [forMystery('M', 2), forMystery('N', 1)])).toEqual([
      'single to N: OverCapacity',
    ]);
  });

  test('does not offer the next book when one is dismissed', () => {
    const dismissal = { bookId: 'newest', toShelfId: 'N', dismissedAt: '2027-03-01T15:00:00.000Z' };
    expect(moves(three, [forMystery('M', 2), forMystery('N')], [dismissal])).toEqual([]);
  });
});

test.each(['2027-03-01T00:00', '2027-03-01T23:59'])(
  'a dismissal at %s holds on day 29 and lapses on day 30',
  (time) => {
    const dismissal = { bookId: 'a', toShelfId: 'M', dismissedAt: new Date(time).toISOString() };
    const on = (today) =>
      moves([mystery('a', null)], [forMystery('M'), forMystery('N')], [dismissal], today);
    expect(on('2027-03-30')).toEqual([]);
    expect(on('2027-03-31')).toEqual(['a to M: Unshelved']);
  },
);

test.each([
  ['Mystery', [], 'MYS'],
  ['Mystery', ['mys', 'mys-2'], 'MYS-3'],
  ['¡Épica!', [], 'EPI'],
  ['🐉', [], 'BIN'],
])('a shelf for %s, beside %j, gets the code %s', (label, taken, code) => {
  expect(suggestShelfCode(label, new Set(taken))).toBe(code);
});
