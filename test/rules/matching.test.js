import { findBooks, findReaders } from '@bookcubby/rules';
import { entry, sorted, student } from './builders';

const reader = student({ comfortLevel: 4, favoriteGenreIds: ['mystery'], interests: ['dogs'] });
const mystery = (title, details) =>
  entry(title, { genreId: 'mystery', readingLevel: 4, ...details });
const titles = (matches) => matches.map((match) => match.entry.book.title);

function find(entries, { who = reader, read = [], held = [], excludeRead = true } = {}) {
  const record = { readBookIds: new Set(read), heldBookIds: new Set(held) };
  return findBooks(sorted(entries), who, record, excludeRead);
}

test('a book that fits in every way shows 100 from 80 points, and a poor fit is absent', () => {
  const found = find([
    mystery('A', { tags: ['dogs'] }),
    entry('B', { genreId: 'fantasy', readingLevel: 9 }),
  ]);
  expect(found.isFallback).toBe(false);
  expect(found.matches).toMatchObject([
    { score: 100, points: 80, parts: { genre: 40, interests: 10, level: 30 } },
  ]);
});

test.each([
  [1, 0],
  [2, 15],
  [3, 30],
  [4, 30],
  [5, 30],
  [6, 15],
  [7, 0],
  [null, 10],
])('for a reader at level 4, level %s earns %i points', (readingLevel, points) => {
  expect(find([mystery('A', { readingLevel })]).matches[0].parts.level).toBe(points);
});

test('a much harder book keeps its place by points, and says how far off it is', () => {
  const { matches } = find([entry('A', { readingLevel: 4 }), mystery('B', { readingLevel: 9 })]);
  expect(matches).toMatchObject([
    { points: 40, levelGap: 5 },
    { points: 30, levelGap: 0 },
  ]);
});

test('four matching interests earn 30, and then score and points are equal', () => {
  const interests = ['dogs', 'space', 'soccer', 'art'];
  const { matches } = find([entry('A', { tags: interests })], { who: { ...reader, interests } });
  expect(matches).toMatchObject([{ parts: { interests: 30 }, points: 40, score: 40 }]);
});

test('an interest must equal a tag, in any letter case', () => {
  const { matches } = find([
    mystery('A', { tags: ['DOGS'] }),
    mystery('B', { tags: ['dog', 'hot dogs'] }),
  ]);
  expect(matches.map((match) => match.sharedInterests)).toEqual([['dogs'], []]);
});

test('exactly 30 points is shown, and 25 is not though its score is over 30', () => {
  const { matches } = find([
    entry('A', { readingLevel: 4 }),
    entry('B', { readingLevel: 6, tags: ['dogs'] }),
  ]);
  expect(matches).toMatchObject([{ points: 30, score: 38 }]);
});

test('ties sort by title', () => {
  const { matches } = find([
    mystery('Cam'),
    mystery('Zed', { tags: ['dogs'] }),
    mystery('The Boxcar'),
  ]);
  expect(titles(matches)).toEqual(['Zed', 'The Boxcar', 'Cam']);
});

test('books that are Lost, Retired, all out or in the reader’s hands are left out', () => {
  const gone = ['Lost', 'Retired', 'Out'].map((status) => mystery(status, { copies: [status] }));
  const partlyIn = ['Held', 'Spare'].map((title) =>
    mystery(title, { copies: ['Out', 'Available'] }),
  );
  expect(titles(find([...gone, ...partlyIn], { held: ['Held'] }).matches)).toEqual(['Spare']);
  expect(find(gone)).toMatchObject({ matches: [], readBefore: [] });
});

describe('a book read before', () => {
  const books = [mystery('Again'), mystery('New')];

  test('is set aside with 20 points off while the filter is on', () => {
    const { matches, readBefore } = find(books, { read: ['Again'] });
    expect(titles(matches)).toEqual(['New']);
    expect(readBefore).toMatchObject([{ points: 50, parts: { readBefore: -20 } }]);
  });

  test('ranks with the rest, marked, while the filter is off', () => {
    expect(find(books, { read: ['Again'], excludeRead: false })).toMatchObject({
      matches: [
        { points: 70, wasRead: true },
        { points: 70, wasRead: false },
      ],
      readBefore: [],
    });
  });

  test('never has fewer than no points', () => {
    expect(find([entry('A')], { read: ['A'] }).readBefore).toMatchObject([{ points: 0, score: 0 }]);
  });

  test('does not keep the fallback away when it is the only strong match', () => {
    const found = find([mystery('Again'), entry('Weak')], { read: ['Again'] });
    expect([found.isFallback, titles(found.matches)]).toEqual([true, ['Weak']]);
  });
});

test('with no strong match all books show: nearest level, easier first, no level last, then title', () => {
  const levels = { Z: 2, B: 6, C: 6, Y: 1, D: 7, X: 10, Ant: null };
  const found = find(
    Object.entries(levels).map(([title, readingLevel]) => entry(title, { readingLevel })),
  );
  expect([found.isFallback, titles(found.matches)]).toEqual([true, Object.keys(levels)]);
});

test('a book is a good fit for active students who have not borrowed it, the best first', () => {
  const students = [
    student({ id: 'level only', comfortLevel: 4 }),
    student({ id: 'poor fit', comfortLevel: 9 }),
    { ...reader, id: 'inactive', active: false },
    { ...reader, id: 'has read it' },
    { ...reader, id: 'best' },
  ];
  const readers = findReaders(mystery('A', { tags: ['dogs'] }), students, new Set(['has read it']));
  expect(readers.map(({ student, match }) => [student.id, match.score])).toEqual([
    ['best', 100],
    ['level only', 43],
  ]);
});
