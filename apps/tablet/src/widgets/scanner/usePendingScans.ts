import { useState } from 'react';

export interface PendingScans {
  /** Each book once, the latest scanned first. */
  bookIds: readonly string[];
  countOf: (bookId: string) => number;
  add: (bookId: string) => void;
  settleOne: (bookId: string) => void;
  dismiss: (bookId: string) => void;
}

/** Scans that wait for the teacher's word without holding up the next. Repeats each count. */
export function usePendingScans(): PendingScans {
  const [scans, setScans] = useState<string[]>([]);
  return {
    bookIds: [...new Set(scans)],
    countOf: (bookId) => scans.filter((id) => id === bookId).length,
    add: (bookId) => setScans((ids) => [bookId, ...ids]),
    settleOne: (bookId) => setScans((ids) => ids.filter((_, i) => i !== ids.lastIndexOf(bookId))),
    dismiss: (bookId) => setScans((ids) => ids.filter((id) => id !== bookId)),
  };
}
