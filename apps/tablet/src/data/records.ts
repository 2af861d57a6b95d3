import type { DeviceState, Genre, Shelf, Student } from '@bookcubby/records';
import type { CatalogEntry } from '@bookcubby/rules';
import type { DeviceChoices } from '@bookcubby/store';
import { showFailure } from '@/state/toast';
import { useLibrary, useStore } from './store';

type Id = string | null | undefined;

export function useEntry(bookId: Id): CatalogEntry | undefined {
  return useLibrary((library) => (bookId ? library.entry(bookId) : undefined));
}

export function useGenre(genreId: Id): Genre | undefined {
  return useLibrary((library) => library.rows.genres.get(genreId));
}

/** The names of some genres, in order of name. */
export function useGenreNames(genreIds: readonly string[]): string[] {
  const genres = useLibrary((library) => library.genres());
  return genres.filter(({ id }) => genreIds.includes(id)).map(({ name }) => name);
}

export function useShelf(shelfId: Id): Shelf | undefined {
  return useLibrary((library) => library.rows.shelves.get(shelfId));
}

export function useStudent(studentId: Id): Student | undefined {
  const student = useLibrary((library) => library.rows.students.get(studentId));
  return student?.deleted ? undefined : student;
}

/** Like `useState`, for a choice that this tablet remembers. */
export function useDeviceChoice<Name extends keyof DeviceChoices>(
  name: Name,
): [DeviceState[Name], (value: DeviceState[Name]) => void] {
  const store = useStore();
  return [
    useLibrary((library) => library.device[name]),
    (value) => void store.setDevice({ [name]: value }).catch(showFailure),
  ];
}
