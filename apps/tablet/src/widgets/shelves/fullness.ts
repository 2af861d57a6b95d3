import type { Shelf } from '@bookcubby/records';
import { counted, formatCount } from '@bookcubby/rules';

/** "34 of 40 copies", or "34 copies" on a shelf with no limit. */
export function fullness({ capacity }: Shelf, copies: number): string {
  return capacity
    ? `${formatCount(copies)} of ${counted(capacity, 'copy', 'copies')}`
    : counted(copies, 'copy', 'copies');
}

export function copiesOver({ capacity }: Shelf, copies: number): number {
  return Math.max(0, copies - (capacity ?? Infinity));
}
