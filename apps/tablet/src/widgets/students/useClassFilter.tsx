import type { Student } from '@bookcubby/records';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components';
import { classGroupsOf, classKeyOf } from './classGroups';

export interface ClassFilter {
  /** The students of the chosen class, or all of them. */
  students: readonly Student[];
  /** None unless there is more than one class to choose from. */
  chips: ReactNode[];
}

export function useClassFilter(students: readonly Student[]): ClassFilter {
  const [chosenKey, setChosenKey] = useState<string>();
  const groups = classGroupsOf(students).filter(({ count }) => count < students.length);
  const chosen = groups.find(({ key }) => key === chosenKey);
  return {
    students: chosen ? students.filter((student) => classKeyOf(student) === chosenKey) : students,
    chips: groups.map((group) => (
      <Chip
        key={group.key}
        kind="toggle"
        label={group.name}

        active={group === chosen}
        onPress={() => setChosenKey(group === chosen ? undefined : group.key)}
      />
    )),
  };
}
