import { formatDay, toCalendarDate } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { Badge } from '@/components';
import { useToday } from '@/data';
import { BookLine } from '@/widgets/books/BookLine';
import { StudentLine } from '@/widgets/students/StudentLine';
import { standingOf } from './standing';

interface Props {
  details: LoanDetails;
  /** A student's history names books, and a book's names students. */
  names: 'book' | 'student';
}

export function PastLoanRow({ details: { loan, book, student }, names }: Props): ReactNode {
  const today = useToday();
  const day = (instant: string): string => formatDay(toCalendarDate(instant), today);
  const detail = loan.returnedAt
    ? `${day(loan.checkedOutAt)} · returned ${day(loan.returnedAt)}`
    : `${day(loan.checkedOutAt)} · due ${formatDay(loan.dueDate, today)}`;
  const badge = !loan.returnedAt && (
    <Badge label="Out" tone="warning" {...standingOf(loan, today)} />
  );
  return names === 'book' ? (
    <BookLine book={book} detail={detail}>
      {badge}
    </BookLine>
  ) : (
    <StudentLine student={student} detail={detail}>
      {badge}
    </StudentLine>
  );
}
