import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button, Dialog, TextField } from '@/components';
import { useStore, useToday } from '@/data';
import { useWindowShape } from '@/responsive';
import { clearForStudent } from '@/state/checkoutDraft';
import { dismissToast, messageOf, showFailure } from '@/state/toast';
import { ChoosePinDialog, PIN_INPUT } from '@/widgets/ChoosePinDialog';

export function HandOverButton(): ReactNode {
  const store = useStore();
  const today = useToday();
  const { isPhone } = useWindowShape();
  const [isChoosingPin, setChoosingPin] = useState(false);

  function lock(): Promise<void> {
    dismissToast();
    clearForStudent();
    return store.setDevice({ handedOverOn: today }).catch(showFailure);
  }

  return (
    <>
      <Button
        label="Hand to student"
        icon="handOver"
        iconOnly={isPhone}
        onPress={() => (store.library.device.pin ? lock() : setChoosingPin(true))}
      />
      {isChoosingPin && <ChoosePinDialog onSaved={lock} onClose={() => setChoosingPin(false)} />}
    </>
  );
}

/** The only way out of Checkout while it is handed over. Back does nothing meanwhile. */
export function TakeBackButton(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return (
    <>
      <Button label="Teacher" icon="lock" onPress={() => setAsking(true)} />
      {isAsking && <EnterPinDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function EnterPinDialog({ onClose }: { onClose: () => void }): ReactNode {
  const store = useStore();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function type(digits: string): void {
    if (digits.length < PIN_INPUT.maxLength) return setTyped(digits);
    setTyped('');
    if (digits !== store.library.device.pin) return setError('That’s not the PIN');
    store.setDevice({ handedOverOn: null }).catch((failure) => setError(messageOf(failure)));
  }

  return (
    <Dialog
      title="Enter your PIN"
      message="Forgot it? The lock lifts by itself at midnight."
      onClose={onClose}
      actions={<Button label="Cancel" onPress={onClose} />}
    >
      <TextField label="PIN" autoFocus value={typed} onChange={type} error={error} {...PIN_INPUT} />
    </Dialog>
  );
}
