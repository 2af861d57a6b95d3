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

  async function judge(code: string): Promise<Verdict> {
    const isbn13 = parseIsbn(code);
    try {
      return isbn13 ? await onIsbn(isbn13) : notAnIsbn(code);
    } catch (error) {
      return { tone: 'danger', message: messageOf(error) };
    }
  }

  function show(next: Verdict): void {
    setVerdict(next);
    system.buzz(next.tone === 'good' ? 'good' : 'bad');
    AccessibilityInfo.announceForAccessibility(next.message);
  }

  return { verdict, watcher, read: (code) => void judge(code).then(show) };
}
