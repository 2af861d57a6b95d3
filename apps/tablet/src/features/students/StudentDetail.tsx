import type { Student } from '@bookcubby/records';
import { formatCount } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, Inline, LinkLine, Notice, Section, Stack, Text } from '@/components';
import { useHistory } from '@/data';
import { CurrentLoans } from '@/widgets/loans/CurrentLoans';
import { HistoryTrouble } from '@/widgets/loans/HistoryTrouble';
import { PastLoanRow } from '@/widgets/loans/PastLoanRow';
import { ReaderHeading, ReaderTastes } from '@/widgets/students/ReaderProfile';
import { useGo } from '@/widgets/useGo';

export function StudentDetail({ student }: { student: Student }): ReactNode {
  const go = useGo();
  const navigation = useNavigation();
  const studentId = student.id;
  return (
    <Stack gap="xl">
      <ReaderHeading student={student} />
      <Stack gap="sm">
        <Button
          label="Find Books"
          icon="match"
          variant="primary"
          onPress={() => navigation.navigate('FindBooks', { studentId })}
        />
        <Inline>
          <Button
            label="Check out"
            icon="checkOut"
            grow
            disabled={!student.active}
            onPress={() => go.toCheckout({ studentId })}
          />
          <Button
            label="Edit"
            icon="edit"
            grow
            onPress={() => navigation.navigate('StudentForm', { studentId })}
          />
        </Inline>
        {!student.active && (
          <Notice tone="neutral" title="An inactive student can’t check out books." />
        )}
      </Stack>
      <CurrentLoans studentId={studentId} title="Current loans" />
      <ReaderTastes student={student} />
      {student.notes !== '' && (
        <Section title="Notes">
          <Text selectable>{student.notes}</Text>
        </Section>
      )}
      <PastLoans studentId={studentId} />
    </Stack>
  );
}

const LATEST_SHOWN = 3;

function PastLoans({ studentId }: { studentId: string }): ReactNode {
  const navigation = useNavigation();
  const history = useHistory({ studentId });
  if (history.isError) return <HistoryTrouble onRetry={history.refetch} />;
  if (!history.data) return null;

  const past = history.data.filter(({ loan }) => loan.status !== 'Open');
  return (
    <Section title={`Past loans · ${formatCount(past.length)}`}>
      {past.length ? (
        <Card>
          {past.slice(0, LATEST_SHOWN).map((details) => (
            <PastLoanRow key={details.loan.id} details={details} names="book" />
          ))}
          {past.length > LATEST_SHOWN && (
            <LinkLine
              icon="history"
              label="See every loan"
              onPress={() => navigation.navigate('StudentHistory', { studentId })}
            />
          )}
        </Card>
      ) : (
        <Text color="secondary">None yet</Text>
      )}
    </Section>
  );
}
