import type { ReactNode } from 'react';
import { EmptyState, Task, TaskPane } from '@/components';
import { ImportPanes } from '@/features/sheets/ImportPanes';
import type { ScreenProps } from '@/navigation/routes';
import type { PickedFile } from '@/ports';
import { AnotherFileButton } from '@/widgets/files/AnotherFileButton';
import { useWorkbook } from '@/widgets/files/useWorkbook';
import { LeaveButton } from '@/widgets/LeaveButton';

export function ImportBooksScreen({ route: { params } }: ScreenProps<'ImportBooks'>): ReactNode {
  return (
    <Task>
      <ImportFile key={params.file.path} file={params.file} />
    </Task>
  );
}

function ImportFile({ file }: { file: PickedFile }): ReactNode {
  const { workbook, problem, setEncoding } = useWorkbook(file);
  if (workbook)
    return <ImportPanes fileName={file.name} workbook={workbook} onEncoding={setEncoding} />;
  return (
    <TaskPane title="Import Books" actions={<LeaveButton label="Cancel" />}>
      {problem ? (
        <EmptyState
          icon="alert"
          tone="danger"
          title="This file can’t be imported"
          message={problem}
        >
          <AnotherFileButton screen="ImportBooks" />
        </EmptyState>
      ) : (
        <EmptyState icon="spreadsheet" title="Reading the file" message={file.name} />
      )}
    </TaskPane>
  );
}
