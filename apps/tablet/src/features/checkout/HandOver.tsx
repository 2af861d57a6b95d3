import { useRef, useState, type ReactNode } from 'react';
import { Button, Dialog, TextField } from '@/components';
import { useStore, useToday } from '@/data';
import { useWindowShape } from '@/responsive';
import { messageOf, showFailure } from '@/state/toast';
import { ChoosePinDialog, PIN_INPUT } from '@/widgets/ChoosePinDialog';
import { useAndroidBack } from '@/widgets/useAndroidBack';

export function HandOverButton(): ReactNode {
  const store = useStore();
  const today = useToday();
  const { isPhone } = useWindowShape();
  const [isChoosingPin, setChoosingPin] = useState(false);

  function lock(): Promise<void> {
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

const MISSES_A_MINUTE = 5;
const stay = (): void => {};

/** The only way out of Checkout while it is handed over. Back does nothing meanwhile. */
export function TakeBackButton(): ReactNode {
  const store = useStore();
  const [asking, setAsking] = useState<{ typed: string; error?: string }>();
  const missTimes = useRef<number[]>([]);
  const close = (): void => setAsking(undefined);
  const refuse = (error: string): void => setAsking({ typed: '', error });
  useAndroidBack(stay);

  function type(typed: string): void {
    if (typed.length < PIN_INPUT.maxLength) return setAsking({ typed });
    const now = Date.now();
    if (now - (missTimes.current.at(-MISSES_A_MINUTE) ?? 0) < 60_000) {
      return refuse('Too many tries. Wait a minute.');
    }
    if (typed !== store.library.device.pin) {
      missTimes.current.push(now);
      return refuse('That’s not the PIN');
    }
    store.setDevice({ handedOverOn: null }).catch((failure) => refuse(messageOf(failure)));
  }

  return (
    <>
      <Button label="Teacher" icon="lock" onPress={() => setAsking({ typed: '' })} />
      {asking && (
        <Dialog
          title="Enter your PIN"
          message="Forgot it? The lock lifts by itself at midnight."
          onClose={close}
          actions={<Button label="Cancel" onPress={close} />}
        >
          <TextField
            label="PIN"
            autoFocus
            value={asking.typed}
            onChange={type}
            error={asking.error}
            {...PIN_INPUT}
          />
        </Dialog>
      )}
    </>
  );
}
