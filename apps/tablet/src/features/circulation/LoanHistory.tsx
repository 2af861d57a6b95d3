import type { HistoryQuery } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { CardList, EmptyState } from '@/components';
import { useHistory } from '@/data';
import { HistoryTrouble } from '@/widgets/loans/HistoryTrouble';
import { PastLoanRow } from '@/widgets/loans/PastLoanRow';

export function LoanHistory({ of }: { of: HistoryQuery }): ReactNode {
  const { data: loans, isError, refetch } = useHistory(of);
  if (isError) return <HistoryTrouble onRetry={refetch} />;
  if (!loans) return null;
  if (!loans.length) {
    return (
      <EmptyState
        icon="history"
        title="No loans yet"
        message="Each checkout will be listed here, with its dates."
      />
    );
  }
  const names = 'bookId' in of ? 'student' : 'book';
  return (
    <CardList items={loans} render={(details) => <PastLoanRow details={details} names={names} />} />
  );
}
