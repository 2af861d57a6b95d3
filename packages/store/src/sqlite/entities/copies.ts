import type { Copy } from '@bookcubby/records';
import { entity } from '../entity';

export const copies = entity<Copy>('copies', {
  id: 'plain',
  bookId: 'plain',
  copyNumber: 'plain',
  status: 'plain',
});
