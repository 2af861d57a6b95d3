import type { Book } from '@bookcubby/records';
import { quoted } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import { useState } from 'react';
import { useStore } from '@/data';
import { takeCopyBack } from '@/widgets/loans/returnLoan';
import type { Verdict } from '@/widgets/scanner/useScanning';

export interface Returned {
  details: LoanDetails;
  undo: () => Promise<void>;
}

export interface Returns {
  /** Scanned books whose loan the teacher must choose. They wait without holding up the line. */
  undecided: readonly Book[];
  /** The latest first. */
  returned: readonly Returned[];
  receive: (isbn13: string) => Promise<Verdict>;
  takeBack: (details: LoanDetails) => Promise<void>;
  settle: (bookId: string) => void;
}

export function useReturns(): Returns {
  const store = useStore();
  const [undecided, setUndecided] = useState<Book[]>([]);
  const [returned, setReturned] = useState<Returned[]>([]);
  const settle = (bookId: string): void =>
    setUndecided((books) => books.filter(({ id }) => id !== bookId));

  async function takeBack(details: LoanDetails): Promise<void> {
    const { loan, book } = details;
    const done = await takeCopyBack(store, loan);
    const undo = async (): Promise<void> => {
      await done.undo();
      setReturned((all) => all.filter((other) => other.details !== details));
    };
    setReturned((earlier) => [{ details, undo }, ...earlier]);
    settle(book.id);
  }

  async function receive(isbn13: string): Promise<Verdict> {
    const { library } = store;
    const book = library.entryWithIsbn(isbn13)?.book;
    if (!book) return { tone: 'danger', message: 'This book isn’t in the catalog.' };

    const title = quoted(book.title);
    const out = library.loansOfBook(book.id, 'Open');
    if (out.length === 1) {
      await takeBack(out[0]!);
      return { tone: 'good', message: `${title} is back.` };
    }
    if (!out.length && !library.loansOfBook(book.id, 'Lost').length) {
      const shelf = library.rows.shelves.get(book.shelfId);
      return {
        tone: 'warning',
        message: `${title} isn’t checked out.`,
        hint: shelf && `It goes on ${shelf.code}.`,
      };
    }
    settle(book.id);
    setUndecided((books) => [book, ...books]);
    return {
      tone: 'warning',
      message: out.length ? 'Choose whose copy this is.' : 'This book was marked lost.',
    };
  }

  return { undecided, returned, receive, takeBack, settle };
}
