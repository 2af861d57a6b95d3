import type { Book } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Badge, Button } from '@/components';
import { BookLine } from '@/widgets/books/BookLine';
import type { PendingScans } from './usePendingScans';

interface Props {
  book: Book;
  detail: string;
  scans: PendingScans;
}

export function PendingScanLine({ book, detail, scans }: Props): ReactNode {
  const count = scans.countOf(book.id);
  return (
    <BookLine
      book={book}
      detail={detail}
      actions={
        <Button
          label="Dismiss"
          icon="close"
          iconOnly
          variant="plain"
          leaves
          onPress={() => scans.dismiss(book.id)}
        />
      }
    >
      {count > 1 && <Badge label={`${count} scans`} tone="accent" mono />}
    </BookLine>
  );
}
