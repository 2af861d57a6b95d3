import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls';
import { TextField } from '@/components/fields';
import { messageOf } from '@/state/toast';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  label: string;
  initialText?: string;
  hintFor?: (text: string) => string;
  submitLabel: string;
  /** If it rejects, the dialog stays open and shows why. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one line of text. */
export function PromptDialog(props: Props): ReactNode {
  const { title, label, initialText = '', hintFor, submitLabel, onSubmit, onClose } = props;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const submit = (): Promise<void> =>
    onSubmit(text).then(onClose, (failure) => setError(messageOf(failure)));
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={submitLabel} variant="primary" onPress={submit} />
        </>
      }
    >
      <TextField
        label={label}
        value={text}
        onChange={setText}
        onSubmit={submit}
        error={error}
        hint={hintFor?.(text)}
        autoCapitalize="words"
        autoFocus
      />
    </Dialog>
  );
}
