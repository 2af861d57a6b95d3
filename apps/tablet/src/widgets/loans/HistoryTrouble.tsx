import type { ReactNode } from 'react';
import { Button, Notice } from '@/components';

export function HistoryTrouble({ onRetry }: { onRetry: () => unknown }): ReactNode {
  return (
    <Notice tone="danger" title="Past loans could not be read">
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
