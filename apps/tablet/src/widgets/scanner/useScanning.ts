import { isShopBarcode, parseIsbn } from '@bookcubby/rules';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePorts } from '@/ports';
import { messageOf } from '@/state/toast';
import { BarcodeWatcher } from './BarcodeWatcher';

/** What came of one scan, in a few words. */
export interface Verdict {
  tone: 'good' | 'warning' | 'danger';
  message: string;
  hint?: string;
}

export interface Scanning {
  verdict?: Verdict;
  /** Outlives the camera, which a narrow window puts away between books. */
  watcher: BarcodeWatcher;
  /** Takes a code from the camera, a hand scanner or the keyboard. */
  read: (code: string) => void;
}

function notAnIsbn(code: string): Verdict {
  const hint = isShopBarcode(code)
    ? 'That’s a store barcode. Look for the ISBN inside the cover.'
    : 'Check the digits and try again.';
  return { tone: 'danger', message: 'Not a valid ISBN', hint };
}

export function useScanning(onIsbn: (isbn13: string) => Verdict | Promise<Verdict>): Scanning {
  const { system } = usePorts();
  const [verdict, setVerdict] = useState<Verdict>();
  const [watcher] = useState(() => new BarcodeWatcher());

  function show(next: Verdict): void {
    setVerdict(next);
    system.buzz(next.tone === 'good' ? 'good' : 'bad');
    AccessibilityInfo.announceForAccessibility(next.message);
  }

  function read(code: string): void {
    const isbn13 = parseIsbn(code);
    const outcome = isbn13 ? onIsbn(isbn13) : notAnIsbn(code);
    if (!(outcome instanceof Promise)) return show(outcome);
    outcome.then(show, (error) => show({ tone: 'danger', message: messageOf(error) }));
  }

  return { verdict, watcher, read };
}
