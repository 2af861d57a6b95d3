import type { ReactNode } from 'react';
import { DetailPage } from '@/components';
import { useStudent } from '@/data';
import { StudentDetail } from '@/features/students/StudentDetail';
import type { ScreenProps } from '@/navigation/routes';
import { Gone } from '@/widgets/Gone';
import { useGo } from '@/widgets/useGo';
import { useOnTurn } from '@/widgets/useOnTurn';

export function StudentDetailScreen({
  route,
  navigation,
}: ScreenProps<'StudentDetail'>): ReactNode {
  const student = useStudent(route.params.studentId);
  const go = useGo();
  useOnTurn(() => go.toStudent(route.params.studentId));
  if (!student) return <Gone />;
  return (
    <DetailPage label="Student Detail" onBack={() => navigation.goBack()}>
      <StudentDetail student={student} />
    </DetailPage>
  );
}
