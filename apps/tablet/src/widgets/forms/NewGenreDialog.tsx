import type { ReactNode } from 'react';
import { PromptDialog } from '@/components';
import { useStore } from '@/data';

export interface CreateDialogProps {
  onSaved: (id: string) => unknown;
  onClose: () => void;
}

export function NewGenreDialog({ onSaved, onClose }: CreateDialogProps): ReactNode {
  const store = useStore();
  return (
    <PromptDialog
      title="New genre"
      label="Genre name"
      submitLabel="Add genre"
      onSubmit={async (name) => onSaved((await store.ensureGenre(name)).result.id)}
      onClose={onClose}
    />
  );
}
