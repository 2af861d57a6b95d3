import { useState } from 'react';
import { useStore } from '@/data';
import { usePorts } from '@/ports';
import type { Addition, CarriedOver } from '@/widgets/books/additions';
import type { Verdict } from '@/widgets/scanner/useScanning';

interface NewBook {
  bookId: string;
  isbn13: string | null;
}

export interface Box {
  /** New books in the order scanned. The first is the one in the form. */
  queue: readonly NewBook[];
  /** Scanned books that the catalog already has, each waiting for the teacher's word. */
  knownBookIds: readonly string[];
  /** The latest first. */
  additions: readonly Addition[];
  carriedOver?: CarriedOver;
  receive: (isbn13: string) => Verdict;
  addByHand: () => void;
  nextBook: () => void;
  dismissKnown: (bookId: string) => void;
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
  const [knownBookIds, setKnownBookIds] = useState<string[]>([]);
  const [additions, setAdditions] = useState<Addition[]>([]);

  function enqueue(isbn13: string | null): void {
    const book = { bookId: newId(), isbn13 };
    setQueue((books) => [...books, book]);
  }

  function receive(isbn13: string): Verdict {
    const known = store.library.entryWithIsbn(isbn13);
    if (known) {
      setKnownBookIds((ids) => [...new Set([known.book.id, ...ids])]);
      return { tone: 'good', message: 'You already have this book.' };
    }
    const place = queue.findIndex((book) => book.isbn13 === isbn13);
    if (place === 0) return { tone: 'warning', message: 'That’s the book you’re adding now.' };
    if (place > 0) return { tone: 'warning', message: 'That book is already waiting.' };
    enqueue(isbn13);
    return {
      tone: 'good',
      message: queue.length ? 'Got it. It will wait its turn.' : 'Got it. Now add the title.',
    };
  }

  return {
    queue,
    knownBookIds,
    additions,
    carriedOver: additions.find((addition) => addition.carriedOver)?.carriedOver,
    receive,
    addByHand: () => enqueue(null),
    nextBook: () => setQueue((books) => books.filter((book) => book !== queue[0])),
    dismissKnown: (bookId) => setKnownBookIds((ids) => ids.filter((id) => id !== bookId)),
    record: (addition) => setAdditions((earlier) => [addition, ...earlier]),
    forget: (addition) => setAdditions((all) => all.filter((other) => other !== addition)),
  };
}
