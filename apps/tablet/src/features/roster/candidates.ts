import { nameKey, type Student } from '@bookcubby/records';
import { groupBy } from '@bookcubby/rules';
import { classKeyOf } from '@/widgets/students/classGroups';

type Named = Pick<Student, 'displayName' | 'classGroup'>;

export interface Candidate extends Named {
  /** Stays the same while other names in the list are edited. */
  key: string;
  /** A student of this name is in this class already, so this is most likely the same child. */
  isEnrolled: boolean;
  hasNamesake: boolean;
}

const keyOf = ({ displayName }: Named): string => nameKey(displayName);

/** The names in a list, set beside each other and beside the students already enrolled. */
export function toCandidates(
  listed: readonly Named[],
  enrolled: readonly Named[],
  classGroup: string,
): Candidate[] {
  const enrolledByName = groupBy(enrolled, keyOf);
  const listedByName = groupBy(listed, keyOf);
  return listed.map((named) => {
    const placed = { displayName: named.displayName, classGroup: named.classGroup ?? classGroup };
    const known = enrolledByName.get(keyOf(named)) ?? [];
    const repeats = listedByName.get(keyOf(named))!;
    return {
      ...placed,
      key: `${repeats.indexOf(named)} ${keyOf(named)}`,
      isEnrolled: known.some((student) => classKeyOf(student) === classKeyOf(placed)),
      hasNamesake: known.length + repeats.length > 1,
    };
  });
}
