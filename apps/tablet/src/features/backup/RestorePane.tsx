import { formatFullDay, toCalendarDate } from '@bookcubby/rules';
import { UnreadableBackup, type CheckedBackup } from '@bookcubby/store';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Progress,
  Scroll,
  Section,
  TaskPane,
} from '@/components';
import { useLibrary, useLongWork, useStore } from '@/data';
import type { PickedFile } from '@/ports';
import { messageOf, showToast } from '@/state/toast';
import { AnotherFileButton } from '@/widgets/files/AnotherFileButton';
import { useTemporaryFile } from '@/widgets/files/useTemporaryFile';
import { LeaveButton } from '@/widgets/LeaveButton';
import { useGo } from '@/widgets/useGo';
import { BackUpLine } from './BackUpLine';
import { CountsComparison } from './CountsComparison';
import { forgetScreenState } from './forgetScreenState';
import { useBackUp } from './useBackUp';

function explain(error: unknown): { title: string; message: string } {
  return error instanceof UnreadableBackup
    ? { title: error.message, message: `${error.reason} Your library has not been changed.` }
    : { title: 'The backup was not imported', message: messageOf(error) };
}

export function RestorePane({ file }: { file: PickedFile }): ReactNode {
  const go = useGo();
  const store = useStore();
  const backUp = useBackUp();
  const { fraction, run, cancel } = useLongWork();
  const [backup, setBackup] = useState<CheckedBackup>();
  const [trouble, setTrouble] = useState<ReturnType<typeof explain>>();
  const hasRecords = useLibrary(({ rows }) =>
    [rows.books, rows.students, rows.shelves].some((table) => table.all().length),
  );
  useTemporaryFile(file.path);

  useEffect(() => {
    run((checkpoint) => store.inspectBackup(file.path, checkpoint)).then(setBackup, (error) =>
      setTrouble(explain(error)),
    );
  }, [run, store, file.path]);

  async function restore(checked: CheckedBackup): Promise<void> {
    await run(async (checkpoint) => {
      await store.importAll(checked, checkpoint);
      forgetScreenState();
      showToast('Backup imported');
      go.toBooks();
    }).catch((error) => setTrouble(explain(error)));
  }

  if (trouble) {
    return (
      <TaskPane title="Import a Backup" actions={<LeaveButton label="Close" />}>
        <EmptyState icon="alert" tone="danger" {...trouble}>
          <AnotherFileButton screen="Restore" />
        </EmptyState>
      </TaskPane>
    );
  }
  if (!backup) {
    return (
      <TaskPane title="Import a Backup" actions={<LeaveButton label="Cancel" />}>
        <EmptyState
          icon="restore"
          title="Checking the backup"
          message="Nothing is changed until you say so."
        >
          <Progress label={file.name} fraction={fraction ?? 0} />
        </EmptyState>
      </TaskPane>
    );
  }
  return (
    <TaskPane
      title="Import a Backup"
      actions={fraction === null && <LeaveButton label="Cancel" />}
      footer={
        fraction === null ? (
          <Button
            label={hasRecords ? 'Replace my library' : 'Import this backup'}
            variant={hasRecords ? 'destructive' : 'primary'}
            disabled={backUp.isRunning}
            onPress={() => restore(backup)}
          />
        ) : (
          <Progress label="Importing the backup" fraction={fraction} onCancel={cancel} />
        )
      }
    >
      <Scroll inset gap="lg">
        <Section title={`Backup of ${formatFullDay(toCalendarDate(backup.createdAt))}`}>
          <CountsComparison incoming={backup.counts} />
        </Section>
        {hasRecords && fraction === null && (
          <>
            <Notice
              tone="warning"
              title="This replaces everything on this tablet"
              detail="Books, students and loans that are not in the backup will be gone."
            />
            <Card>
              <BackUpLine label="Back up first" backUp={backUp} />
            </Card>
          </>
        )}
      </Scroll>
    </TaskPane>
  );
}
