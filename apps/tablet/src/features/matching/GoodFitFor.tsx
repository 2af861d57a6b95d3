import { findReaders, type CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Card, Section } from '@/components';
import { useGenre, useHistory, useLibrary } from '@/data';
import { StudentLine } from '@/widgets/students/StudentLine';
import { useGo } from '@/widgets/useGo';
import { reasonsFor } from './reasons';
import { ScoreRing } from './ScoreRing';

const MOST_SHOWN = 3;

export function GoodFitFor({ entry }: { entry: CatalogEntry }): ReactNode {
  const { id: bookId, genreId } = entry.book;
  const go = useGo();
  const genre = useGenre(genreId);
  const students = useLibrary((library) => library.students());
  const { data: loans } = useHistory({ bookId });
  const readers =
    loans && findReaders(entry, students, new Set(loans.map(({ student }) => student.id)));
  if (!readers?.length) return null;
  return (
    <Section title="Good fit for">
      <Card>
        {readers.slice(0, MOST_SHOWN).map(({ student, match }) => (
          <StudentLine
            key={student.id}
            student={student}
            detail={reasonsFor(match, genre)
              .map(({ label }) => label)
              .join(' · ')}
            spokenLabel={`Lend to ${student.displayName}, score ${match.score}`}
            onPress={() => go.toCheckout({ studentId: student.id, bookIds: [bookId] })}
          >
            <ScoreRing score={match.score} small />
          </StudentLine>
        ))}
      </Card>
    </Section>
  );
}
