import { LIMITS, loanSchema, type CopyStatus, type Loan } from '@bookcubby/records';
import {
  canExtend,
  counted,
  daysAfter,
  extendedDueDate,
  passesLoanLimit,
  quoted,
} from '@bookcubby/rules';
import type { Draft } from '../Draft';
import { Refusal, validated } from '../errors';

export interface Checkout {
  studentId: string;
  bookIds: readonly string[];
  /** By default, today plus the loan period. */
  dueDate?: string;
  /** The teacher has seen the warning about too many books, and lends anyway. */
  overrideLimit?: boolean;
}

/** Lends one copy of each book, or nothing. No refusal names another student. */
export function checkOut(draft: Draft, checkout: Checkout): Loan[] {
  const { library, today } = draft;
  const { id: studentId, displayName, active } = draft.existing('students', checkout.studentId);
  const bookIds = [...new Set(checkout.bookIds)];
  const dueDate = checkedDate(checkout.dueDate ?? daysAfter(today, library.settings.loanDays));
  const held = library.openLoansOf(studentId).length;

  if (!active) throw new Refusal(`${displayName} is inactive and can’t check out books.`);
  if (dueDate < today) throw new Refusal('The due date can’t be earlier than today.', 'dueDate');
  if (passesLoanLimit(held, bookIds.length) && !checkout.overrideLimit) {
    const limit = `The limit is ${LIMITS.openLoans} at a time.`;
    throw new Refusal(`${displayName} has ${counted(held, 'book')} out. ${limit}`);
  }

  return bookIds.map((bookId) => {
    const { book, copies } = draft.entry(bookId);
    const copy = copies.find(({ status }) => status === 'Available');
    if (!copy) throw new Refusal(`All copies out: ${quoted(book.title)}`);
    draft.put('copies', { ...copy, status: 'Out' });
    return draft.put('loans', {
      id: draft.newId(),
      copyId: copy.id,
      studentId,
      checkedOutAt: draft.now,
      dueDate,
      returnedAt: null,
      status: 'Open',
      extensions: 0,
    });
  });
}

export function returnCopy(draft: Draft, loanId: string): Loan {
  return closeAsReturned(draft, openLoan(draft, loanId));
}

export function extendLoan(draft: Draft, loanId: string): Loan {
  const loan = openLoan(draft, loanId);
  if (!canExtend(loan)) throw new Refusal(`A loan can be extended ${LIMITS.extensions} times.`);
  const dueDate = extendedDueDate(loan.dueDate, draft.today, draft.library.settings.loanDays);
  return draft.put('loans', { ...loan, dueDate, extensions: loan.extensions + 1 });
}

/** Takes any date, past ones too, since it is for putting the record right. */
export function setDueDate(draft: Draft, loanId: string, dueDate: string): Loan {
  return draft.put('loans', { ...openLoan(draft, loanId), dueDate: checkedDate(dueDate) });
}

export function markLost(draft: Draft, loanId: string): Loan {
  const loan = openLoan(draft, loanId);
  setCopyStatus(draft, loan, 'Lost');
  return draft.put('loans', { ...loan, status: 'Lost' });
}

export function markFound(draft: Draft, copyId: string): Loan {
  draft.existing('books', draft.existing('copies', copyId).bookId);
  const loan = draft.library.loanOf(copyId);
  if (loan?.status !== 'Lost') throw new Refusal('That copy is not lost.');
  return closeAsReturned(draft, loan);
}

function openLoan(draft: Draft, loanId: string): Loan {
  const loan = draft.library.rows.loans.get(loanId);
  if (loan?.status !== 'Open') throw new Refusal('That book is no longer checked out.');
  return loan;
}

function closeAsReturned(draft: Draft, loan: Loan): Loan {
  setCopyStatus(draft, loan, 'Available');
  return draft.put('loans', { ...loan, status: 'Returned', returnedAt: draft.now });
}

function setCopyStatus(draft: Draft, { copyId }: Loan, status: CopyStatus): void {
  draft.put('copies', { ...draft.existing('copies', copyId), status });
}

function checkedDate(dueDate: string): string {
  return validated(loanSchema.shape.dueDate, dueDate);
}
