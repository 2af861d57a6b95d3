import type { Student } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { Chip } from '@/components';
import { classGroupsOf, classKeyOf } from './classGroups';

export interface ClassFilter {
  /** The students of the chosen class, or all of them. */
  students: readonly Student[];
  /** None unless there is more than one class to choose from. */
  chips: ReactNode[];
}

export function classFilter(
  students: readonly Student[],
  chosenKey: string | null,
  onChoose: (key: string | null) => void,
): ClassFilter {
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
        onPress={() => onChoose(group === chosen ? null : group.key)}
      />
    )),
  };
}
