import { LIMITS, type Loan } from '@bookcubby/records';
import { canExtend, extendedDueDate, formatDay, quoted } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { MenuItem, MenuSheet, useOverlay } from '@/components';
import { useLibrary, useStore, useToday } from '@/data';
import { usePorts } from '@/ports';
import { announce } from '@/state/toast';
import { returnLoan } from './returnLoan';

export interface LoanActions {
  open: (loan: Loan) => void;
  /** Render this once, outside any list, whose rows come and go. */
  overlay: ReactNode;
}

export function useLoanActions(): LoanActions {
  const store = useStore();
  const menu = useOverlay<LoanDetails>();
  const calendar = useOverlay<Loan>();
  return {
    open: (loan) => menu.show(store.library.detailsOf(loan)),
    overlay: (
      <>
        {menu.shown && (
          <LoanMenu details={menu.shown} onEditDueDate={calendar.show} onClose={menu.close} />
        )}
        {calendar.shown && <DueDateEditor loan={calendar.shown} onClose={calendar.close} />}
      </>
    ),
  };
}

interface MenuProps {
  details: LoanDetails;
  onEditDueDate: (loan: Loan) => void;
  onClose: () => void;
}

function LoanMenu({ details, onEditDueDate, onClose }: MenuProps): ReactNode {
  const { loan, book, student, copy } = details;
  const store = useStore();
  const today = useToday();
  const loanDays = useLibrary((library) => library.settings.loanDays);
  const extendedTo = formatDay(extendedDueDate(loan.dueDate, today, loanDays), today);
  const used = `${loan.extensions} of ${LIMITS.extensions} extensions used`;
  return (
    <MenuSheet
      title={book.title}
      detail={`${student.displayName} · copy ${copy.copyNumber} · due ${formatDay(loan.dueDate, today)}`}
      onClose={onClose}
    >
      <MenuItem icon="return" label="Return" onPress={() => returnLoan(store, details)} />
      <MenuItem
        icon="extend"
        label="Extend"
        detail={canExtend(loan) ? `To ${extendedTo} · ${used}` : used}
        disabled={!canExtend(loan)}
        onPress={() =>
          announce(store.extendLoan(loan.id), `${quoted(book.title)} is now due ${extendedTo}`)
        }
      />
      <MenuItem icon="calendar" label="Edit due date" onPress={() => onEditDueDate(loan)} />
      <MenuItem
        icon="lost"
        label="Mark lost"
        destructive
        onPress={() => announce(store.markLost(loan.id), `${quoted(book.title)} marked lost`)}
      />
    </MenuSheet>
  );
}

function DueDateEditor({ loan, onClose }: { loan: Loan; onClose: () => void }): ReactNode {
  const store = useStore();
  const today = useToday();
  const { DatePicker } = usePorts();

  function pick(day: string): void {
    onClose();
    void announce(store.setDueDate(loan.id, day), `Due date changed to ${formatDay(day, today)}`);
  }

  return <DatePicker title="Edit due date" value={loan.dueDate} onPick={pick} onCancel={onClose} />;
}
