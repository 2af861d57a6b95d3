import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

export const bookSchema = z.object({
  id: field.id,
  isbn13: z
    .string()
    .regex(/^97[89]\d{10}$/, 'Not a valid ISBN')
    .nullable(),
  title: field.line(LIMITS.title).min(1, 'Enter a title'),
  authors: field.names,
  genreId: field.id.nullable(),
  tags: field.names,
  shelfId: field.id.nullable(),
  readingLevel: field.level.nullable(),
  /** A bare file name, because the app's folder moves when iOS updates it. */
  coverUri: z
    .string()
    .regex(/^[\w-]{1,64}\.jpg$/)
    .nullable(),
  notes: field.notes,
  createdAt: field.instant,
  updatedAt: field.instant,
  /** A deleted book that was ever lent stays, out of the catalog, to name its past loans. */
  deleted: z.boolean(),
});
export type Book = z.infer<typeof bookSchema>;

/** What the teacher says about a book. */
export const bookInputSchema = bookSchema
  .omit({ id: true, coverUri: true, createdAt: true, updatedAt: true, deleted: true })
  .extend({ copies: field.wholeNumber(1, LIMITS.copies) });
export type BookInput = z.infer<typeof bookInputSchema>;

export const BLANK_BOOK: BookInput = {
  isbn13: null,
  title: '',
  authors: [],
  genreId: null,
  tags: [],
  shelfId: null,
  readingLevel: null,
  notes: '',
  copies: 1,
};

export const copySchema = z.object({
  id: field.id,
  bookId: field.id,
  copyNumber: z.int().min(1),
  status: z.enum(['Available', 'Out', 'Lost', 'Retired']),
});
export type Copy = z.infer<typeof copySchema>;
export type CopyStatus = Copy['status'];

export const genreSchema = z.object({
  id: field.id,
  name: field.name.min(1, 'Enter a name'),
});
export type Genre = z.infer<typeof genreSchema>;

/** A book as a spreadsheet gives it: its genre and shelf are names, which may be new. */
export interface ListedBook extends Omit<BookInput, 'genreId' | 'shelfId'> {
  genre: string | null;
  shelf: { code: string; label: string } | null;
}
