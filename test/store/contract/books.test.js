import { Refusal } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';
import { ISBN } from '../support/furnish';

describe.each(BOTH_TABLES)('books on %s', (_, open) => {
  let room;
  beforeEach(async () => {
    room = await open();
  });

  test('a new install holds nothing', async () => {
    expect(await room.store.counts()).toEqual({
      books: 0,
      copies: 0,
      students: 0,
      loans: 0,
      shelves: 0,
      covers: 0,
    });
    expect(room.library.genres()).toEqual([]);
  });

  test('a saved book is found by search after a restart', async () => {
    await room.addBook('Charlotte’s Web', { isbn13: ISBN.web, copies: 2 });
    await room.addBook('Holes');
    await room.restart();
    expect(room.store.search('charlottes')).toMatchObject([{ available: 2, circulating: 2 }]);
  });

  test('text that means something to SQL or JSON is kept as typed', async () => {
    const titles = [`'); DROP TABLE books; --`, '100% \\ "_"', 'null', '007', '1e3', '{"a":1}'];
    for (const title of titles) await room.addBook(title, { tags: [title], notes: title });
    expect(await room.saved()).toEqual(room.inMemory());
    expect(room.titles().sort()).toEqual(titles.sort());
  });

  test('half an emoji, as a length limit leaves it, is dropped and not garbled', async () => {
    await room.addBook('Dogs 🐕\ud83d', { notes: '\udc15 Woof' });
    expect((await room.saved()).books).toMatchObject([{ title: 'Dogs 🐕', notes: 'Woof' }]);
  });

  test('three books with no ISBN are three books', async () => {
    for (let i = 0; i < 3; i++) await room.addBook('Holes');
    expect(room.titles()).toEqual(['Holes', 'Holes', 'Holes']);
  });

  test('a double tap on Save makes one book', async () => {
    const form = { id: room.newId(), isbn13: ISBN.web, copies: 2 };
    await Promise.all([room.addBook('Holes', form), room.addBook('Holes', form)]);
    expect(await room.store.counts()).toMatchObject({ books: 1, copies: 2 });
  });

  test('a known ISBN gets another copy, never another book', async () => {
    await room.addBook('Charlotte’s Web', { isbn13: ISBN.web, copies: 2 });
    await expect(room.addBook('Again', { isbn13: ISBN.web })).rejects.toThrow('Charlotte’s Web');
    await room.store.addCopy(room.library.entryWithIsbn(ISBN.web).book.id);
    expect(await room.store.counts()).toMatchObject({ books: 1, copies: 3 });
  });

  test.each([
    ['title', { title: '  ' }],
    ['isbn13', { isbn13: '9780064400559' }],
    ['readingLevel', { readingLevel: 11 }],
    ['copies', { copies: 51 }],
  ])('a bad %s is refused by name', async (field, details) => {
    await expect(room.addBook('Holes', details)).rejects.toMatchObject({ field });
    expect(room.titles()).toEqual([]);
  });

  test('an id that a backup could not hold is refused', async () => {
    await expect(room.addBook('Holes', { id: 'one' })).rejects.toThrow(Refusal);
    await expect(room.addStudent('Sam', { id: 'one' })).rejects.toThrow(Refusal);
    await expect(room.addShelf('A', { id: 'one' })).rejects.toThrow(Refusal);
  });

  test('an edit keeps the date added', async () => {
    const book = await room.addBook('Hoels');
    room.clock.advanceDays(1);
    const { result } = await room.editBook(book, { title: 'Holes' });
    expect(result).toEqual({ ...book, title: 'Holes', updatedAt: room.clock().toISOString() });
  });

  test('a scanned ISBN can be attached to a book that has none', async () => {
    const [book, other] = [await room.addBook('Charlotte’s Web'), await room.addBook('Holes')];
    await room.store.attachIsbn(book.id, ISBN.web);
    expect(room.library.entryWithIsbn(ISBN.web).book.id).toBe(book.id);
    await expect(room.store.attachIsbn(book.id, ISBN.other)).rejects.toThrow('already has an ISBN');
    await expect(room.store.attachIsbn(other.id, ISBN.web)).rejects.toThrow(
      'already has this ISBN',
    );
  });

  test('listeners hear of a change once it is written, until they leave', async () => {
    const heard = [];
    const leave = room.store.subscribe(() => heard.push(room.titles()));
    await room.addBook('Holes');
    await expect(room.addBook('')).rejects.toThrow(Refusal);
    leave();
    await room.addBook('Frindle');
    expect(heard).toEqual([['Holes']]);
  });

  describe('deleting', () => {
    let book, sam;
    beforeEach(async () => {
      book = await room.addBook('Holes', { isbn13: ISBN.web, authors: ['Louis Sachar'] });
      sam = await room.addStudent('Sam');
    });

    test('is blocked while a copy is out, and says who has it', async () => {
      await room.lend(book, sam);
      await expect(room.store.deleteBook(book.id)).rejects.toThrow('checked out to Sam');
      expect(room.titles()).toEqual(['Holes']);
    });

    test('a book that was never lent leaves no row', async () => {
      const shelf = await room.addShelf('A');
      await room.store.dismissSuggestions([{ bookId: book.id, toShelfId: shelf.id }]);
      await room.store.deleteBook(book.id);
      expect(await room.saved()).toMatchObject({ books: [], copies: [], dismissedSuggestions: [] });
    });

    test('frees the ISBN, while past loans keep the title', async () => {
      await room.lendAndReturn(book, sam);
      await room.store.deleteBook(book.id);
      await room.addBook('Charlotte’s Web', { isbn13: ISBN.web });
      expect(room.titles()).toEqual(['Charlotte’s Web']);
      expect(room.library.authors()).toEqual([]);
      expect(await room.store.history({ studentId: sam.id })).toMatchObject([
        { book: { title: 'Holes' } },
      ]);
      await expect(room.store.addCopy(book.id)).rejects.toThrow('no longer in the library');
    });

    test('many at once keeps and names those with a copy out', async () => {
      const other = await room.addBook('Frindle');
      await room.lend(book, sam);
      expect(await room.store.deleteBooks([book.id, other.id])).toEqual([book]);
      expect(room.titles()).toEqual(['Holes']);
    });
  });
});
