import type { Shelf } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Meter } from '@/components';
import { copiesOver } from './fullness';

export function FullnessMeter({ shelf, copies }: { shelf: Shelf; copies: number }): ReactNode {
  if (!shelf.capacity) return null;
  return (
    <Meter
      label={`How full ${shelf.code} is`}
      fraction={copies / shelf.capacity}
      color={copiesOver(shelf, copies) ? 'danger' : 'accentFill'}
    />
  );
}
