import type { Book } from '@bookcubby/records';
import { counted, groupBy, listed, quoted } from '@bookcubby/rules';
import { whyBookStays } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { ConfirmDialog, MessageDialog } from '@/components';
import { useStore } from '@/data';
import { stopSelecting } from '@/state/bookSelection';
import { showFailure, showToast } from '@/state/toast';
import { theseBooks } from '@/widgets/books/wording';

const MOST_NAMED = 12;

function whyKept(kept: readonly Book[]): string {
  if (!kept.length) return '';
  const titles = kept.map((book) => quoted(book.title));
  return `Kept because a copy is checked out: ${listed(titles, MOST_NAMED)}.`;
}

interface Props {
  books: readonly Book[];
  hiddenCount: number;
  onClose: () => void;
}

export function BulkDeleteDialog({ books, hiddenCount, onClose }: Props): ReactNode {
  const store = useStore();
  const byFate = groupBy(books, ({ id }) => (whyBookStays(store.library, id) ? 'kept' : 'going'));
  const going = byFate.get('going') ?? [];
  const keptNote = whyKept(byFate.get('kept') ?? []);
  const hiddenNote = hiddenCount
    ? `Your search or filters hide ${counted(hiddenCount, 'selected book')}. `
    : '';

  async function deleteBooks(): Promise<void> {
    await store.deleteBooks(going.map((book) => book.id));
    showToast(`${theseBooks(going)} deleted. ${keptNote}`.trim());
    stopSelecting();
  }

  if (!going.length) {
    return (
      <MessageDialog
        title={`${theseBooks(books)} can’t be deleted yet`}
        message={keptNote}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Delete ${theseBooks(going)}?`}
      message={`${hiddenNote}Copies and covers go too, and this can’t be undone. Students’ past loans keep their titles. ${keptNote}`}
      confirmLabel="Delete"
      onConfirm={() => deleteBooks().catch(showFailure)}
      onClose={onClose}
    />
  );
}
