import { useState, type ReactNode } from 'react';
import { Button, Card, Dialog, Notice, TextField } from '@/components';
import { useStore } from '@/data';
import { messageOf, showToast } from '@/state/toast';
import { BackUpLine } from './BackUpLine';
import { forgetScreenState } from './forgetScreenState';
import { useBackUp } from './useBackUp';

export function ResetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const store = useStore();
  const backUp = useBackUp();
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string>();

  async function reset(): Promise<void> {
    await store.reset();
    forgetScreenState();
    showToast('The library has been reset');
    onClose();
  }

  return (
    <Dialog
      title="Reset the library?"
      message="Every book, cover, student, loan and shelf is erased from this tablet. This can’t be undone."
      onClose={onClose}
      actions={
        <>
          <Button label="Keep my library" onPress={onClose} />
          <Button
            label="Erase everything"
            variant="destructive"
            disabled={typed.trim() !== 'RESET' || backUp.isRunning}
            onPress={() => reset().catch((error) => setFailure(messageOf(error)))}
          />
        </>
      }
    >
      <Card>
        <BackUpLine label="Back up first" backUp={backUp} />
      </Card>
      {backUp.wasShared && (
        <Notice
          tone="warning"
          title="Check that the backup has arrived"
          detail="An upload may still be running, and erasing also removes this tablet’s copy of the file."
        />
      )}
      <TextField
        label="Type RESET to confirm"
        autoCapitalize="characters"
        value={typed}
        onChange={setTyped}
        error={failure}
      />
    </Dialog>
  );
}
