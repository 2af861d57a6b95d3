import { Refusal } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';

describe.each(BOTH_TABLES)('copies on %s', (_, open) => {
  let room, book, sam;
  beforeEach(async () => {
    room = await open();
    book = await room.addBook('Holes', { copies: 4 });
    sam = await room.addStudent('Sam');
  });

  test('a higher count adds copies with the next numbers', async () => {
    await room.editBook(book, { copies: 6 });
    expect(room.copiesOf(book).map((copy) => copy.copyNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('a lower count removes copies never lent, retires the others and skips those out', async () => {
    const [first, second] = [await room.lend(book, sam), await room.lend(book, sam)];
    await room.lend(book, sam);
    await room.store.returnCopy(first.id);
    await room.store.returnCopy(second.id);
    room.clock.advanceDays(1);
    await room.restart();
    await room.editBook(book, { copies: 2 });
    expect(room.statusesOf(book)).toEqual(['Available', 'Retired', 'Out']);
  });

  test('the count cannot go below the copies that are out', async () => {
    await room.lend(book, sam);
    await room.lend(book, sam);
    await expect(room.editBook(book, { copies: 1 })).rejects.toMatchObject({ field: 'copies' });
  });

  test('a retired copy leaves the count until it is brought back', async () => {
    const [copy] = room.copiesOf(book);
    await room.store.retireCopy(copy.id);
    expect((await room.lend(book, sam)).copyId).not.toBe(copy.id);
    expect(room.library.entry(book.id)).toMatchObject({ available: 2, circulating: 3 });
    await room.store.bringBackCopy(copy.id);
    expect(room.library.entry(book.id)).toMatchObject({ available: 3, circulating: 4 });
  });

  test('a copy that is out can be neither retired nor brought back', async () => {
    const { copyId } = await room.lend(book, sam);
    await expect(room.store.retireCopy(copyId)).rejects.toThrow(Refusal);
    await expect(room.store.bringBackCopy(copyId)).rejects.toThrow(Refusal);
  });

  test('a book has at most 50 copies, however one more arrives', async () => {
    const lost = await room.lend(book, sam);
    await room.store.markLost(lost.id);
    const retiring = await room.store.retireCopy(room.copiesOf(book)[1].id);
    await room.editBook(book, { copies: 50 });
    await expect(room.store.addCopy(book.id)).rejects.toThrow('up to 50');
    await expect(room.store.bringBackCopy(retiring.result.id)).rejects.toThrow('up to 50');
    await expect(room.store.markFound(lost.copyId)).rejects.toThrow('up to 50');
    await expect(retiring.undo()).rejects.toThrow('up to 50');
  });
});
