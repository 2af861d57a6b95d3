import type { ReactNode } from 'react';
import { EmptyState, Scroll, Task, TaskPane } from '@/components';
import { ReturnLog } from '@/features/quick-return/ReturnLog';
import { useReturns } from '@/features/quick-return/useReturns';
import { useWindowShape } from '@/responsive';
import { LeaveButton } from '@/widgets/LeaveButton';
import { Scanner } from '@/widgets/scanner/Scanner';
import { useScanning } from '@/widgets/scanner/useScanning';

export function QuickReturnScreen(): ReactNode {
  const { isWide } = useWindowShape();
  const returns = useReturns();
  const scanning = useScanning(returns.receive);
  const log =
    returns.returned.length || returns.undecided.length ? (
      <ReturnLog returns={returns} />
    ) : (
      <EmptyState
        icon="return"
        title="Scan a book to return it"
        message="There is nothing to tap. Each book is returned at once, and its shelf shows here."
      />
    );

  return (
    <Task>
      <TaskPane side title="Quick Return" actions={<LeaveButton label="Done" />}>
        <Scroll inset gap="lg">
          <Scanner scanning={scanning} />
          {!isWide && log}
        </Scroll>
      </TaskPane>
      {isWide && (
        <TaskPane title="Back on the shelf">
          <Scroll inset gap="lg" rewindOn={scanning.verdict}>
            {log}
          </Scroll>
        </TaskPane>
      )}
    </Task>
  );
}
