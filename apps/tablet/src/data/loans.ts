import { compareKeys, fromCalendarDate, isOverdue } from '@bookcubby/rules';
import type { HistoryQuery, LoanDetails } from '@bookcubby/store';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLibrary, useStore } from './store';
import { useToday } from './today';

export function useHistory(query: HistoryQuery): UseQueryResult<LoanDetails[]> {
  const store = useStore();
  return useQuery({ queryKey: ['library', 'history', query], queryFn: () => store.history(query) });
}

/** The loans in memory with their books and students, the longest due first. */
function useCurrentLoans(): LoanDetails[] {
  return useLibrary((library) => library.loans());
}

export type CirculationLists = Record<'out' | 'overdue' | 'returnedToday', LoanDetails[]>;

export function useCirculation(): CirculationLists {
  const loans = useCurrentLoans();
  const today = useToday();
  return useMemo(() => {
    const dawn = fromCalendarDate(today).toISOString();
    return {
      out: loans.filter(({ loan }) => loan.status === 'Open'),
      overdue: loans.filter(({ loan }) => isOverdue(loan, today)),
      returnedToday: loans
        .filter(({ loan }) => loan.returnedAt && loan.returnedAt >= dawn)
        .sort((a, b) => compareKeys(b.loan.returnedAt!, a.loan.returnedAt!)),
    };
  }, [loans, today]);
}

export function useLoansOfBook(bookId: string, status: 'Open' | 'Lost'): LoanDetails[] {
  // The look-up gives a new list each time, so it is the loans as a whole that are watched.
  useCurrentLoans();
  return useStore().library.loansOfBook(bookId, status);
}

export function useOpenLoansOf(studentId: string | null): LoanDetails[] {
  return useCurrentLoans().filter(
    ({ loan }) => loan.studentId === studentId && loan.status === 'Open',
  );
}

/** Whether the tablet is locked to Checkout for students. */
export function useIsHandedOver(): boolean {
  const today = useToday();
  return useLibrary((library) => library.device.handedOverOn === today);
}
