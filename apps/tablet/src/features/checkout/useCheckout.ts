import { BLANK_BOOK, type Student } from '@bookcubby/records';
import { daysAfter, formatDay, passesLoanLimit, quoted } from '@bookcubby/rules';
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
  removeUnknown,
  startCheckout,
  useCheckoutDraft,
  type UnknownBook,
} from '@/state/checkoutDraft';
import { showFailure, showToast } from '@/state/toast';
import { theseBooks } from '@/widgets/books/wording';
import type { Verdict } from '@/widgets/scanner/useScanning';

export interface Checkout {
  student?: Student;
  dueDate: string;
  /** How many books in the pile can be lent as things stand. */
  readyCount: number;
  heldCount: number;
  isOverLimit: boolean;
  receive: (isbn13: string) => Verdict;
  catalogUnknown: (book: UnknownBook) => Promise<void>;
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
  const dueDate = draft.dueDate ?? daysAfter(today, loanDays);

  function receive(isbn13: string): Verdict {
    const book = store.library.entryWithIsbn(isbn13)?.book;
    if (!book) {
      if (!isHandedOver) addUnknown(isbn13);
      const hint = isHandedOver ? 'Please ask your teacher.' : 'Give it a title to lend it.';
      return { tone: 'warning', message: 'This book isn’t in the catalog yet.', hint };
    }
    if (draft.bookIds.includes(book.id)) {
      return { tone: 'warning', message: `${quoted(book.title)} is already on the list.` };
    }
    addToPile(book.id);
    return isIn(book.id)
      ? { tone: 'good', message: `Got ${quoted(book.title)}.` }
      : { tone: 'warning', message: `No copy of ${quoted(book.title)} is in.` };
  }

  async function catalog(book: UnknownBook): Promise<void> {
    const { result } = await store.saveBook({ ...BLANK_BOOK, ...book });
    removeUnknown(book.isbn13);
    addToPile(result.id);
  }

  async function lend({ id: studentId, displayName }: Student): Promise<void> {
    for (const book of titled) await catalog(book);
    const bookIds = useCheckoutDraft.getState().bookIds.filter(isIn);
    const overrideLimit = isOverLimit && !isHandedOver;
    const { result: loans, undo } = await store.checkOut({
      studentId,
      bookIds,
      dueDate,
      overrideLimit,
    });
    const books = theseBooks(loans.map((loan) => store.library.detailsOf(loan).book));
    const due = formatDay(dueDate, today);
    // The next child in line sees the message too, so then it names no one and can undo nothing.
    if (isHandedOver) showToast(`All set! Due back ${due}.`);
    else showToast(`${books} checked out to ${displayName}, due ${due}`, undo);
    startCheckout();
  }

  return {
    student,
    dueDate,
    readyCount,
    heldCount,
    isOverLimit,
    receive,
    catalogUnknown: (book) => catalog(book).catch(showFailure),
    confirm: async () => student && lend(student).catch(showFailure),
  };
}
