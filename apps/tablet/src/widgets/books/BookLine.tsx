import type { Book } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/components';
import { Cover } from './Cover';
import { byline } from './wording';

/** A book as a row: its cover, its title, and its author unless there is more to say. */
export function BookLine({ book, ...row }: { book: Book } & Partial<RowProps>): ReactNode {
  return <Row picture={<Cover book={book} />} title={book.title} detail={byline(book)} {...row} />;
}
