import { SPACE } from '@bookcubby/design';
import type { ShelfSuggestion } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Icon, Inline } from '@/components';
import { useEntry, useGenre, useShelf } from '@/data';
import { BookLine } from '@/widgets/books/BookLine';
import { Cover } from '@/widgets/books/Cover';
import { useSuggestionActions } from './useSuggestionActions';

type Names = Record<'genre' | 'from' | 'to', string>;

const REASONS: Record<ShelfSuggestion['reason'], (names: Names) => string> = {
  Unshelved: ({ genre, to }) => `Not shelved. ${genre} goes on ${to}.`,
  GenreMismatch: ({ genre, to }) => `${genre} belongs on ${to}.`,
  OverCapacity: ({ from }) => `${from} is too full, and this is among its newest.`,
};

export function SuggestionRow({ suggestion }: { suggestion: ShelfSuggestion }): ReactNode {
  const { apply, dismiss } = useSuggestionActions();
  const book = useEntry(suggestion.bookId)?.book;
  const genre = useGenre(book?.genreId);
  const from = useShelf(suggestion.fromShelfId)?.code ?? 'No shelf';
  const to = useShelf(suggestion.toShelfId)?.code;
  if (!book || !genre || !to) return null;
  return (
    <BookLine
      book={book}
      picture={<Cover book={book} width={48} />}
      detail={REASONS[suggestion.reason]({ genre: genre.name, from, to })}
      detailLines={2}
      extra={
        <Inline wrap gap="xs" style={styles.move}>
          <Badge label={from} mono />
          <Icon name="arrow" size={16} color="secondary" />
          <Badge label={to} tone="accent" mono />
          {suggestion.overfills && <Badge label="No room there" tone="warning" />}
        </Inline>
      }
      actionsWrap
      actions={
        <>
          <Button
            label="Dismiss"
            leaves
            spokenLabel={`Dismiss ${book.title}`}
            variant="plain"
            onPress={() => dismiss([suggestion])}
          />
          <Button
            label="Apply"
            leaves
            spokenLabel={`Apply: move ${book.title} to ${to}`}
            onPress={() => apply([suggestion])}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  move: { marginTop: SPACE.xs },
});
