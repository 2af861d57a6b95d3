import { counted } from '@bookcubby/rules';
import type { Workbook } from '@bookcubby/sheets';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, Progress, TaskPane } from '@/components';
import { useLongWork, useStore } from '@/data';
import { useWindowShape } from '@/responsive';
import { showFailure, showToast } from '@/state/toast';
import { LeaveButton } from '@/widgets/LeaveButton';
import { useGo } from '@/widgets/useGo';
import { ImportOptions } from './ImportOptions';
import { ImportPreview } from './ImportPreview';
import { useImportPlan } from './useImportPlan';

interface Props {
  fileName: string;
  workbook: Workbook;
  onEncoding: (encoding: string) => void;
}

export function ImportPanes({ workbook, ...options }: Props): ReactNode {
  const go = useGo();
  const store = useStore();
  const { isSplit } = useWindowShape();
  const plan = useImportPlan(workbook);
  const work = useLongWork();
  const [wantsOptions, setWantsOptions] = useState(false);
  const { books } = plan.reading;

  async function importBooks(): Promise<void> {
    const done = await work
      .run((checkpoint) => store.importBooks(books, checkpoint))
      .catch(showFailure);
    if (!done) return;
    showToast(`${counted(done.result.length, 'book')} imported`, done.undo);
    go.toBooks();
  }

  const footer =
    work.fraction === null ? (
      <>
        {!isSplit && (
          <Button
            label={wantsOptions ? 'Preview' : 'Columns'}
            onPress={() => setWantsOptions(!wantsOptions)}
          />
        )}
        <Button
          label={`Import ${counted(books.length, 'book')}`}
          variant="primary"
          disabled={!books.length}
          onPress={importBooks}
        />
      </>
    ) : (
      <Progress label="Importing" fraction={work.fraction} onCancel={work.cancel} />
    );
  const leave = work.fraction === null && <LeaveButton label="Cancel" />;
  const settings = <ImportOptions plan={plan} {...options} />;
  const preview = plan.layout.columns.includes('title') ? (
    <ImportPreview reading={plan.reading} />
  ) : (
    <EmptyState
      icon="spreadsheet"
      title="Which column holds the titles?"
      message="Under Columns, say what each one holds. Only the title is needed."
    />
  );

  if (!isSplit) {
    return (
      <TaskPane title="Import Books" actions={leave} footer={footer}>
        {wantsOptions ? settings : preview}
      </TaskPane>
    );
  }
  return (
    <>
      <TaskPane side title="Import Books" actions={leave}>
        {settings}
      </TaskPane>
      <TaskPane title="Preview" footer={footer}>
        {preview}
      </TaskPane>
    </>
  );
}
