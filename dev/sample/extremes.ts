import { BLANK_BOOK, BLANK_STUDENT } from '@bookcubby/records';
import type { LibraryStore } from '@bookcubby/store';

const TITLE =
  'An Absolutely Astonishing and Almost Entirely Accurate Account of the Afternoon When Everybody in ' +
  'the Fourth Grade Decided to Build a Lighthouse out of Library Books, and What the Principal Said to It';

/** Records as long as a teacher could make them, to show where a layout gives way. */
export async function addExtremes(store: LibraryStore): Promise<void> {
  const { result: genre } = await store.ensureGenre(
    'Adventures in Architecture, Engineering and Other Large Undertakings',
  );
  const { result: shelf } = await store.saveShelf({
    code: 'ALCOVE-W',
    label: 'The wobbly cart between the radiator and the hamster’s cage',
    genreIds: store.library
      .genres()
      .map(({ id }) => id)
      .slice(0, 5),
    capacity: 12,
  });
  const tags = store.library
    .tags()
    .slice(0, 30)
    .map(({ name }) => name);
  const notes = 'Pages 40 to 52 are taped in. The fold-out map lives in the top drawer. '.repeat(4);
  const { result: book } = await store.saveBook({
    ...BLANK_BOOK,
    title: TITLE,
    authors: store.library
      .authors()
      .slice(0, 8)
      .map(({ name }) => name),
    genreId: genre.id,
    shelfId: shelf.id,
    readingLevel: 10,
    copies: 14,
    tags,
    notes,
  });
  const { result: student } = await store.saveStudent({
    ...BLANK_STUDENT,
    displayName: 'Aarav-Maximilian Featherstonehaugh-Wolfeschlegel',
    classGroup: 'Afternoon enrichment reading circle',
    favoriteGenreIds: shelf.genreIds,
    interests: tags,
    notes,
  });
  await store.checkOut({ studentId: student.id, bookIds: [book.id] });
}
