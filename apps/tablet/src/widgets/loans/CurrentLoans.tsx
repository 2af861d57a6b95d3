import { formatDay } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Badge, Card, Icon, Inline, Section } from '@/components';
import { useOpenLoansOf, useToday } from '@/data';
import { BookLine } from '@/widgets/books/BookLine';
import { standingOf } from './standing';
import { useLoanActions } from './useLoanActions';

/** The books that a student has now, if any, each with the actions on its loan. */
export function CurrentLoans({
  studentId,
  title,
}: {
  studentId: string;
  title: string;
}): ReactNode {
  const today = useToday();
  const loans = useOpenLoansOf(studentId);
  const actions = useLoanActions();
  if (!loans.length) return null;
  return (
    <Section title={`${title} · ${loans.length}`}>
      <Card>
        {loans.map(({ loan, book }) => {
          const standing = standingOf(loan, today);
          return (
            <BookLine
              key={loan.id}
              book={book}
              detail={`Due ${formatDay(loan.dueDate, today)}`}
              extra={
                standing && (
                  <Inline>
                    <Badge {...standing} />
                  </Inline>
                )
              }
              onPress={() => actions.open(loan)}
            >
              <Icon name="more" size={18} color="secondary" />
            </BookLine>
          );
        })}
      </Card>
      {actions.overlay}
    </Section>
  );
}
