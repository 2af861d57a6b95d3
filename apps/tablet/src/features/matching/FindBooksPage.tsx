import type { Student } from '@bookcubby/records';
import { counted } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Chip, ChipBar, Page, PickManySheet } from '@/components';
import { useGenreNames, useHistory, useLibrary } from '@/data';
import { useWindowShape } from '@/responsive';
import { genreOption } from '@/widgets/books/options';
import { HistoryTrouble } from '@/widgets/loans/HistoryTrouble';
import { MatchList } from './MatchList';
import { useFoundBooks } from './useFoundBooks';

export function FindBooksPage({
  student,
  onBack,
}: {
  student: Student;
  onBack: () => void;
}): ReactNode {
  const { isWide } = useWindowShape();
  const genres = useLibrary((library) => library.genres());
  const [genreIds, setGenreIds] = useState<string[]>([]);
  const [excludeRead, setExcludeRead] = useState(true);
  const [isPickingGenres, setPickingGenres] = useState(false);
  const genreNames = useGenreNames(genreIds);
  const history = useHistory({ studentId: student.id });
  const found = useFoundBooks(student, history.data, { genreIds, excludeRead });
  const fits = counted(found?.matches.length ?? 0, found?.isFallback ? 'book' : 'good fit');

  return (
    <Page
      title="Find Books"
      facts={isWide ? [`${fits} on the shelf now`] : [student.displayName, fits]}
      onBack={onBack}
    >
      <ChipBar>
        <Chip
          kind="menu"
          label={genreNames.join(', ') || 'Genre'}
          active={genreIds.length > 0}
          onPress={() => setPickingGenres(true)}
        />
        <Chip
          kind="toggle"
          label="Exclude already read"
          active={excludeRead}
          onPress={() => setExcludeRead(!excludeRead)}
        />
      </ChipBar>
      {history.isError && <HistoryTrouble onRetry={history.refetch} />}
      {found && <MatchList key={genreIds.join()} student={student} found={found} />}
      {isPickingGenres && (
        <PickManySheet
          title="Genre"
          choices={genres.map(genreOption)}
          emptyMessage="No book has a genre yet."
          values={genreIds}
          onChange={setGenreIds}
          onClose={() => setPickingGenres(false)}
        />
      )}
    </Page>
  );
}
