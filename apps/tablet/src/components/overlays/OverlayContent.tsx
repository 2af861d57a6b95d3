import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useKeyboardClaim } from '@/components/fields';

const IOS_LEAVING_MS = 150;

/** While one overlay is leaving, iOS will not present or dismiss another, or a system picker. */
export function afterLeaving(next: () => unknown): void {
  if (Platform.OS === 'ios') setTimeout(next, IOS_LEAVING_MS);
  else next();
}

const CloseContext = createContext(() => {});

/** Gives a function that closes the dialog or sheet around the caller, and then acts. */
export function useCloseThen(): (next?: () => unknown) => void {
  const close = use(CloseContext);
  return (next = () => {}) => {
    close();
    afterLeaving(next);
  };
}

/** What the insides of dialogs and sheets have in common. Both are open for as long as mounted. */
export function OverlayContent(props: { onClose: () => void; children: ReactNode }): ReactNode {
  const claimKeyboard = useKeyboardClaim();
  useLayoutEffect(() => claimKeyboard(true));
  return <CloseContext value={props.onClose}>{props.children}</CloseContext>;
}
