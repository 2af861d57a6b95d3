import type { Book } from '@bookcubby/records';
import type { BulkEdit } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { Chip, Inline, PickOneSheet, useOverlay } from '@/components';
import { useStore } from '@/data';
import { stopSelecting } from '@/state/bookSelection';
import { showFailure, showToast } from '@/state/toast';
import { LEVEL_OPTIONS } from '@/widgets/books/options';
import { theseBooks } from '@/widgets/books/wording';
import { PickOrCreateSheet } from '@/widgets/forms/PickOrCreateSheet';
import { MoveShelfSheet } from '@/widgets/shelves/MoveShelfSheet';
import { BulkDeleteDialog } from './BulkDeleteDialog';
import { BulkTagsDialog } from './BulkTagsDialog';

const ACTIONS = ['Shelf', 'Genre', 'Level', 'Tags', 'Delete'] as const;

interface Props {
  books: readonly Book[];
  /** How many of them the search or the filters leave out of view. */
  hiddenCount: number;
}

export function BulkActions({ books, hiddenCount }: Props): ReactNode {
  const store = useStore();
  const { shown, show, close } = useOverlay<(typeof ACTIONS)[number]>();
  const these = theseBooks(books);

  async function edit(what: string, change: BulkEdit): Promise<void> {
    const bookIds = books.map((book) => book.id);
    const { undo } = await store.editBooks(bookIds, change);
    showToast(`${what} changed on ${these}`, undo);
    stopSelecting();
  }

  return (
    <Inline gap="xs">
      {ACTIONS.map((action) => (
        <Chip
          key={action}
          label={action}
          spokenLabel={action === 'Delete' ? 'Delete selected' : `Set ${action.toLowerCase()}`}
          disabled={!books.length}
          onPress={() => show(action)}
        />
      ))}
      {shown === 'Shelf' && (
        <MoveShelfSheet books={books} onMoved={stopSelecting} onClose={close} />
      )}
      {shown === 'Genre' && (
        <PickOrCreateSheet
          kind="genre"
          title={`Genre for ${these}`}
          onPick={(genreId) => edit('Genre', { genreId }).catch(showFailure)}
          onClose={close}
        />
      )}
      {shown === 'Level' && (
        <PickOneSheet
          title={`Reading level for ${these}`}
          choices={LEVEL_OPTIONS}
          onPick={(readingLevel) => edit('Level', { readingLevel }).catch(showFailure)}
          onClose={close}
        />
      )}
      {shown === 'Tags' && (
        <BulkTagsDialog books={books} onApply={(change) => edit('Tags', change)} onClose={close} />
      )}
      {shown === 'Delete' && (
        <BulkDeleteDialog books={books} hiddenCount={hiddenCount} onClose={close} />
      )}
    </Inline>
  );
}
