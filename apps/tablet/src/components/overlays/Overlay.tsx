import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useKeyboardClaim } from '@/components/fields';

type CloseThen = (next?: () => unknown) => void;

const CloseContext = createContext<CloseThen>(() => {});

/**
 * Closes the overlay around the caller, and only then does what comes next. iOS will not present
 * another overlay, or a system picker, while one is still leaving.
 */
export function useCloseThen(): CloseThen {
  return use(CloseContext);
}

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A layer over the whole window, open for as long as it is mounted. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const [leaving, setLeaving] = useState<{ finish: () => void }>();

  const claimKeyboard = useKeyboardClaim();
  useLayoutEffect(() => claimKeyboard(true));

  const closeThen: CloseThen = (next) => {
    const finish = (): void => {
      onClose();
      next?.();
    };
    if (Platform.OS === 'ios') setLeaving({ finish });
    else finish();
  };

  return (
    <Modal
      aria-label={label}
      visible={!leaving}
      onDismiss={leaving?.finish}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <CloseContext value={closeThen}>{children}</CloseContext>
    </Modal>
  );
}
