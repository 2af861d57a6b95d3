import { LIMITS } from '@bookcubby/records';
import { counted } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, Notice, Section } from '@/components';
import { useIsHandedOver, useLibrary } from '@/data';
import { callNextChild, changeCheckout, useCheckoutDraft } from '@/state/checkoutDraft';
import { StudentLine } from '@/widgets/students/StudentLine';
import { classFilter } from '@/widgets/students/classFilter';
import { NameGrid } from './NameGrid';
import type { Checkout } from './useCheckout';

export function Borrower({ checkout }: { checkout: Checkout }): ReactNode {
  const { student, isOverLimit, heldCount, readyCount } = checkout;
  const navigation = useNavigation();
  const isHandedOver = useIsHandedOver();
  const everyone = useLibrary((library) => library.students());
  const active = classFilter(
    everyone.filter((candidate) => candidate.active),
    useCheckoutDraft((draft) => draft.classKey),
    (classKey) => changeCheckout({ classKey }),
  );

  if (!active.students.length) {
    return (
      <Notice
        icon="students"
        title="No active students"
        detail="Add your class, and the names will appear here."
      >
        {!isHandedOver && (
          <Button label="Add a class" onPress={() => navigation.navigate('AddClass')} />
        )}
      </Notice>
    );
  }
  if (!student) {
    return (
      <Section title={isHandedOver ? 'Tap your name' : 'Tap a name'}>
        <NameGrid {...active} />
      </Section>
    );
  }
  return (
    <Section title="Borrower">
      <Card>
        <StudentLine
          student={student}
          actions={
            <Button
              label={isHandedOver ? 'Not me' : 'Change'}
              variant="link"
              onPress={isHandedOver ? callNextChild : () => changeCheckout({ studentId: null })}
            />
          }
        />
      </Card>
      {!student.active && (
        <Notice tone="danger" title="An inactive student can’t check out books." />
      )}
      {isOverLimit && (
        <Notice
          tone="warning"
          title={`Over the limit of ${LIMITS.openLoans} books`}
          detail={
            isHandedOver
              ? 'Take a book off the list, or ask your teacher.'
              : `${student.displayName} would have ${counted(heldCount + readyCount, 'book')} out.`
          }
        />
      )}
    </Section>
  );
}
