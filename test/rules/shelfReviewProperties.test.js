import { reviewShelves } from '@bookcubby/rules';
import fc from 'fast-check';
import { entry, shelf } from './builders';

const CODES = ['A', 'B', 'C', 'D'];
const GENRES = ['mystery', 'fantasy', 'poetry'];

const shelves = fc.tuple(
  ...CODES.map((code) =>
    fc
      .tuple(fc.subarray(GENRES), fc.option(fc.integer({ min: 1, max: 10 })))
      .map((parts) => shelf(code, ...parts)),
  ),
);
const book = fc.record({
  genreId: fc.option(fc.constantFrom(...GENRES)),
  shelfId: fc.option(fc.constantFrom(...CODES)),
  copies: fc.array(fc.constantFrom('Available', 'Out', 'Lost'), { minLength: 1, maxLength: 4 }),
});
const dismissal = fc.record({
  bookId: fc.nat(24).map(String),
  toShelfId: fc.constantFrom(...CODES),
  dismissedAt: fc.constant('2027-01-06T15:00:00.000Z'),
});
const classroom = fc.record({
  shelves,
  entries: fc
    .array(book, { maxLength: 25, size: 'max' })
    .map((books) => books.map((details, i) => entry(`${i}`, details))),
  dismissals: fc.array(dismissal, { maxLength: 4 }),
});

const review = (room) => reviewShelves(room.entries, room.shelves, room.dismissals, '2027-01-07');
const inAnyClassroom = (check) =>
  fc.assert(fc.property(classroom, check), { seed: 1, numRuns: 300 });

function applyAll(room) {
  const targets = new Map(review(room).suggestions.map((move) => [move.bookId, move.toShelfId]));
  const moved = ({ book, ...rest }) => ({
    ...rest,
    book: { ...book, shelfId: targets.get(book.id) ?? book.shelfId },
  });
  return { ...room, entries: room.entries.map(moved) };
}

function copiesOn({ entries }, shelfId) {
  return entries.reduce(
    (sum, { book, circulating }) => sum + (book.shelfId === shelfId ? circulating : 0),
    0,
  );
}

test('no book gets two suggestions', () =>
  inAnyClassroom((room) => {
    const bookIds = review(room).suggestions.map((move) => move.bookId);
    expect(bookIds).toEqual([...new Set(bookIds)]);
  }));

test('relieving one shelf never overfills another', () =>
  inAnyClassroom((room) => {
    const after = applyAll(room);
    const overfilled = room.shelves.filter(
      ({ id, capacity }) => copiesOn(after, id) > (capacity ?? Infinity),
    );
    const reliefs = review(room).suggestions.filter((move) => move.reason === 'OverCapacity');
    expect(reliefs.filter((move) => overfilled.some(({ id }) => id === move.toShelfId))).toEqual(
      [],
    );
  }));

test('each shelf ends up as full as the review said', () =>
  inAnyClassroom((room) => {
    const after = applyAll(room);
    expect(review(room).copiesAfter).toEqual(new Map(CODES.map((id) => [id, copiesOn(after, id)])));
  }));

test('repeated Apply All comes to rest, and no book returns to a shelf that it left', () =>
  inAnyClassroom((start) => {
    const left = [];
    for (let room = start; review(room).suggestions.length; room = applyAll(room)) {
      for (const { bookId, fromShelfId, toShelfId } of review(room).suggestions) {
        left.push(`${bookId} ${fromShelfId}`);
        expect(left).not.toContain(`${bookId} ${toShelfId}`);
      }
    }
  }));
