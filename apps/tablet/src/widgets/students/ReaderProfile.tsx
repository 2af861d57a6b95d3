import { RADIUS } from '@bookcubby/design';
import { LEVELS, LIMITS, type Student } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Badge, Inline, Section, Stack, Text } from '@/components';
import { useGenreNames } from '@/data';
import { themedStyles } from '@/theme';
import { unmatchedNote, useUnmatchedInterests } from './unmatchedInterests';

export function ReaderHeading({ student }: { student: Student }): ReactNode {
  return (
    <Inline gap="lg">
      <Avatar name={student.displayName} large />
      <Stack gap="xs" align="start" grow>
        <Text type={student.displayName.length > 24 ? 'lead' : 'heading'} role="heading">
          {student.displayName}
        </Text>
        {student.classGroup && <Text color="secondary">{student.classGroup}</Text>}
        {!student.active && <Badge label="Inactive" />}
      </Stack>
    </Inline>
  );
}

/** What matching knows of a reader. */
export function ReaderTastes({ student }: { student: Student }): ReactNode {
  const styles = useStyles();
  const genres = useGenreNames(student.favoriteGenreIds);
  const unmatched = useUnmatchedInterests(student.interests);
  return (
    <>
      <Section title={`Reading comfort · ${student.comfortLevel} of ${LIMITS.level}`}>
        <Inline gap="xs">
          {LEVELS.map((level) => (
            <View
              key={level}
              style={[styles.step, level <= student.comfortLevel && styles.reached]}
            />
          ))}
        </Inline>
      </Section>
      <Section title="Favorite genres">
        <Names names={genres} />
      </Section>
      <Section title="Interests">
        <Names names={student.interests} doubtful={unmatched} />
        {unmatched.length > 0 && (
          <Text type="small" color="secondary">
            {unmatchedNote(unmatched)}
          </Text>
        )}
      </Section>
    </>
  );
}

function Names({ names, doubtful }: { names: string[]; doubtful?: string[] }): ReactNode {
  if (!names.length) return <Text color="secondary">None yet</Text>;
  return (
    <Inline wrap>
      {names.map((name) => (
        <Badge key={name} label={name} tone={doubtful?.includes(name) ? 'warning' : 'neutral'} />
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.quiet },
  reached: { backgroundColor: colors.accentFill },
}));
