import { useState, type ReactNode } from 'react';
import { Task } from '@/components';
import { useStore } from '@/data';
import { StudentFormPane } from '@/features/students/StudentFormPane';
import type { ScreenProps } from '@/navigation/routes';

export function StudentFormScreen({ route }: ScreenProps<'StudentForm'>): ReactNode {
  const store = useStore();
  const [student] = useState(() => store.library.rows.students.get(route.params.studentId));
  return (
    <Task>
      <StudentFormPane student={student} />
    </Task>
  );
}
