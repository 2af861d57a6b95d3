import { memo, useState, type ReactNode } from 'react';
import { Button, Notice } from '@/components';
import { useToday } from '@/data';
import { useBackUp } from './useBackUp';
import { useLastBackup } from './useLastBackup';

export const BackupReminder = memo(function BackupReminder(): ReactNode {
  const today = useToday();
  const { isDue, summary } = useLastBackup();
  const backUp = useBackUp();
  const [putOffOn, setPutOffOn] = useState<string>();
  if (!isDue || putOffOn === today) return null;
  return (
    <Notice
      icon="backup"
      title="Time for a backup"
      detail={`${summary}. This tablet holds the only copy.`}
    >
      {!backUp.isRunning && (
        <>
          <Button label="Later" variant="link" onPress={() => setPutOffOn(today)} />
          <Button label="Back up now" onPress={backUp.start} />
        </>
      )}
      {backUp.status}
    </Notice>
  );
});
