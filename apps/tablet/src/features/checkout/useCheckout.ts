import type { Student } from '@bookcubby/records';
import { daysAfter, formatDay, passesLoanLimit, quoted } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import {
  useIsHandedOver,
  useLibrary,
  useOpenLoansOf,
  useStore,
  useStudent,
  useToday,
} from '@/data';
import {
  addToPile,
  addUnknown,
  callNextChild,
  changeCheckout,
  hasPile,
  removeFromPile,
  useCheckoutDraft,
} from '@/state/checkoutDraft';
import { showFailure, showToast } from '@/state/toast';
import { theseBooks } from '@/widgets/books/wording';
import { takeCopyBack } from '@/widgets/loans/returnLoan';
import type { Verdict } from '@/widgets/scanner/useScanning';
import { identifyByTitle } from './identify';

export interface Checkout {
  student?: Student;
  dueDate: string;
  /** How many books in the pile can be lent as things stand. */
  readyCount: number;
  heldCount: number;
  isOverLimit: boolean;
  /** Whether `passOn` would lend the book too, and not only take it back. */
  canLendOneMore: boolean;
  receive: (isbn13: string) => Verdict;
  passOn: (from: LoanDetails) => Promise<void>;
  confirm: () => Promise<void>;
}

export function useCheckout(): Checkout {
  const store = useStore();
  const today = useToday();
  const isHandedOver = useIsHandedOver();
  const draft = useCheckoutDraft();
  const student = useStudent(draft.studentId);
  const heldCount = useOpenLoansOf(draft.studentId).length;
  const loanDays = useLibrary((library) => library.settings.loanDays);

  const isIn = (bookId: string): boolean => Boolean(store.library.entry(bookId)?.available);
  const titled = draft.unknown.filter(({ title }) => title.trim());
  const readyCount = useLibrary(() => draft.bookIds.filter(isIn).length) + titled.length;
  const isOverLimit = Boolean(student) && passesLoanLimit(heldCount, readyCount);
  const canLendOneMore = Boolean(student?.active) && !passesLoanLimit(heldCount, 1);
  const dueDate = draft.dueDate ?? daysAfter(today, loanDays);

  function receive(isbn13: string): Verdict {
    const book = store.library.entryWithIsbn(isbn13)?.book;
    if (!book) {
      addUnknown(isbn13);
      return { tone: 'warning', message: 'This barcode isn’t in the catalog yet.' };
    }
    if (draft.bookIds.includes(book.id)) {
      return { tone: 'warning', message: `${quoted(book.title)} is already on the list.` };
    }
    addToPile(book.id);
    return isIn(book.id)
      ? { tone: 'good', message: isHandedOver ? 'Got it.' : `Got ${quoted(book.title)}.` }
      : { tone: 'warning', message: `No copy of ${quoted(book.title)} is in.` };
  }

  async function lend(bookIds: string[], alsoUndo?: () => Promise<void>): Promise<void> {
    if (!student) return;
    const studentId = student.id;
    const overrideLimit = isOverLimit && !isHandedOver;
    const lent = await store.checkOut({ studentId, bookIds, dueDate, overrideLimit });
    const books = theseBooks(lent.result.map((loan) => store.library.detailsOf(loan).book));
    const due = formatDay(dueDate, today);

    // A book that could not be lent keeps its child on screen, or it would leave unrecorded.
    removeFromPile(...bookIds);
    const isFinished = !hasPile();
    if (isFinished) callNextChild();
    // The next child in line sees the message too, so it names no one and can undo nothing.
    if (isHandedOver)
      return showToast(`${isFinished ? 'All set!' : 'The rest are yours.'} Due back ${due}.`);

    if (isFinished) changeCheckout({ dueDate: null });
    showToast(`${books} checked out to ${student.displayName}, due ${due}`, async () => {
      await lent.undo().then(alsoUndo);
      if (!hasPile()) changeCheckout({ studentId, bookIds });
    });
  }

  async function confirm(): Promise<void> {
    for (const book of titled) await identifyByTitle(store, book);
    const bookIds = useCheckoutDraft.getState().bookIds.filter(isIn);
    if (bookIds.length) await lend(bookIds);
  }

  async function passOn(from: LoanDetails): Promise<void> {
    const { undo } = await takeCopyBack(store, from.loan);
    if (canLendOneMore) await lend([from.book.id], undo);
    else showToast(`Returned from ${from.student.displayName}`, undo);
  }

  return {
    student,
    dueDate,
    readyCount,
    heldCount,
    isOverLimit,
    canLendOneMore,
    receive,
    passOn: (from) => passOn(from).catch(showFailure),
    confirm: () => confirm().catch(showFailure),
  };
}
