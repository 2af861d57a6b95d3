import {
  bookSchema,
  copySchema,
  dismissedSuggestionSchema,
  genreSchema,
  loanSchema,
  settingsSchema,
  shelfSchema,
  studentSchema,
} from '@bookcubby/records';
import { z } from 'zod';
import { MOST_COVER_BYTES } from '../CoverFiles';
import type { Rows, TableName } from '../tables';

export const FORMAT = 'bookcubby-backup';
export const VERSION = 1;

/** The writer keeps to the same limits as the reader, so that what it writes can be restored. */
export const MOST_BYTES = {
  /** Android's reads take a 32-bit position. */
  file: 2_000_000_000,
  /** Everything but the covers, which is the part held in memory. */
  records: 100_000_000,
  /** One record or cover. */
  value: 2_000_000,
};

/** How much of the file one call reads or writes. Larger pieces linger as garbage. */
export const PIECE_BYTES = 64 * 1024;

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  createdAt: bookSchema.shape.createdAt,
  settings: settingsSchema,
});
export type Header = z.infer<typeof headerSchema>;

export const ROW_SCHEMAS: { [Table in TableName]: z.ZodType<Rows[Table]> } = {
  genres: genreSchema,
  shelves: shelfSchema,
  books: bookSchema,
  copies: copySchema,
  students: studentSchema,
  loans: loanSchema,
  dismissedSuggestions: dismissedSuggestionSchema,
};

export const COVERS = 'covers';

/** `name` is a book's `coverUri`, and `data` the photo as base64. */
export const coverSchema = z.object({
  name: bookSchema.shape.coverUri.unwrap(),
  data: z.string().refine((data) => bytesIn(data) <= MOST_COVER_BYTES && isBase64(data)),
});

export function bytesIn(base64: string): number {
  return (base64.length * 3) / 4;
}

/** Both calls are native, where a pattern would crawl through every photo on Hermes. */
function isBase64(text: string): boolean {
  try {
    return btoa(atob(text)) === text;
  } catch {
    return false;
  }
}
