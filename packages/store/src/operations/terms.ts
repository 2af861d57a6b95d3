import { genreSchema, nameKey, uniqueNames } from '@bookcubby/records';
import type { Draft } from '../Draft';
import { validated } from '../errors';

export type TermField = 'tags' | 'authors';

/** The list with one name swapped for others (or none), or null if it lacks that name. */
function swapped(names: readonly string[], from: string, to: string[]): string[] | null {
  const key = nameKey(from);
  if (!names.some((name) => nameKey(name) === key)) return null;
  return uniqueNames(names.flatMap((name) => (nameKey(name) === key ? to : name)));
}

function swapOnBooks(draft: Draft, field: TermField, from: string, to: string[]): void {
  for (const { book } of draft.library.catalog()) {
    const names = swapped(book[field], from, to);
    if (names) draft.editBook(book, { [field]: names });
  }
}

/** Renaming to a name already in use merges the two. Students' interests follow their tag. */
export function renameTerm(draft: Draft, field: TermField, from: string, newName: string): void {
  const to = [validated(genreSchema.shape.name, newName)];
  swapOnBooks(draft, field, from, to);
  if (field !== 'tags') return;
  for (const student of draft.library.students()) {
    const interests = swapped(student.interests, from, to);
    if (interests) draft.put('students', { ...student, interests });
  }
}

/** A child still likes dogs when no book is tagged so, and keeps the interest. */
export function deleteTag(draft: Draft, tag: string): void {
  swapOnBooks(draft, 'tags', tag, []);
}
