import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components';

const UNSAVED = 'What you typed here has not been saved.';

interface DiscardQuestion {
  /** Goes ahead at once if there is nothing to lose. */
  askThen: (discard: () => void) => void;
  question: ReactNode;
}

export function useDiscardQuestion(hasUnsaved: boolean, message = UNSAVED): DiscardQuestion {
  const [pending, setPending] = useState<{ discard: () => void }>();
  return {
    askThen: (discard) => (hasUnsaved ? setPending({ discard }) : discard()),
    question: pending && (
      <ConfirmDialog
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={pending.discard}
        onClose={() => setPending(undefined)}
      />
    ),
  };
}

interface LeaveGuard {
  /** Leaves without the question, once the work is saved. */
  leave: (navigate: () => void) => void;
  question: ReactNode;
}

/** Asks before a button, a swipe or Back takes the screen away with unsaved work on it. */
export function useLeaveGuard(hasUnsaved: boolean, message?: string): LeaveGuard {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  const { askThen, question } = useDiscardQuestion(hasUnsaved, message);

  usePreventRemove(hasUnsaved, ({ data }) => {
    const goAhead = (): void => navigation.dispatch(data.action);
    if (isSaved.current) goAhead();
    else askThen(goAhead);
  });

  function leave(navigate: () => void): void {
    isSaved.current = true;
    navigate();
  }

  return { leave, question };
}
