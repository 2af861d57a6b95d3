import { nameKey, type Student } from '@bookcubby/records';
import { groupBy, isOverdue, searchList } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  CardList,
  Chip,
  ChipBar,
  EmptyState,
  Inline,
  SearchField,
  Stack,
} from '@/components';
import { useCirculation, useToday } from '@/data';
import { useWindowShape } from '@/responsive';
import { usePanes } from '@/state/panes';
import { StudentLine } from '@/widgets/students/StudentLine';
import { classFilter } from '@/widgets/students/classFilter';
import { useGo } from '@/widgets/useGo';

export function StudentList({ students }: { students: readonly Student[] }): ReactNode {
  const { out, overdue } = useCirculation();
  const inClass = classFilter(students, ...useState<string | null>(null));
  const [query, setQuery] = useState('');
  const [concern, setConcern] = useState<string>();

  const loansByStudent = groupBy(out, ({ student }) => student.id);
  const byName = groupBy(students, ({ displayName }) => nameKey(displayName));
  const lateIds = new Set(overdue.map(({ student }) => student.id));
  const concerns = new Map([
    ['No book', inClass.students.filter(({ id, active }) => active && !loansByStudent.has(id))],
    ['Overdue', inClass.students.filter(({ id }) => lateIds.has(id))],
  ]);
  const shown = searchList(
    concerns.get(concern ?? '') ?? inClass.students,
    query,
    (student) => student.displayName,
  );

  return (
    <>
      <SearchField label="Search by name" value={query} onChange={setQuery} />
      <ChipBar>
        {inClass.chips}
        {[...concerns].map(([label, { length }]) => (
          <Chip
            key={label}
            kind="toggle"
            label={label}
            count={length}
            active={label === concern}
            onPress={() => setConcern(label === concern ? undefined : label)}
          />
        ))}
      </ChipBar>
      {shown.length ? (
        <CardList
          items={shown}
          render={(student) => (
            <StudentRow
              student={student}
              loans={loansByStudent.get(student.id) ?? []}
              hasNamesake={byName.get(nameKey(student.displayName))!.length > 1}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No students match"
          message="Try fewer letters, or take off a filter."
        />
      )}
    </>
  );
}

interface RowProps {
  student: Student;
  loans: readonly LoanDetails[];
  hasNamesake: boolean;
}

function StudentRow({ student, loans, hasNamesake }: RowProps): ReactNode {
  const go = useGo();
  const today = useToday();
  const { isWide, isPhone } = useWindowShape();
  const isOpen = usePanes((panes) => panes.studentId === student.id);
  const late = loans.filter(({ loan }) => isOverdue(loan, today)).length;
  const reading = loans.map(({ book }) => book.title).join(', ') || 'No book out';
  const badges = [
    hasNamesake && ({ label: 'Same name', tone: 'warning' } as const),
    !student.active && { label: 'Inactive' },
    late > 0 && ({ label: `${late} overdue`, tone: 'danger', mono: true } as const),
    loans.length > 0 && { label: `${loans.length} out`, mono: true },
  ].filter((badge) => badge !== false);
  const Badges = isPhone ? Stack : Inline;
  return (
    <StudentLine
      student={student}
      detail={[student.classGroup, reading].filter(Boolean).join(' · ')}
      spokenLabel={[student.displayName, student.classGroup, ...badges.map(({ label }) => label)]
        .filter(Boolean)
        .join(', ')}
      current={isWide && isOpen}
      onPress={() => go.toStudent(student.id)}
    >
      <Badges gap="xs" align="end">
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Badges>
    </StudentLine>
  );
}
