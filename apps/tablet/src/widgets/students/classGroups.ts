import { nameKey, type Student } from '@bookcubby/records';
import { sortByName, tallyNames, type Term } from '@bookcubby/rules';

export function classGroupsOf(students: readonly Student[]): Term[] {
  const groups = tallyNames(students.flatMap((student) => student.classGroup ?? []));
  return sortByName(groups, (group) => group.name);
}

export function classKeyOf({ classGroup }: Pick<Student, 'classGroup'>): string {
  return nameKey(classGroup ?? '');
}
