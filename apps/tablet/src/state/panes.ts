import { create } from 'zustand';

interface Panes {
  bookId: string | null;
  studentId: string | null;
}

/** What the detail panes of a wide window show. It is kept here so that it outlasts a rotation. */
export const usePanes = create<Panes>(() => ({ bookId: null, studentId: null }));

export function showInPane(change: Partial<Panes>): void {
  usePanes.setState(change);
}
