import type { ReactNode } from 'react';
import { Task } from '@/components';
import { AddClassPane } from '@/features/roster/AddClassPane';

export function AddClassScreen(): ReactNode {
  return (
    <Task>
      <AddClassPane />
    </Task>
  );
}
