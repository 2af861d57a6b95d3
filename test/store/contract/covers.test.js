import { BLANK_BOOK } from '@bookcubby/records';
import { BOTH_TABLES } from '../support/Classroom';

describe.each(BOTH_TABLES)('covers on %s', (_, open) => {
  let room, book;
  beforeEach(async () => {
    room = await open();
    book = await room.addBook('Holes', { photo: 'first photo' });
  });

  test('still show after the app’s folder has moved', async () => {
    room.files.moveTo('/updated-app');
    await room.restart();
    expect(room.photoOf(book)).toBe('first photo');
  });

  test('a replaced or removed cover leaves no file behind', async () => {
    await room.editBook(book, {}, room.photo('second photo'));
    expect(room.photoOf(book)).toBe('second photo');
    expect(room.coverFiles()).toHaveLength(1);
    await room.editBook(book, {}, 'remove');
    expect(room.photoOf(book)).toBeNull();
    expect(room.coverFiles()).toEqual([]);
  });

  test('a deleted or undone book leaves no file behind', async () => {
    await room.lendAndReturn(book, await room.addStudent('Sam'));
    await room.store.deleteBook(book.id);
    await (await room.store.saveBook({ ...BLANK_BOOK, title: 'Oops' }, room.photo('x'))).undo();
    expect(room.coverFiles()).toEqual([]);
  });

  test('a refused save and a double tap leave no file behind', async () => {
    const photo = room.photo('second photo');
    await expect(room.editBook(book, { title: '' }, photo)).rejects.toThrow('Enter a title');
    await Promise.all([room.editBook(book, {}, photo), room.editBook(book, {}, photo)]);
    expect(room.coverFiles()).toHaveLength(1);
    expect(room.photoOf(book)).toBe('second photo');
  });

  test('an abandoned photo, and a file that would not go, are swept at the next start', async () => {
    room.photo('abandoned');
    room.files.failOn('remove');
    await room.editBook(book, {}, 'remove');
    room.files.failOn(null);
    await room.restart();
    expect(room.files.pathsUnder('/app')).toEqual([]);
  });

  test('undoing an edit never points at a photo that is gone', async () => {
    await (await room.editBook(book, { title: 'Edited' }, room.photo('second photo'))).undo();
    expect([...room.titles(), room.photoOf(book)]).toEqual(['Holes', 'second photo']);
  });

  test('a full disk keeps a new book without its cover, and an edited one with its old cover', async () => {
    const photo = room.photo('second photo');
    room.files.leaveFree(4);
    const added = await room.store.saveBook({ ...BLANK_BOOK, title: 'New' }, photo);
    const edited = await room.editBook(book, { title: 'Edited' }, photo);
    expect(added).toMatchObject({ coverFailure: 'storageFull', result: { coverUri: null } });
    expect(edited.coverFailure).toBe('storageFull');
    expect([...room.titles(), room.photoOf(book)]).toEqual(['Edited', 'New', 'first photo']);
    expect(room.coverFiles()).toHaveLength(1);
  });

  test('a photo that is missing, or too large to back up, leaves the book whole', async () => {
    for (const photo of [{ photoPath: '/app/gone.jpg' }, room.photo(Buffer.alloc(720_001))]) {
      expect((await room.editBook(book, {}, photo)).coverFailure).toBe('unreadable');
      expect(room.photoOf(book)).toBe('first photo');
    }
  });
});
