import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import { Refusal } from '@bookcubby/store';
import fc from 'fast-check';
import { ISBN } from './furnish';
import { listedBook } from './listedBooks';

const AWKWARD = [
  ...'aBé ñÜßø恐"\\/\n\r\t\0{}[],:%\u0301\u2028\ufeff\x7f',
  '👩‍🏫',
  '🐕',
  '\ud83d',
  'The ',
  '10',
];
const text = fc.oneof(
  fc.constantFrom('Dogs', 'dogs', 'Épica', 'éPICA', 'A'),
  fc.string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 6 }),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 4 }),
);

function bookDetails({ name, notes, number, pick, idIn }) {
  return {
    ...BLANK_BOOK,
    isbn13: pick([null, null, ISBN.web, ISBN.other]),
    title: name,
    authors: [notes],
    tags: [name, notes],
    genreId: pick([idIn('genres'), null]),
    shelfId: pick([null, idIn('shelves'), null]),
    notes,
    copies: 1 + (number % 5),
  };
}

const checkOut = (store, { idIn }) =>
  store.checkOut({ studentId: idIn('students'), bookIds: [idIn('books')] });
const undoRecent = (_, { pick, undos }) => pick(undos.slice(-5))?.();

const OPERATIONS = {
  addBook: (store, chance) => store.saveBook(bookDetails(chance), chance.cover()),
  editBook: (store, chance) =>
    store.saveBook({ ...bookDetails(chance), id: chance.idIn('books') }, chance.cover()),
  importBooks: (store, { name, notes }) =>
    store.importBooks(
      [name, notes].map((word) =>
        listedBook(word, { genre: word, shelf: { code: word, label: '' } }),
      ),
    ),
  editBooks: (store, { idIn, name }) =>
    store.editBooks([idIn('books')], { shelfId: idIn('shelves'), addTags: [name] }),
  attachIsbn: (store, { idIn }) => store.attachIsbn(idIn('books'), ISBN.web),
  deleteBook: (store, { idIn }) => store.deleteBook(idIn('books')),
  addCopy: (store, { idIn }) => store.addCopy(idIn('books')),
  retireCopy: (store, { idIn }) => store.retireCopy(idIn('copies')),
  bringBackCopy: (store, { idIn }) => store.bringBackCopy(idIn('copies', 'Retired')),
  ensureGenre: (store, { name }) => store.ensureGenre(name),
  renameGenre: (store, { idIn, name }) => store.renameGenre(idIn('genres'), name),
  deleteGenre: (store, { idIn }) => store.deleteGenre(idIn('genres')),
  renameTag: (store, { name }) => store.renameTerm('tags', 'dogs', name),
  saveShelf: (store, { idIn, pick, name, notes }) =>
    store.saveShelf({
      id: pick([idIn('shelves'), undefined]),
      code: name,
      label: notes,
      genreIds: [idIn('genres')],
      capacity: 3,
    }),
  deleteShelf: (store, { idIn }) => store.deleteShelf(idIn('shelves'), null),
  dismiss: (store, { idIn }) =>
    store.dismissSuggestions([{ bookId: idIn('books'), toShelfId: idIn('shelves') }]),
  addStudent: (store, { idIn, name, notes }) =>
    store.saveStudent({
      ...BLANK_STUDENT,
      displayName: name,
      classGroup: notes,
      notes,
      interests: [name],
      favoriteGenreIds: [idIn('genres')],
    }),
  deleteStudent: (store, { idIn }) => store.deleteStudent(idIn('students')),
  returnCopy: (store, { idIn }) => store.returnCopy(idIn('loans', 'Open')),
  extendLoan: (store, { idIn }) => store.extendLoan(idIn('loans')),
  markLost: (store, { idIn }) => store.markLost(idIn('loans')),
  markFound: (store, { idIn }) => store.markFound(idIn('copies', 'Lost')),
  wait: (_, { clock, number }) => clock.advanceDays(number % 40),
  checkOut,
  undoRecent,
};

const step = fc.record({
  operation: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(OPERATIONS)) },
    { weight: 1, arbitrary: fc.constantFrom('checkOut', 'undoRecent') },
  ),
  number: fc.nat(9999),
  name: text,
  notes: text,
  photo: fc.uint8Array({ minLength: 1, maxLength: 9 }),
});

export const randomSteps = fc.array(fc.noBias(step), { maxLength: 100, size: 'max' });

/** A step may be refused, but must never fail in any other way. */
export async function takeSteps(room, steps, afterStep) {
  const undos = [];
  for (const { operation, photo, ...given } of steps) {
    const pick = (choices) => choices[given.number % choices.length];
    const idIn = (table, status) =>
      (
        pick(room.library.rows[table].all().filter((row) => !status || row.status === status)) ?? {
          id: room.newId(),
        }
      ).id;
    const cover = () => pick([room.photo(photo), 'keep', 'remove']);
    try {
      const done = await OPERATIONS[operation](room.store, {
        ...given,
        pick,
        idIn,
        cover,
        undos,
        clock: room.clock,
      });
      if (done?.undo) undos.push(done.undo);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    afterStep?.(given.number);
  }
}
