import type { Shelf } from '@bookcubby/records';
import { counted } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog, Select } from '@/components';
import { useShelfLoad, useStore } from '@/data';
import { setFilter } from '@/state/catalogQuery';
import { announce } from '@/state/toast';
import { useShelfOptions } from '@/widgets/books/options';

const UNDECIDED = { value: '', label: 'Choose a shelf' };

export function DeleteShelfDialog({
  shelf,
  onClose,
}: {
  shelf: Shelf;
  onClose: () => void;
}): ReactNode {
  const store = useStore();
  const { books } = useShelfLoad(shelf.id);
  const others = useShelfOptions().filter(({ value }) => value !== shelf.id);
  const [moveTo, setMoveTo] = useState(books ? UNDECIDED.value : null);
  return (
    <ConfirmDialog
      title={`Delete shelf ${shelf.code}?`}
      message={
        books
          ? `It holds ${counted(books, 'book')}, which must go somewhere else first.`
          : 'It holds no books.'
      }
      confirmLabel={books ? 'Move and delete' : 'Delete'}
      isIncomplete={moveTo === UNDECIDED.value}
      onConfirm={() =>
        announce(store.deleteShelf(shelf.id, moveTo), `Shelf ${shelf.code} deleted`).then(() =>
          setFilter('shelf', []),
        )
      }
      onClose={onClose}
    >
      {books > 0 && (
        <Select
          label="Move its books to"
          options={[UNDECIDED, ...others]}
          value={moveTo}
          onChange={setMoveTo}
        />
      )}
    </ConfirmDialog>
  );
}
