import { genreSchema, type Genre } from '@bookcubby/records';
import type { Draft } from '../Draft';
import { validated } from '../errors';

/** Gives the genre of that name, making it if need be. */
export function ensureGenre(draft: Draft, typedName: string): Genre {
  const name = validated(genreSchema.shape.name, typedName);
  return draft.library.genreNamed(name) ?? draft.put('genres', { id: draft.newId(), name });
}

/** Renaming to another genre's name merges this one into it. */
export function renameGenre(draft: Draft, genreId: string, newName: string): Genre {
  const genre = draft.existing('genres', genreId);
  const name = validated(genreSchema.shape.name, newName);
  const namesake = draft.library.genreNamed(name);
  if (!namesake || namesake === genre) return draft.put('genres', { ...genre, name });
  replaceGenre(draft, genreId, namesake.id);
  return namesake;
}

export function deleteGenre(draft: Draft, genreId: string): void {
  replaceGenre(draft, draft.existing('genres', genreId).id, null);
}

function replaceGenre(draft: Draft, oldId: string, newId: string | null): void {
  const { books, shelves, students } = draft.library.rows;
  const replaced = (ids: string[]): string[] => [
    ...new Set(ids.flatMap((id) => (id === oldId ? (newId ?? []) : id))),
  ];
  for (const book of books.all()) {
    if (book.genreId === oldId) draft.editBook(book, { genreId: newId });
  }
  for (const shelf of shelves.all()) {
    if (!shelf.genreIds.includes(oldId)) continue;
    draft.put('shelves', { ...shelf, genreIds: replaced(shelf.genreIds) });
  }
  for (const student of students.all()) {
    if (!student.favoriteGenreIds.includes(oldId)) continue;
    draft.put('students', { ...student, favoriteGenreIds: replaced(student.favoriteGenreIds) });
  }
  draft.remove('genres', oldId);
}
