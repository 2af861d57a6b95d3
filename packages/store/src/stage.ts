import type { Checkpoint } from './tables';

/** A checkpoint for one stretch of a longer job. */
export function stage(checkpoint: Checkpoint | undefined, from: number, to: number): Checkpoint {
  return (fraction) => checkpoint?.(from + fraction * (to - from));
}
