import { formatDay } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { Button, type OnPress } from '@/components';
import { useToday } from '@/data';
import { StudentLine } from '@/widgets/students/StudentLine';

interface Props {
  details: LoanDetails;
  action: string;
  onAction: OnPress;
}

/** Who has a copy, or lost it, with a button for taking it back. */
export function HolderLine({
  details: { loan, student, copy },
  action,
  onAction,
}: Props): ReactNode {
  const today = useToday();
  const state = loan.status === 'Lost' ? 'lost' : `due ${formatDay(loan.dueDate, today)}`;
  return (
    <StudentLine
      student={student}
      detail={`#${copy.copyNumber} · ${state}`}
      actions={
        <Button
          label={action}
          leaves
          spokenLabel={`${action}, ${student.displayName}`}
          onPress={onAction}
        />
      }
    />
  );
}
