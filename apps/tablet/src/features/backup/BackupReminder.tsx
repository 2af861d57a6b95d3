import { memo, useState, type ReactNode } from 'react';
import { Button, Inline, Notice } from '@/components';
import { useToday } from '@/data';
import { useWindowShape } from '@/responsive';
import { useBackUp } from './useBackUp';
import { useLastBackup } from './useLastBackup';

export const BackupReminder = memo(function BackupReminder(): ReactNode {
  const today = useToday();
  const { isDue, summary } = useLastBackup();
  const backUp = useBackUp();
  const [putOffOn, setPutOffOn] = useState<string>();
  const { isShort } = useWindowShape();
  if (!isDue || isShort || putOffOn === today) return null;
  return (
    <Notice
      icon="backup"
      title="Time for a backup"
      detail={`${summary}. This tablet holds the only copy.`}
    >
      {!backUp.isRunning && (
        <Inline>
          <Button label="Later" variant="link" onPress={() => setPutOffOn(today)} />
          <Button label="Back up now" onPress={backUp.start} />
        </Inline>
      )}
      {backUp.status}
    </Notice>
  );
});
