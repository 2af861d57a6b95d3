import type { Student } from '@bookcubby/records';
import { counted, filterCatalog } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Button, Notice } from '@/components';
import { useLibrary } from '@/data';
import { useGo } from '@/widgets/useGo';

const NO_LEVEL = { missing: ['level'] };

/** What the teacher could add to get better matches, if anything. */
export function useMatchingAdvice(student: Student): ReactNode[] {
  const go = useGo();
  const navigation = useNavigation();
  const catalog = useLibrary((library) => library.catalog());
  const unleveled = useMemo(() => filterCatalog(catalog, NO_LEVEL).length, [catalog]);
  const lacking = [
    !student.favoriteGenreIds.length && 'favorite genres',
    !student.interests.length && 'interests',
  ].filter(Boolean);

  return [
    lacking.length > 0 && (
      <Notice key="profile" icon="match" title={`Add ${lacking.join(' and ')} for closer matches`}>
        <Button
          label="Edit profile"
          onPress={() => navigation.navigate('StudentForm', { studentId: student.id })}
        />
      </Notice>
    ),
    unleveled > catalog.length / 2 && (
      <Notice
        key="levels"
        icon="level"
        title={`${counted(unleveled, 'book has', 'books have')} no reading level`}
        detail="Select them in the Library to set many at once."
      >
        <Button label="Add levels" onPress={() => go.toBooks(NO_LEVEL)} />
      </Notice>
    ),
  ].filter(Boolean);
}
