import type { CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Badge } from '@/components';
import { availability } from './wording';

export function AvailabilityBadge({ entry }: { entry: CatalogEntry }): ReactNode {
  const tone = entry.available ? 'good' : entry.circulating ? 'warning' : 'neutral';
  return <Badge label={availability(entry)} tone={tone} mono />;
}
