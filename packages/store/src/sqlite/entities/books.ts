import type { Book } from '@bookcubby/records';
import { entity } from '../entity';

export const books = entity<Book>('books', {
  id: 'plain',
  isbn13: 'plain',
  title: 'plain',
  authors: 'json',
  genreId: 'plain',
  tags: 'json',
  shelfId: 'plain',
  readingLevel: 'plain',
  coverUri: 'plain',
  notes: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
  deleted: 'boolean',
});
