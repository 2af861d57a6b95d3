import { useState } from 'react';

export interface OverlaySwitch<Name> {
  shown: Name | null;
  show: (name: Name) => void;
  close: () => void;
}

/** Which of a component's dialogs and sheets is open, if any. */
export function useOverlay<Name>(): OverlaySwitch<Name> {
  const [shown, setShown] = useState<Name | null>(null);
  return { shown, show: setShown, close: () => setShown(null) };
}
