import type { Student } from '@bookcubby/records';
import { filterCatalog, findBooks, type FoundBooks } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import { useMemo } from 'react';
import { useLibrary } from '@/data';

export interface MatchFilters {
  genreIds: readonly string[];
  excludeRead: boolean;
}

const bookIdsOf = (loans: readonly LoanDetails[]): Set<string> =>
  new Set(loans.map(({ book }) => book.id));

/** Undefined until the student's loans have been read. */
export function useFoundBooks(
  student: Student,
  loans: readonly LoanDetails[] | undefined,
  { genreIds, excludeRead }: MatchFilters,
): FoundBooks | undefined {
  const catalog = useLibrary((library) => library.catalog());
  return useMemo(() => {
    if (!loans) return undefined;
    const record = {
      readBookIds: bookIdsOf(loans),
      heldBookIds: bookIdsOf(loans.filter(({ loan }) => loan.status === 'Open')),
    };
    return findBooks(filterCatalog(catalog, { genre: genreIds }), student, record, excludeRead);
  }, [catalog, student, loans, genreIds, excludeRead]);
}
