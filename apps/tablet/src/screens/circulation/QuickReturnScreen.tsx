import type { ReactNode } from 'react';
import { Scroll, Task, TaskPane } from '@/components';
import { ReturnLog } from '@/features/quick-return/ReturnLog';
import { useReturns } from '@/features/quick-return/useReturns';
import { useWindowShape } from '@/responsive';
import { LeaveButton } from '@/widgets/LeaveButton';
import { Scanner } from '@/widgets/scanner/Scanner';
import { useScanning } from '@/widgets/scanner/useScanning';

export function QuickReturnScreen(): ReactNode {
  const { isSplit } = useWindowShape();
  const returns = useReturns();
  const scanning = useScanning(returns.receive);
  const log = <ReturnLog returns={returns} />;

  return (
    <Task>
      <TaskPane side title="Quick Return" actions={<LeaveButton label="Done" />}>
        <Scroll inset gap="lg">
          <Scanner scanning={scanning} />
          {!isSplit && log}
        </Scroll>
      </TaskPane>
      {isSplit && (
        <TaskPane title="Back on the shelf">
          <Scroll inset gap="lg" rewindOn={scanning.verdict}>
            {log}
          </Scroll>
        </TaskPane>
      )}
    </Task>
  );
}
