import { quoted } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import { useState } from 'react';
import { useStore } from '@/data';
import { takeCopyBack } from '@/widgets/loans/returnLoan';
import { usePendingScans, type PendingScans } from '@/widgets/scanner/usePendingScans';
import type { Verdict } from '@/widgets/scanner/useScanning';

export interface Returned {
  details: LoanDetails;
  undo: () => Promise<void>;
}

export interface Returns {
  /** Scanned books whose loan the teacher must choose. */
  undecided: PendingScans;
  /** The latest barcode that the catalog lacks, if a book that is out could be its owner. */
  unknownIsbn: string | null;
  /** The latest first. */
  returned: readonly Returned[];
  receive: (isbn13: string) => Promise<Verdict>;
  takeBack: (details: LoanDetails) => Promise<void>;
  takeBackAs: (details: LoanDetails, isbn13: string) => Promise<void>;
  dismissUnknown: () => void;
}

export function lacksIsbn({ loan, book }: LoanDetails): boolean {
  return loan.status === 'Open' && !book.isbn13;
}

export function useReturns(): Returns {
  const store = useStore();
  const undecided = usePendingScans();
  const [unknownIsbn, setUnknownIsbn] = useState<string | null>(null);
  const [returned, setReturned] = useState<Returned[]>([]);

  async function takeBack(details: LoanDetails, alsoUndo?: () => Promise<void>): Promise<void> {
    const done = await takeCopyBack(store, details.loan);
    const undo = async (): Promise<void> => {
      await done.undo();
      setReturned((all) => all.filter((other) => other.details !== details));
      await alsoUndo?.();
    };
    setReturned((earlier) => [{ details, undo }, ...earlier]);
    undecided.settleOne(details.book.id);
  }

  async function takeBackAs(details: LoanDetails, isbn13: string): Promise<void> {
    const attached = await store.attachIsbn(details.book.id, isbn13);
    setUnknownIsbn(null);
    await takeBack(details, attached.undo);
  }

  async function receive(isbn13: string): Promise<Verdict> {
    const { library } = store;
    const book = library.entryWithIsbn(isbn13)?.book;
    if (!book) {
      if (library.loans().some(lacksIsbn)) setUnknownIsbn(isbn13);
      return { tone: 'danger', message: 'This barcode isn’t in the catalog.' };
    }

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
    undecided.add(book.id);
    return {
      tone: 'warning',
      message: out.length ? 'Choose whose copy this is.' : 'This book was marked lost.',
    };
  }

  return {
    undecided,
    unknownIsbn,
    returned,
    receive,
    takeBack,
    takeBackAs,
    dismissUnknown: () => setUnknownIsbn(null),
  };
}
