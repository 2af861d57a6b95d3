import { LIMITS, type Loan } from '@bookcubby/records';
import { daysAfter, daysBetween } from './dates';

export function daysOverdue(dueDate: string, today: string): number {
  return today > dueDate ? daysBetween(dueDate, today) : 0;
}

export function isOverdue(loan: Loan, today: string): boolean {
  return loan.status === 'Open' && today > loan.dueDate;
}

/** An extension that would still end in the past counts from today instead. */
export function extendedDueDate(dueDate: string, today: string, loanDays: number): string {
  const extended = daysAfter(dueDate, loanDays);
  return extended < today ? daysAfter(today, loanDays) : extended;
}

export function canExtend(loan: Loan): boolean {
  return loan.extensions < LIMITS.extensions;
}

export function passesLoanLimit(booksHeld: number, booksWanted: number): boolean {
  return booksWanted > 0 && booksHeld + booksWanted > LIMITS.openLoans;
}
