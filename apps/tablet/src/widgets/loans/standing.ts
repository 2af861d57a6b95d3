import type { Tone } from '@bookcubby/design';
import type { Loan } from '@bookcubby/records';
import { counted, daysOverdue } from '@bookcubby/rules';

export interface Standing {
  label: string;
  tone: Tone;
}

/** What there is to say about a loan, which is nothing if it is simply out and not yet due. */
export function standingOf({ status, dueDate }: Loan, today: string): Standing | null {
  if (status === 'Returned') return { label: 'Returned', tone: 'good' };
  if (status === 'Lost') return { label: 'Lost', tone: 'danger' };
  if (dueDate === today) return { label: 'Due today', tone: 'warning' };
  const days = daysOverdue(dueDate, today);
  return days ? { label: `${counted(days, 'day')} overdue`, tone: 'danger' } : null;
}
