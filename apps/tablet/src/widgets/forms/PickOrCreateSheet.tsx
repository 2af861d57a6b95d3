import { useState, type ReactNode } from 'react';
import { Button, PickOneSheet, type SheetProps } from '@/components';
import { useGenreOptions, useShelfOptions } from '@/widgets/books/options';
import { ShelfDialog } from '@/widgets/shelves/ShelfDialog';
import { NewGenreDialog } from './NewGenreDialog';

interface Props extends SheetProps {
  kind: 'genre' | 'shelf';
  value?: string | null;
  onPick: (id: string | null) => unknown;
}

export function PickOrCreateSheet({ kind, ...sheet }: Props): ReactNode {
  const options = { genre: useGenreOptions(), shelf: useShelfOptions() };
  const CreateDialog = kind === 'genre' ? NewGenreDialog : ShelfDialog;
  const [isCreating, setCreating] = useState(false);

  function pickNew(id: string): void {
    sheet.onClose();
    sheet.onPick(id);
  }

  return (
    <PickOneSheet
      choices={options[kind]}
      footer={
        <>
          <Button label={`New ${kind}`} icon="add" onPress={() => setCreating(true)} />
          {isCreating && <CreateDialog onSaved={pickNew} onClose={() => setCreating(false)} />}
        </>
      }
      {...sheet}
    />
  );
}
