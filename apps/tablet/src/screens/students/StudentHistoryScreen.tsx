import type { ReactNode } from 'react';
import { Page } from '@/components';
import { useStudent } from '@/data';
import { LoanHistory } from '@/features/circulation/LoanHistory';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';

export function StudentHistoryScreen({
  route,
  navigation,
}: ScreenProps<'StudentHistory'>): ReactNode {
  const student = useStudent(route.params.studentId);
  if (!student) return <Gone />;
  return (
    <Page title="Checkout history" facts={[student.displayName]} onBack={() => navigation.goBack()}>
      <LoanHistory of={route.params} />
    </Page>
  );
}
