import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import { Refusal } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';
import { UNDOABLE_WRITES } from '../support/everyWrite';
import { furnish, ISBN } from '../support/furnish';
import { listedBooks } from '../support/listedBooks';

describe.each(BOTH_TABLES)('Undo on %s', (_, open) => {
  let room, store, made;
  beforeEach(async () => {
    room = await open();
    made = await furnish(room);
    store = room.store;
  });

  async function expectRefused({ undo }, words) {
    const before = await room.saved();
    await expect(undo()).rejects.toThrow(Refusal);
    await expect(undo()).rejects.toThrow(words);
    expect(await room.saved()).toEqual(before);
  }

  test.each(UNDOABLE_WRITES)('of %s leaves no trace, and works only once', async (_, write) => {
    const before = await room.saved();
    const done = await write(store, made);
    expect(await room.saved()).not.toEqual(before);
    await done.undo();
    expect(await room.saved()).toEqual(before);
    await expectRefused(done, 'can’t be undone');
  });

  test('moves 200 books back', async () => {
    const { result: books } = await store.importBooks(listedBooks(200));
    const { undo } = await store.editBooks(
      books.map((book) => book.id),
      { shelfId: made.shelf.id },
    );
    expect(room.library.shelfLoads().get(made.shelf.id).books).toBe(201);
    await undo();
    expect(room.library.shelfLoads().get(made.shelf.id).books).toBe(1);
  });

  test('steps back through a return and then its checkout', async () => {
    const checkout = await room.checkOut(made.holes, made.sam);
    await (await store.returnCopy(checkout.result[0].id)).undo();
    await checkout.undo();
    expect(await store.history({ bookId: made.holes.id })).toEqual([]);
  });

  test('of a checkout says when the copy has come back since', async () => {
    const checkout = await room.checkOut(made.holes, made.sam);
    await store.returnCopy(checkout.result[0].id);
    await expectRefused(checkout, '“Holes” has been returned since');
  });

  test('of a return says when the copy has been lent on', async () => {
    const returned = await store.returnCopy(made.openLoan.id);
    await room.lend(made.web, made.sam);
    await expectRefused(returned, 'has been checked out since');
  });

  test('of a return gives no book to a deleted student', async () => {
    const returned = await store.returnCopy(made.openLoan.id);
    await store.deleteStudent(made.zoe.id);
    await expectRefused(returned, 'student has been deleted');
  });

  test('of Mark lost reopens no loan of a deleted book', async () => {
    const lost = await store.markLost(made.openLoan.id);
    await store.deleteBook(made.web.id);
    await expectRefused(lost, 'has been deleted');
  });

  test('keeps a new book that has gained a copy', async () => {
    const added = await store.saveBook({ ...BLANK_BOOK, title: 'New' });
    await store.addCopy(added.result.id);
    await expectRefused(added, 'Another copy has been added');
  });

  test('keeps a new student who has borrowed a book', async () => {
    const added = await store.saveStudent({ ...BLANK_STUDENT, displayName: 'Ana' });
    await room.lendAndReturn(made.holes, added.result);
    await expectRefused(added, 'checked out since');
  });

  test('puts no book back on a deleted shelf', async () => {
    const moved = await store.editBooks([made.web.id], { shelfId: null });
    await store.deleteShelf(made.shelf.id);
    await expectRefused(moved, 'shelf is no longer in the library');
  });

  test('does not bring back a name that is in use again', async () => {
    const deleted = await store.deleteGenre(made.fantasy.id);
    await room.addGenre('FANTASÍA');
    await expectRefused(deleted, 'used again');
  });

  test('does not bring back an ISBN that another book has taken', async () => {
    const edited = await room.editBook(made.web, { isbn13: null });
    await store.attachIsbn(made.holes.id, ISBN.web);
    await expectRefused(edited, 'ISBN');
  });

  test('does not bring back a copy whose number is in use again', async () => {
    await store.addCopy(made.holes.id);
    const lowered = await room.editBook(made.holes, { copies: 1 });
    await store.addCopy(made.holes.id);
    await expectRefused(lowered, 'Another copy has been added');
  });
});
