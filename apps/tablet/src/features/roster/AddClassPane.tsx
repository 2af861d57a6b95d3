import { BLANK_STUDENT } from '@bookcubby/records';
import { counted, formatCount } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Button,
  CardList,
  Columns,
  Gutters,
  Notice,
  Stack,
  TaskPane,
  Text,
  toggled,
} from '@/components';
import { useLibrary, useStore } from '@/data';
import { announce } from '@/state/toast';
import { useLeaveGuard } from '@/widgets/forms/useLeaveGuard';
import { LeaveButton } from '@/widgets/LeaveButton';
import { ClassField, ComfortField } from '@/widgets/students/ProfileFields';
import { StudentLine } from '@/widgets/students/StudentLine';
import { toCandidates, type Candidate } from './candidates';
import { RosterSourceFields } from './RosterSourceFields';
import { useRosterSource } from './useRosterSource';

const MOST_SKIPS_NAMED = 10;

export function AddClassPane(): ReactNode {
  const store = useStore();
  const navigation = useNavigation();
  const enrolled = useLibrary((library) => library.students());
  const source = useRosterSource();
  const [classGroup, setClassGroup] = useState('');
  const [comfortLevel, setComfortLevel] = useState(BLANK_STUDENT.comfortLevel);
  const [flippedKeys, setFlippedKeys] = useState<string[]>([]);
  const guard = useLeaveGuard(source.text.trim() !== '');

  const { students, skipped, problem } = source;
  const candidates = toCandidates(students, enrolled, classGroup);
  const isTicked = ({ key, isEnrolled }: Candidate): boolean =>
    isEnrolled === flippedKeys.includes(key);
  const ticked = candidates.filter(isTicked);
  const these = counted(ticked.length, 'student');

  async function add(): Promise<void> {
    const profiles = ticked.map((candidate) => ({ ...BLANK_STUDENT, ...candidate, comfortLevel }));
    if (await announce(store.addStudents(profiles), `${these} added`))
      guard.leave(() => navigation.goBack());
  }

  const form = (
    <Stack gap="lg">
      <RosterSourceFields source={source} />
      <Columns min={220}>
        <ClassField value={classGroup} onChange={setClassGroup} />
        <ComfortField value={comfortLevel} onChange={setComfortLevel} />
      </Columns>
      {problem && <Notice tone="danger" title={problem} />}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          title={`${counted(skipped.length, 'row')} skipped`}
          detail={skipped
            .slice(0, MOST_SKIPS_NAMED)
            .map(({ row, reason }) => `Row ${row}: ${reason}`)
            .join('\n')}
        />
      )}
      {candidates.length > 0 && (
        <Text type="overline" color="secondary">
          Names found · {formatCount(candidates.length)}
        </Text>
      )}
    </Stack>
  );

  return (
    <TaskPane
      title="Add a Class"
      actions={<LeaveButton label="Cancel" />}
      footer={
        <Button label={`Add ${these}`} variant="primary" disabled={!ticked.length} onPress={add} />
      }
    >
      <Gutters>
        <CardList
          header={form}
          items={candidates}
          render={(candidate) => (
            <StudentLine
              student={candidate}
              checked={isTicked(candidate)}
              onPress={() => setFlippedKeys(toggled(flippedKeys, candidate.key))}
            >
              {candidate.hasNamesake && (
                <Badge
                  label={candidate.isEnrolled ? 'Already enrolled' : 'Same name'}
                  tone="warning"
                />
              )}
            </StudentLine>
          )}
        />
      </Gutters>
      {guard.question}
    </TaskPane>
  );
}
