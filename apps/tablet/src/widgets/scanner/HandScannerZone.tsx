import { splitTrailingCode } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { ReturnKeyContext } from '@/components';

interface Props {
  onCode: (code: string) => void;
  children: ReactNode;
}

/** A hand scanner types into whichever field has the focus. Here its codes are taken back out. */
export function HandScannerZone({ onCode, children }: Props): ReactNode {
  function takeCode(text: string): string | null {
    const parts = splitTrailingCode(text);
    if (parts) onCode(parts.code);
    return parts && parts.typed;
  }
  return <ReturnKeyContext value={takeCode}>{children}</ReturnKeyContext>;
}

const keepAll = (): null => null;

/** For a field in such a zone that is meant to hold a code. */
export function KeepsCodes({ children }: { children: ReactNode }): ReactNode {
  return <ReturnKeyContext value={keepAll}>{children}</ReturnKeyContext>;
}
