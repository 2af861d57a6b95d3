import { useState } from 'react';
import { useStore } from '@/data';
import { usePorts } from '@/ports';
import type { Addition, CarriedOver } from '@/widgets/books/additions';
import { usePendingScans, type PendingScans } from '@/widgets/scanner/usePendingScans';
import type { Verdict } from '@/widgets/scanner/useScanning';

interface NewBook {
  bookId: string;
  isbn13: string | null;
}

export interface Box {
  /** New books in the order scanned. The first is the one in the form. */
  queue: readonly NewBook[];
  /** Scanned books that the catalog already has. */
  known: PendingScans;
  /** The latest first. */
  additions: readonly Addition[];
  carriedOver?: CarriedOver;
  receive: (isbn13: string) => Verdict;
  addByHand: () => void;
  nextBook: () => void;
  record: (addition: Addition) => void;
  forget: (addition: Addition) => void;
}

/** One sitting with a box of books. A scan never displaces another, so none is lost. */
export function useBox(startByHand: boolean): Box {
  const store = useStore();
  const { newId } = usePorts();
  const [queue, setQueue] = useState<NewBook[]>(() =>
    startByHand ? [{ bookId: newId(), isbn13: null }] : [],
  );
  const known = usePendingScans();
  const [additions, setAdditions] = useState<Addition[]>([]);

  function enqueue(isbn13: string | null): void {
    const book = { bookId: newId(), isbn13 };
    setQueue((books) => [...books, book]);
  }

  function receive(isbn13: string): Verdict {
    const entry = store.library.entryWithIsbn(isbn13);
    if (entry) {
      known.add(entry.book.id);
      return { tone: 'good', message: 'You already have this book.' };
    }
    const place = queue.findIndex((book) => book.isbn13 === isbn13);
    if (place >= 0) {
      // Not counted as a copy, since a book passes the camera again while its title is read.
      const message = place
        ? 'That book is already waiting.'
        : 'That’s the book you’re adding now.';
      return { tone: 'warning', message, hint: 'If you have several, set Copies in its form.' };
    }
    enqueue(isbn13);
    return {
      tone: 'good',
      message: queue.length ? 'Got it. It will wait its turn.' : 'Got it. Now add the title.',
    };
  }

  return {
    queue,
    known,
    additions,
    carriedOver: additions.find((addition) => addition.carriedOver)?.carriedOver,
    receive,
    addByHand: () => enqueue(null),
    nextBook: () => setQueue((books) => books.filter((book) => book !== queue[0])),
    record: (addition) => setAdditions((earlier) => [addition, ...earlier]),
    forget: (addition) => setAdditions((all) => all.filter((other) => other !== addition)),
  };
}
