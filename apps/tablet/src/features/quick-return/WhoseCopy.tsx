import type { Book } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Button, Card } from '@/components';
import { useLoansOfBook } from '@/data';
import { showFailure } from '@/state/toast';
import { BookLine } from '@/widgets/books/BookLine';
import { HolderLine } from '@/widgets/loans/HolderLine';
import type { Returns } from './useReturns';

export function WhoseCopy({ book, returns }: { book: Book; returns: Returns }): ReactNode {
  const out = useLoansOfBook(book.id, 'Open');
  const lost = useLoansOfBook(book.id, 'Lost');
  return (
    <Card>
      <BookLine
        book={book}
        detail="Whose copy is this?"
        actions={
          <Button
            label="Dismiss"
            icon="close"
            iconOnly
            variant="plain"
            onPress={() => returns.settle(book.id)}
          />
        }
      />
      {[...out, ...lost].map((details) => (
        <HolderLine
          key={details.loan.id}
          details={details}
          action={details.loan.status === 'Lost' ? 'Found' : 'Return'}
          onAction={() => returns.takeBack(details).catch(showFailure)}
        />
      ))}
    </Card>
  );
}
