import type { Checkpoint } from '@bookcubby/store';
import { useCallback, useEffect, useRef, useState } from 'react';

/** How long work may keep the screen from drawing and from hearing Cancel. */
const BREATH_MS = 80;

class Cancelled extends Error {}

export interface LongWork {
  /** From 0 to 1 while work runs, and otherwise null. */
  fraction: number | null;
  /** Gives undefined if cancelled. */
  run: <Result>(work: (checkpoint: Checkpoint) => Promise<Result>) => Promise<Result | undefined>;
  cancel: () => void;
}

/** Progress and Cancel for one of the store's long jobs. Leaving the screen cancels it too. */
export function useLongWork(): LongWork {
  const [fraction, setFraction] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<LongWork['run']>(async (work) => {
    const { signal } = (running.current = new AbortController());
    let lastBreath = Date.now();
    const breathe = async (done: number): Promise<void> => {
      setFraction(done);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      lastBreath = Date.now();
    };
    try {
      await breathe(0);
      return await work(async (done) => {
        if (Date.now() - lastBreath > BREATH_MS) await breathe(done);
        if (signal.aborted) throw new Cancelled();
      });
    } catch (error) {
      if (error instanceof Cancelled) return undefined;
      throw error;
    } finally {
      setFraction(null);
    }
  }, []);

  return { fraction, run, cancel };
}
