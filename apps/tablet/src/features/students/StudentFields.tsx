import { nameKey, tidy, type StudentInput } from '@bookcubby/records';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Card, Columns, Scroll, SwitchLine, TextField, useField } from '@/components';
import { useLibrary } from '@/data';
import { GenresField } from '@/widgets/forms/GenresField';
import { TermsField } from '@/widgets/forms/TermsField';
import { ClassField, ComfortField } from '@/widgets/students/ProfileFields';
import { unmatchedNote, useUnmatchedInterests } from '@/widgets/students/unmatchedInterests';

interface Props {
  form: UseFormReturn<StudentInput>;
  studentId: string;
  isNew: boolean;
}

export function StudentFields({ form: { control, setFocus }, studentId, isNew }: Props): ReactNode {
  const name = useField(control, 'displayName');
  const interests = useField(control, 'interests');
  const unmatched = useUnmatchedInterests(interests.value.slice(0, -1));
  const key = nameKey(tidy(name.value));
  const hasNamesake = useLibrary((library) =>
    library
      .students()
      .some(({ id, displayName }) => id !== studentId && nameKey(displayName) === key),
  );
  return (
    <Scroll inset gap="lg">
      <TextField
        label="Display name"
        hint={
          hasNamesake
            ? 'Another student has this name. Add an initial to tell them apart.'
            : 'A first name and an initial are enough.'
        }
        autoFocus={isNew}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmit={() => setFocus('classGroup')}
        {...name}
      />
      <Columns min={220}>
        <ClassField onSubmit={() => setFocus('interests')} {...useField(control, 'classGroup')} />
        <ComfortField {...useField(control, 'comfortLevel')} />
      </Columns>
      <GenresField label="Favorite genres" {...useField(control, 'favoriteGenreIds')} />
      <TermsField
        terms="tags"
        label="Interests"
        placeholder="Add an interest"
        hint={
          unmatched.length
            ? unmatchedNote(unmatched)
            : 'Find Books looks for these among your books’ tags.'
        }
        eager
        isDoubtful={(interest) => unmatched.includes(interest)}
        onDone={() => setFocus('notes')}
        {...interests}
      />
      <TextField
        label="Notes"
        placeholder="Optional"
        multiline
        autoCorrect
        {...useField(control, 'notes')}
      />
      <Card>
        <SwitchLine
          label="Active"
          detail="Only active students can check out books."
          {...useField(control, 'active')}
        />
      </Card>
    </Scroll>
  );
}
