import { SPACE } from '@bookcubby/design';
import type { Match } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Inline, Tappable } from '@/components';
import { useGenre, useShelf } from '@/data';
import { useWindowShape } from '@/responsive';
import { BookLine } from '@/widgets/books/BookLine';
import { Cover } from '@/widgets/books/Cover';
import { byline, spokenBook } from '@/widgets/books/wording';
import { reasonsFor } from './reasons';
import { ScoreRing } from './ScoreRing';

interface Props {
  match: Match;
  onChoose: () => void;
  onExplain: () => void;
}

export function MatchRow({ match, onChoose, onExplain }: Props): ReactNode {
  const { book } = match.entry;
  const { isPhone } = useWindowShape();
  const shelf = useShelf(book.shelfId);
  const reasons = reasonsFor(match, useGenre(book.genreId));
  return (
    <BookLine
      book={book}
      picture={<Cover book={book} width={isPhone ? 48 : 60} />}
      detail={[shelf?.code, byline(book)].filter(Boolean).join(' · ')}
      extra={
        <Inline wrap gap="xs" style={styles.reasons}>
          {reasons.map((reason) => (
            <Badge key={reason.label} {...reason} />
          ))}
        </Inline>
      }
      spokenLabel={[spokenBook(match.entry, shelf), ...reasons.map(({ label }) => label)].join(
        ', ',
      )}
      onPress={onChoose}
      actions={
        <Tappable
          aria-label={`Score ${match.score} for ${book.title}. See why`}
          onPress={onExplain}
          style={styles.score}
        >
          <ScoreRing score={match.score} />
        </Tappable>
      }
    />
  );
}

const styles = StyleSheet.create({
  reasons: { marginTop: SPACE.sm },
  score: { padding: SPACE.sm },
});
