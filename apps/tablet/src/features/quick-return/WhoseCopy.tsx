import type { ReactNode } from 'react';
import { Card } from '@/components';
import { useLoansOfBook } from '@/data';
import { showFailure } from '@/state/toast';
import { HolderLine } from '@/widgets/loans/HolderLine';
import { PendingScanLine } from '@/widgets/scanner/PendingScanLine';
import type { Returns } from './useReturns';

export function WhoseCopy({ bookId, returns }: { bookId: string; returns: Returns }): ReactNode {
  const loans = [...useLoansOfBook(bookId, 'Open'), ...useLoansOfBook(bookId, 'Lost')];
  if (!loans[0]) return null;
  return (
    <Card>
      <PendingScanLine
        book={loans[0].book}
        detail="Whose copy is this?"
        scans={returns.undecided}
      />
      {loans.map((details) => (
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
