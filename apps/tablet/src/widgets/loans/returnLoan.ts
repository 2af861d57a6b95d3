import type { Loan } from '@bookcubby/records';
import { quoted } from '@bookcubby/rules';
import type { Done, LibraryStore, LoanDetails } from '@bookcubby/store';
import { announce } from '@/state/toast';

export function returnLoan(store: LibraryStore, { loan, book }: LoanDetails): Promise<boolean> {
  const shelf = store.library.rows.shelves.get(book.shelfId);
  const place = shelf ? `. It goes on ${shelf.code}.` : '';
  return announce(store.returnCopy(loan.id), `${quoted(book.title)} returned${place}`);
}

/** Brings a copy back in, whether it was out or lost. */
export function takeCopyBack(store: LibraryStore, loan: Loan): Promise<Done<Loan>> {
  return loan.status === 'Lost' ? store.markFound(loan.copyId) : store.returnCopy(loan.id);
}
