import { create } from 'zustand';

/** The books ticked for a change to many at once, or null when not selecting. */
export const useBookSelection = create<{ ids: ReadonlySet<string> | null }>(() => ({ ids: null }));

export function selectBooks(bookIds: Iterable<string>): void {
  useBookSelection.setState({ ids: new Set(bookIds) });
}

export function toggleBookSelected(bookId: string): void {
  const ids = new Set(useBookSelection.getState().ids);
  if (!ids.delete(bookId)) ids.add(bookId);
  useBookSelection.setState({ ids });
}

export function stopSelecting(): void {
  useBookSelection.setState({ ids: null });
}
