import { useState, type ReactNode } from 'react';
import { Button, ConfirmDialog, MessageDialog, Stack } from '@/components';

interface Props {
  name: string;
  /** What deleting takes away. */
  consequence: string;
  /** Why it cannot be deleted now, if it can't. */
  obstacle: () => string | null;
  onDelete: () => unknown;
}

/** The guarded Delete at the left of a form's footer. */
export function DeleteButton({ name, consequence, obstacle, onDelete }: Props): ReactNode {
  const [asked, setAsked] = useState<{ reason: string | null }>();
  const close = (): void => setAsked(undefined);
  return (
    <>
      <Button
        label="Delete"
        icon="delete"
        variant="wary"
        onPress={() => setAsked({ reason: obstacle() })}
      />
      {asked &&
        (asked.reason ? (
          <MessageDialog
            title={`${name} can’t be deleted yet`}
            message={asked.reason}
            onClose={close}
          />
        ) : (
          <ConfirmDialog
            title={`Delete ${name}?`}
            message={consequence}
            confirmLabel="Delete"
            onConfirm={onDelete}
            onClose={close}
          />
        ))}
      <Stack grow />
    </>
  );
}
