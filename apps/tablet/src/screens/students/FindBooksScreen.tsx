import type { ReactNode } from 'react';
import { ListDetail, Stack } from '@/components';
import { useStudent } from '@/data';
import { FindBooksPage } from '@/features/matching/FindBooksPage';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';
import { CurrentLoans } from '@/widgets/loans/CurrentLoans';
import { ReaderHeading, ReaderTastes } from '@/widgets/students/ReaderProfile';

export function FindBooksScreen({ route, navigation }: ScreenProps<'FindBooks'>): ReactNode {
  const student = useStudent(route.params.studentId);
  if (!student) return <Gone />;
  return (
    <ListDetail
      paneFirst
      paneLabel="Reader"
      pane={
        <Stack gap="xl">
          <ReaderHeading student={student} />
          <ReaderTastes student={student} />
          <CurrentLoans studentId={student.id} title="Reading now" />
        </Stack>
      }
    >
      <FindBooksPage student={student} onBack={() => navigation.goBack()} />
    </ListDetail>
  );
}
