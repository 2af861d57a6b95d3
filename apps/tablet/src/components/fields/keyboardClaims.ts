import { useId, useLayoutEffect } from 'react';

const claimants = new Set<string>();

/** Whether a text field or an overlay has the keyboard, so that no other field should take it. */
export function isKeyboardSpokenFor(): boolean {
  return claimants.size > 0;
}

export function useKeyboardClaim(): (isClaimed: boolean) => void {
  const id = useId();
  useLayoutEffect(() => () => void claimants.delete(id), [id]);
  return (isClaimed) => void (isClaimed ? claimants.add(id) : claimants.delete(id));
}
