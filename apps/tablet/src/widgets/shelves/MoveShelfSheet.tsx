import type { Book } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { useStore } from '@/data';
import { announce } from '@/state/toast';
import { theseBooks } from '@/widgets/books/wording';
import { PickOrCreateSheet } from '@/widgets/forms/PickOrCreateSheet';

interface Props {
  books: readonly Book[];
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveShelfSheet({ books, onMoved, onClose }: Props): ReactNode {
  const store = useStore();

  async function move(shelfId: string | null): Promise<void> {
    const code = store.library.rows.shelves.get(shelfId)?.code;
    const bookIds = books.map((book) => book.id);
    const outcome = `${theseBooks(books)} ${code ? `moved to ${code}` : 'left with no shelf'}`;
    if (await announce(store.editBooks(bookIds, { shelfId }), outcome)) onMoved?.();
  }

  return (
    <PickOrCreateSheet
      kind="shelf"
      title={`Move ${theseBooks(books)}`}
      value={books.length === 1 ? books[0]?.shelfId : undefined}
      onPick={move}
      onClose={onClose}
    />
  );
}
