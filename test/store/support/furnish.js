export const ISBN = { web: '9780064400558', other: '9780590435062' };

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));

/** Gives a classroom a small library with a record of every kind and status, over three days. */
export async function furnish(room) {
  const { store, clock } = room;
  const mystery = await room.addGenre('Mystery');
  const fantasy = await room.addGenre('Fantasía');
  const shelf = await room.addShelf('M', {
    label: 'By the window',
    genreIds: [mystery.id, fantasy.id],
    capacity: 40,
  });
  const web = await room.addBook('Charlotte’s Web', {
    isbn13: ISBN.web,
    authors: ['E. B. White', 'Garth Williams'],
    genreId: fantasy.id,
    shelfId: shelf.id,
    tags: ['farm', 'spiders 🕷️'],
    readingLevel: 4,
    notes: 'A gift.\n"Some pig" {torn}, see C:\\',
    copies: 4,
    photo: EVERY_BYTE,
  });
  const holes = await room.addBook('Holes', { genreId: mystery.id, photo: 'a desert' });
  const frindle = await room.addBook('Frindle');
  const discarded = await room.addBook('Worn Out');
  const zoe = await room.addStudent('Zoë Nguyễn', {
    classGroup: '4B',
    comfortLevel: 4,
    favoriteGenreIds: [fantasy.id, mystery.id],
    interests: ['dogs', '恐竜'],
    notes: 'Reads at lunch',
  });
  const sam = await room.addStudent('Sam');
  const movedAway = await room.addStudent('Moved Away');

  await room.lendAndReturn(discarded, movedAway);
  await store.deleteBook(discarded.id);
  await store.deleteStudent(movedAway.id);
  clock.advanceDays(2);
  const openLoan = await room.lend(web, zoe);
  const lostLoan = await room.lend(web, sam);
  await store.extendLoan(openLoan.id);
  await store.markLost(lostLoan.id);
  const { result: retired } = await store.retireCopy(room.copiesOf(web)[3].id);
  await store.dismissSuggestions([{ bookId: holes.id, toShelfId: shelf.id }]);
  await store.setLoanDays(21);
  await store.setDevice({ pin: '7391', appearance: 'dark' });
  await room.restart();
  return { mystery, fantasy, shelf, web, holes, frindle, zoe, sam, openLoan, lostLoan, retired };
}
