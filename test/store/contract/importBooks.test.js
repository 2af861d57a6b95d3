import { BOTH_TABLES } from '../support/Classroom';
import { ISBN } from '../support/furnish';
import { listedBook, listedBooks } from '../support/listedBooks';

describe.each(BOTH_TABLES)('importing a list of books on %s', (_, open) => {
  let room;
  beforeEach(async () => {
    room = await open();
  });

  test('each genre and shelf is made once, however the list spells it', async () => {
    const poetry = await room.addGenre('Poetry');
    const { result } = await room.store.importBooks([
      listedBook('One', { genre: 'Science Fiction', shelf: { code: 'BIN 1', label: '' } }),
      listedBook('Two', { genre: 'science\u00a0 fiction', shelf: { code: 'bin  1', label: '' } }),
      listedBook('Three', { genre: 'POETRY', copies: 3 }),
    ]);
    expect(result.map((book) => book.genreId)).toEqual([
      result[0].genreId,
      result[0].genreId,
      poetry.id,
    ]);
    expect(await room.store.counts()).toMatchObject({ books: 3, copies: 5, shelves: 1 });
  });

  test('an ISBN already in the catalog, or earlier in the list, is skipped', async () => {
    await room.addBook('Known', { isbn13: ISBN.web });
    await room.store.importBooks([
      listedBook('Again', { isbn13: ISBN.web }),
      ...listedBooks(2, { isbn13: ISBN.other }),
    ]);
    expect(room.titles()).toEqual(['Book 1', 'Known']);
  });

  test('one bad book refuses the whole list', async () => {
    const list = [listedBook('Fine'), listedBook('Bad', { isbn13: '9780064400559' })];
    await expect(room.store.importBooks(list)).rejects.toThrow('Not a valid ISBN');
    expect(room.titles()).toEqual([]);
  });

  test('a cancel midway leaves nothing', async () => {
    const cancel = new Error('canceled');
    const checkpoint = (fraction) => (fraction > 0.5 ? Promise.reject(cancel) : undefined);
    await expect(
      room.store.importBooks(listedBooks(600, { genre: 'New' }), checkpoint),
    ).rejects.toBe(cancel);
    expect(await room.saved()).toMatchObject({ books: [], copies: [], genres: [] });
  });

  test('Undo takes it all back, but for a shelf or genre that has come into use', async () => {
    const details = { genre: 'New', shelf: { code: 'A', label: '' } };
    const { undo } = await room.store.importBooks([
      ...listedBooks(3, details),
      listedBook('Odd', { genre: 'Unused' }),
    ]);
    const [genre, shelf] = [room.library.genreNamed('New'), room.library.shelfWithCode('A')];
    const book = await room.addBook('By Hand', { genreId: genre.id, shelfId: shelf.id });
    await undo();
    expect(await room.saved()).toMatchObject({ books: [book], genres: [genre], shelves: [shelf] });
  });
});
