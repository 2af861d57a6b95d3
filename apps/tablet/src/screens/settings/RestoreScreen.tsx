import type { ReactNode } from 'react';
import { Task } from '@/components';
import { RestorePane } from '@/features/backup/RestorePane';
import type { ScreenProps } from '@/navigation/routes';

export function RestoreScreen({ route: { params } }: ScreenProps<'Restore'>): ReactNode {
  return (
    <Task>
      <RestorePane key={params.file.path} file={params.file} />
    </Task>
  );
}
