import type { Shelf } from '@bookcubby/records';
import { entity } from '../entity';

export const shelves = entity<Shelf>('shelves', {
  id: 'plain',
  code: 'plain',
  label: 'plain',
  genreIds: { table: 'shelfGenres', ownerColumn: 'shelfId' },
  capacity: 'plain',
});
