import { useState, type ReactNode } from 'react';
import { afterLeaving, Button, PickOneSheet, useCloseThen, type SheetProps } from '@/components';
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
  return (
    <PickOneSheet
      choices={options[kind]}
      footer={<CreateButton kind={kind} onPick={sheet.onPick} />}
      {...sheet}
    />
  );
}

function CreateButton({ kind, onPick }: Pick<Props, 'kind' | 'onPick'>): ReactNode {
  const closeSheetThen = useCloseThen();
  const [isCreating, setCreating] = useState(false);
  const CreateDialog = kind === 'genre' ? NewGenreDialog : ShelfDialog;
  return (
    <>
      <Button label={`New ${kind}`} icon="add" onPress={() => setCreating(true)} />
      {isCreating && (
        <CreateDialog
          onSaved={(id) => afterLeaving(() => closeSheetThen(() => onPick(id)))}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
