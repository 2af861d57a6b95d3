import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import { ISBN } from './furnish';
import { listedBooks } from './listedBooks';

/** One use of each write that has an Undo, given a store and what `furnish` made. */
export const UNDOABLE_WRITES = Object.entries({
  'adding a book': (store) => store.saveBook({ ...BLANK_BOOK, title: 'New', copies: 3 }),
  'editing a book': (store, { web }) => store.saveBook({ ...web, title: 'Edited', copies: 1 }),
  'attaching an ISBN': (store, { holes }) => store.attachIsbn(holes.id, ISBN.other),
  'editing many books': (store, { web, holes }) =>
    store.editBooks([web.id, holes.id], { readingLevel: 9 }),
  'importing a list': (store) => store.importBooks(listedBooks(5, { genre: 'New' })),
  'adding a copy': (store, { web }) => store.addCopy(web.id),
  'retiring a copy': (store, { holes }) =>
    store.retireCopy(store.library.entry(holes.id).copies[0].id),
  'bringing back a copy': (store, { retired }) => store.bringBackCopy(retired.id),
  'adding a genre': (store) => store.ensureGenre('Poetry'),
  'merging genres': (store, { fantasy }) => store.renameGenre(fantasy.id, 'Mystery'),
  'deleting a genre': (store, { mystery }) => store.deleteGenre(mystery.id),
  'renaming a tag': (store) => store.renameTerm('tags', 'farm', 'farms'),
  'deleting a tag': (store) => store.deleteTag('farm'),
  'editing a shelf': (store, { shelf }) => store.saveShelf({ ...shelf, code: 'Z', genreIds: [] }),
  'giving genres shelves': (store, { mystery }) => store.addShelvesForGenres([mystery.id]),
  'deleting a shelf': (store, { shelf }) => store.deleteShelf(shelf.id, null),
  'applying suggestions': (store, { frindle, shelf }) =>
    store.applySuggestions([{ bookId: frindle.id, toShelfId: shelf.id }]),
  'dismissing suggestions': (store, { frindle, shelf }) =>
    store.dismissSuggestions([{ bookId: frindle.id, toShelfId: shelf.id }]),
  'editing a student': (store, { zoe }) => store.saveStudent({ ...zoe, favoriteGenreIds: [] }),
  'adding a class': (store) => store.addStudents([{ ...BLANK_STUDENT, displayName: 'Ana' }]),
  'a checkout': (store, { sam, web, holes }) =>
    store.checkOut({ studentId: sam.id, bookIds: [web.id, holes.id] }),
  'a return': (store, { openLoan }) => store.returnCopy(openLoan.id),
  'an extension': (store, { openLoan }) => store.extendLoan(openLoan.id),
  'editing a due date': (store, { openLoan }) => store.setDueDate(openLoan.id, '2027-01-01'),
  'marking lost': (store, { openLoan }) => store.markLost(openLoan.id),
  'marking found': (store, { lostLoan }) => store.markFound(lostLoan.copyId),
});

export const FINAL_WRITES = Object.entries({
  'deleting a book': (store, { holes }) => store.deleteBook(holes.id),
  'deleting a student': (store, { sam }) => store.deleteStudent(sam.id),
  'setting the loan period': (store) => store.setLoanDays(7),
  'choosing a PIN': (store) => store.setDevice({ pin: '1234' }),
  'a reset': (store) => store.reset(),
});
