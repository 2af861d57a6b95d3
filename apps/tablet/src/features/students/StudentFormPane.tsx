import { BLANK_STUDENT, studentInputSchema, type Student } from '@bookcubby/records';
import { whyStudentStays } from '@bookcubby/store';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, TaskPane, toTokens } from '@/components';
import { useStore } from '@/data';
import { usePorts } from '@/ports';
import { showFailure, showToast } from '@/state/toast';
import { DeleteButton } from '@/widgets/forms/DeleteButton';
import { FormFailure } from '@/widgets/forms/FormFailure';
import { submitForm } from '@/widgets/forms/submitForm';
import { useLeaveGuard } from '@/widgets/forms/useLeaveGuard';
import { LeaveButton } from '@/widgets/LeaveButton';
import { useGo } from '@/widgets/useGo';
import { StudentFields } from './StudentFields';

export function StudentFormPane({ student }: { student?: Student }): ReactNode {
  const go = useGo();
  const store = useStore();
  const navigation = useNavigation();
  const { newId } = usePorts();
  const [{ id, deleted, ...initial }] = useState(
    () => student ?? { ...BLANK_STUDENT, id: newId(), deleted: false },
  );
  const form = useForm({
    resolver: zodResolver(studentInputSchema),
    defaultValues: { ...initial, interests: toTokens(initial.interests) },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const goBack = (): void => navigation.goBack();

  async function save(): Promise<void> {
    const saved = await submitForm(form, (profile) => store.saveStudent({ ...profile, id }));
    if (saved) guard.leave(student ? goBack : () => go.toStudent(id));
  }

  async function deleteStudent(): Promise<void> {
    await store.deleteStudent(id);
    showToast('Student deleted');
    guard.leave(go.toStudents);
  }

  return (
    <TaskPane
      title={student ? 'Edit Student' : 'Add Student'}
      actions={<LeaveButton label="Cancel" />}
      footer={
        <>
          <FormFailure message={form.formState.errors.root?.message} />
          {student && (
            <DeleteButton
              name={student.displayName}
              consequence="The name and the whole profile are erased for good. Past loans stay in each book’s history under “Former student”."
              obstacle={() => whyStudentStays(store.library, student)}
              onDelete={() => deleteStudent().catch(showFailure)}
            />
          )}
          <Button label="Save" variant="primary" onPress={save} />
        </>
      }
    >
      <StudentFields form={form} studentId={id} isNew={!student} />
      {guard.question}
    </TaskPane>
  );
}
