import { Refusal } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';

describe.each(BOTH_TABLES)('organizing on %s', (_, open) => {
  let room;
  beforeEach(async () => {
    room = await open();
  });

  describe('genres', () => {
    let typo, right;
    beforeEach(async () => {
      typo = await room.addGenre('Science Ficiton');
      right = await room.addGenre('Science Fiction');
      await room.addBook('The Wild Robot', { genreId: typo.id });
      await room.addShelf('SF', { genreIds: [typo.id, right.id] });
      await room.addStudent('Sam', { favoriteGenreIds: [typo.id] });
    });

    test('that differ only in case or spaces are the same one', async () => {
      expect(await room.addGenre(' science  FICTION ')).toEqual(right);
      expect(await room.addGenre('ÉPICA')).toEqual(await room.addGenre('épica'));
    });

    test('can be renamed, if only in case', async () => {
      await room.store.renameGenre(right.id, 'science fiction');
      expect(room.row('genres', right).name).toBe('science fiction');
    });

    test('merge, and books, shelves and profiles follow', async () => {
      await room.store.renameGenre(typo.id, 'science fiction');
      expect(await room.saved()).toMatchObject({
        genres: [right],
        books: [{ genreId: right.id }],
        shelves: [{ genreIds: [right.id] }],
        students: [{ favoriteGenreIds: [right.id] }],
      });
    });

    test('are deleted from everything that names them, and cannot be chosen after', async () => {
      await room.store.deleteGenre(typo.id);
      expect(JSON.stringify(await room.saved())).not.toContain(typo.id);
      await expect(room.addBook('Late', { genreId: typo.id })).rejects.toThrow(
        'genre is no longer',
      );
    });
  });

  describe('tags and authors', () => {
    let sam;
    beforeEach(async () => {
      await room.addBook('Shiloh', { tags: ['Dog', 'dogs'], authors: ['P. Naylor'] });
      await room.addBook('Saving Shiloh', { tags: ['dog'], authors: ['Phyllis Naylor'] });
      sam = await room.addStudent('Sam', { interests: ['DOG'] });
    });

    test('merge by renaming, and interests follow their tag', async () => {
      await room.store.renameTerm('tags', 'dog', 'dogs');
      await room.store.renameTerm('authors', 'P. Naylor', 'Phyllis Naylor');
      expect(room.library.tags()).toMatchObject([{ name: 'dogs', count: 2 }]);
      expect(room.library.authors()).toMatchObject([{ name: 'Phyllis Naylor', count: 2 }]);
      expect(room.row('students', sam).interests).toEqual(['dogs']);
    });

    test('a deleted tag leaves every book, and the child keeps the interest', async () => {
      await room.store.deleteTag('dog');
      expect(room.library.tags()).toMatchObject([{ name: 'dogs', count: 1 }]);
      expect(room.row('students', sam)).toEqual(sam);
    });
  });

  describe('shelves', () => {
    let from, to, book;
    beforeEach(async () => {
      [from, to] = [await room.addShelf('É1'), await room.addShelf('M')];
      book = await room.addBook('Holes', {
        shelfId: from.id,
        readingLevel: 5,
        tags: ['Old', 'desert'],
      });
    });

    test('have unique codes, whatever the case', async () => {
      await expect(room.addShelf(' é1 ')).rejects.toMatchObject({ field: 'code' });
      await room.store.saveShelf({ ...to, code: 'm' });
      expect(room.library.shelves().map((shelf) => shelf.code)).toEqual(['É1', 'm']);
    });

    test('are deleted only when empty, or with somewhere for their books to go', async () => {
      await expect(room.store.deleteShelf(from.id)).rejects.toThrow('holds 1 book');
      await expect(room.store.deleteShelf(from.id, from.id)).rejects.toThrow(Refusal);
      await room.store.deleteShelf(from.id, to.id);
      expect(await room.saved()).toMatchObject({ shelves: [to], books: [{ shelfId: to.id }] });
    });

    test('take a book when a suggestion is applied', async () => {
      await room.store.applySuggestions([{ bookId: book.id, toShelfId: to.id }]);
      expect(room.library.shelfLoads()).toEqual(new Map([[to.id, { books: 1, copies: 1 }]]));
    });

    test('keep one dismissal for each book, which goes when it lapses or the shelf does', async () => {
      const dismiss = (shelf) =>
        room.store.dismissSuggestions([{ bookId: book.id, toShelfId: shelf.id }]);
      await dismiss(from);
      room.clock.advanceDays(30);
      await dismiss(to);
      await dismiss(to);
      expect((await room.saved()).dismissedSuggestions).toMatchObject([{ toShelfId: to.id }]);
      await room.store.deleteShelf(to.id);
      expect((await room.saved()).dismissedSuggestions).toEqual([]);
    });

    test('are cleared by an edit of many books, which changes only what it names', async () => {
      await room.store.editBooks([book.id], {
        shelfId: null,
        addTags: ['Desert', 'camp'],
        removeTags: ['old'],
      });
      expect(room.row('books', book)).toEqual({ ...book, shelfId: null, tags: ['desert', 'camp'] });
    });
  });
});
