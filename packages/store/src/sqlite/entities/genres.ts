import type { Genre } from '@bookcubby/records';
import { entity } from '../entity';

export const genres = entity<Genre>('genres', {
  id: 'plain',
  name: 'plain',
});
