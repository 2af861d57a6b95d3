import { BLANK_STUDENT } from '@bookcubby/records';
import { LibraryStore, SqliteTables } from '@bookcubby/store';
import { subDays } from 'date-fns/subDays';
import type { Ports } from '@/ports';
import { SAMPLE_BOOKS } from './books';
import { SAMPLE_SHELVES, SAMPLE_STUDENTS } from './classroom';
import { addExtremes } from './extremes';
import { sampleIsbn } from './isbns';

/** Books on the wrong shelf or on none, so that Shelf Review has something to say. */
const STRAYS: Record<string, string | null> = {
  Hoot: 'ANI',
  Bunnicula: 'ANI',
  Ghost: 'MYS',
  Pax: null,
  'Roller Girl': null,
};

/** Builds a classroom through the store's own operations, unless this storage already has one. */
export async function fillSampleClassroom(
  ports: Ports,
  { withExtremes }: { withExtremes: boolean },
): Promise<void> {
  let daysAgo = 90;
  const tables = await SqliteTables.open(await ports.openDatabase());
  const store = await LibraryStore.open({
    ...ports,
    tables,
    clock: () => subDays(new Date(), daysAgo),
  });
  if (store.library.rows.books.all().length) return;

  await addBooks(store);
  await addStudents(store);
  for (const [round, lentDaysAgo] of [80, 62, 48].entries()) {
    daysAgo = lentDaysAgo;
    const loanIds = await lend(store, round, 0, 12);
    daysAgo -= 11;
    for (const loanId of loanIds) await store.returnCopy(loanId);
  }
  const openLoanIds = [];
  for (const [i, lentDaysAgo] of [7, 34, 17, 15, 14, 9, 9, 6, 5, 5, 2, 2, 1, 12, 10, 8].entries()) {
    daysAgo = lentDaysAgo;
    openLoanIds.push(...(await lend(store, 3, i, i + 1)));
  }
  daysAgo = 4;
  await store.exportAll(() => Promise.resolve(true));
  daysAgo = 0;
  for (const loanId of openLoanIds.slice(-3)) await store.returnCopy(loanId);
  if (withExtremes) await addExtremes(store);
}

function rowsOf(tables: Record<string, string>): string[][] {
  return Object.entries(tables).flatMap(([heading, lines]) =>
    lines
      .trim()
      .split('\n')
      .map((line) => [heading, ...line.split('|').map((cell) => cell.trim())]),
  );
}

const listOf = (cell = ''): string[] => cell.split(/[,;] /).filter(Boolean);

function genreIdsOf(store: LibraryStore, names: string[]): string[] {
  return names.map((name) => store.library.genreNamed(name)!.id);
}

async function addBooks(store: LibraryStore): Promise<void> {
  for (const genre of Object.keys(SAMPLE_BOOKS)) await store.ensureGenre(genre);
  for (const { genres, ...shelf } of SAMPLE_SHELVES) {
    await store.saveShelf({ ...shelf, genreIds: genreIdsOf(store, genres) });
  }
  await store.importBooks(
    rowsOf(SAMPLE_BOOKS).map(([genre = '', title = '', authors, level, copies, tags], index) => {
      const isItsShelf = ({ code, genres }: (typeof SAMPLE_SHELVES)[number]): boolean =>
        title in STRAYS ? code === STRAYS[title] : genres.includes(genre);
      return {
        title,
        genre,
        authors: listOf(authors),
        tags: listOf(tags),
        readingLevel: Number(level),
        copies: Number(copies),
        isbn13: index % 12 === 8 ? null : sampleIsbn(title),
        shelf: SAMPLE_SHELVES.find(isItsShelf) ?? null,
        notes: '',
      };
    }),
  );
}

async function addStudents(store: LibraryStore): Promise<void> {
  await store.addStudents(
    rowsOf(SAMPLE_STUDENTS).map(
      ([classGroup = '', displayName = '', level, genres, interests]) => ({
        ...BLANK_STUDENT,
        displayName,
        classGroup,
        comfortLevel: Number(level),
        favoriteGenreIds: genreIdsOf(store, listOf(genres)),
        interests: listOf(interests),
      }),
    ),
  );
}

/** Lends some of the students a book each from a favorite genre, another one in each round. */
async function lend(
  store: LibraryStore,
  round: number,
  from: number,
  to: number,
): Promise<string[]> {
  const loanIds = [];
  for (const [i, student] of store.library.rows.students.all().slice(from, to).entries()) {
    const liked = store.library
      .catalog()
      .filter(
        ({ book, available }) => available && student.favoriteGenreIds.includes(book.genreId!),
      );
    const choice = liked[(round + from + i) % liked.length];
    if (!choice) continue;
    const { result: loans } = await store.checkOut({
      studentId: student.id,
      bookIds: [choice.book.id],
    });
    loanIds.push(loans[0]!.id);
  }
  return loanIds;
}
