import type { LevelScale } from '../cells/level';
import type { Choice } from '../sheet';

const LABELS = {
  title: 'Title',
  subtitle: 'Subtitle',
  authors: 'Authors',
  authorFirst: 'Author’s first name',
  authorLast: 'Author’s last name',
  isbn: 'ISBN',
  genre: 'Genre',
  tags: 'Tags',
  shelf: 'Shelf',
  shelfLabel: 'Shelf label',
  level: 'Reading level',
  copies: 'Copies',
  notes: 'Notes',
};

export type BookField = keyof typeof LABELS;

export const BOOK_FIELDS: Choice<BookField>[] = Object.entries(LABELS).map(([value, label]) => ({
  value: value as BookField,
  label,
}));

export interface BookLayout {
  /** An index into the sheet's rows. */
  headerRow: number | null;
  /** What each column holds. Null leaves it out. */
  columns: (BookField | null)[];
  levelScale: LevelScale;
}

const REPEATABLE: readonly BookField[] = ['subtitle', 'authors', 'isbn', 'tags', 'notes'];

/** Whether several columns can hold this field at once. */
export function isRepeatable(field: BookField): boolean {
  return REPEATABLE.includes(field);
}
