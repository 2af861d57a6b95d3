import { counted } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, EmptyState, ListDetail, Page } from '@/components';
import { useLibrary, useStudent } from '@/data';
import { StudentDetail } from '@/features/students/StudentDetail';
import { StudentList } from '@/features/students/StudentList';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { showInPane, usePanes } from '@/state/panes';
import { useGo } from '@/widgets/useGo';
import { useOnTurn } from '@/widgets/useOnTurn';

export function StudentsScreen({ navigation }: ScreenProps<'Students'>): ReactNode {
  const students = useLibrary((library) => library.students());
  const openStudent = useStudent(usePanes((panes) => panes.studentId));
  const iconOnly = useWindowShape().isPhone && students.length > 0;
  const go = useGo();
  useOnTurn(() => openStudent && go.toStudent(openStudent.id));

  const addButtons = (
    <>
      <Button
        label="Add a class"
        icon="roster"
        iconOnly={iconOnly}
        onPress={() => navigation.navigate('AddClass')}
      />
      <Button
        label="Add Student"
        icon="add"
        iconOnly={iconOnly}
        variant="primary"
        onPress={() => navigation.navigate('StudentForm', {})}
      />
    </>
  );

  return (
    <ListDetail
      paneLabel="Student Detail"
      pane={openStudent && <StudentDetail student={openStudent} />}
      paneKey={openStudent?.id}
      onClosePane={() => showInPane({ studentId: null })}
    >
      <Page
        title="Students"
        facts={[counted(students.length, 'student')]}
        actions={students.length > 0 && addButtons}
      >
        {students.length ? (
          <StudentList students={students} />
        ) : (
          <EmptyState
            icon="students"
            title="No students yet"
            message="Add one reader, or paste a whole class list. Students never sign in, and their profiles stay on this tablet."
          >
            {addButtons}
          </EmptyState>
        )}
      </Page>
    </ListDetail>
  );
}
