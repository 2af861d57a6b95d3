import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

export const shelfSchema = z.object({
  id: field.id,
  code: field.line(LIMITS.shelfCode).min(1, 'Enter a short code'),
  label: field.name,
  genreIds: field.ids,
  capacity: field.wholeNumber(1, LIMITS.shelfCapacity).nullable(),
});
export type Shelf = z.infer<typeof shelfSchema>;

export const shelfInputSchema = shelfSchema.omit({ id: true });
export type ShelfInput = z.infer<typeof shelfInputSchema>;

export const dismissedSuggestionSchema = z.object({
  id: field.id,
  bookId: field.id,
  toShelfId: field.id,
  dismissedAt: field.instant,
});
export type DismissedSuggestion = z.infer<typeof dismissedSuggestionSchema>;
