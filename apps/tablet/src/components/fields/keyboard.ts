import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** How long a tablet takes to finish moving the focus, and to apply a field's new props. */
export const FOCUS_SETTLE_MS = 100;

const claimants = new Set<string>();
const dropListeners = new Set<() => void>();

/** Whether a field or an overlay has the keyboard, so that no other field should take it. */
export function isKeyboardSpokenFor(): boolean {
  return claimants.size > 0;
}

export function useKeyboardClaim(): (isClaimed: boolean) => void {
  const id = useId();
  useLayoutEffect(() => () => void claimants.delete(id), [id]);
  return (isClaimed) => void (isClaimed ? claimants.add(id) : claimants.delete(id));
}

/** Hears when a text field loses the focus, unless the Tab key took it to another control. */
export function onFocusDropped(listener: () => void): () => void {
  dropListeners.add(listener);
  return () => dropListeners.delete(listener);
}

export function reportFocusDropped(): void {
  for (const listener of dropListeners) listener();
}

/** Android raises the keyboard only as the focus arrives in a field that is ready for it. */
export function raiseKeyboardOnAndroid(field: () => { blur(): void; focus(): void } | null): void {
  if (Platform.OS !== 'android') return;
  setTimeout(() => {
    const input = field();
    input?.blur();
    input?.focus();
  }, FOCUS_SETTLE_MS);
}
