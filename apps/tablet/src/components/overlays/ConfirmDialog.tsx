import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls';
import { Dialog } from './Dialog';
import { useCloseThen } from './OverlayContent';

interface MessageProps {
  title: string;
  message: string;
  onClose: () => void;
}

export function MessageDialog(props: MessageProps): ReactNode {
  return (
    <Dialog actions={<Button label="OK" variant="primary" onPress={props.onClose} />} {...props} />
  );
}

interface ConfirmProps extends MessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  /** Something in `children` must be answered first. */
  isIncomplete?: boolean;
  children?: ReactNode;
}

/** Asks before something that cannot be taken back. */
export function ConfirmDialog(props: ConfirmProps): ReactNode {
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, isIncomplete, ...dialog } = props;
  return (
    <Dialog
      actions={
        <>
          <Button label={cancelLabel} onPress={dialog.onClose} />
          <ClosingButton
            label={confirmLabel}
            variant="destructive"
            disabled={isIncomplete}
            onPress={onConfirm}
          />
        </>
      }
      {...dialog}
    />
  );
}

/** Closes its dialog or sheet, and then acts. */
export function ClosingButton({ onPress, ...button }: ButtonProps): ReactNode {
  const closeThen = useCloseThen();
  return <Button onPress={() => closeThen(onPress)} {...button} />;
}
