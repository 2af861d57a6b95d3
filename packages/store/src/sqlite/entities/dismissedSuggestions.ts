import type { DismissedSuggestion } from '@bookcubby/records';
import { entity } from '../entity';

export const dismissedSuggestions = entity<DismissedSuggestion>('dismissedSuggestions', {
  id: 'plain',
  bookId: 'plain',
  toShelfId: 'plain',
  dismissedAt: 'plain',
});
