import { SPACE } from '@bookcubby/design';
import type { Shelf } from '@bookcubby/records';
import { counted, groupBy, type ShelfSuggestion } from '@bookcubby/rules';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CardSlice, Inline, List, Stack, Text } from '@/components';
import { useLibrary } from '@/data';
import { shelfName } from '@/widgets/books/wording';
import { SuggestionRow } from './SuggestionRow';
import { useSuggestionActions } from './useSuggestionActions';

interface Group {
  /** Null for the books that have no shelf. */
  from: Shelf | null;
  moves: ShelfSuggestion[];
}

type Item = Group | { move: ShelfSuggestion; isFirst: boolean; isLast: boolean };

function inWalkingOrder(
  suggestions: readonly ShelfSuggestion[],
  shelves: readonly Shelf[],
): Item[] {
  const byShelf = groupBy(suggestions, (move) => move.fromShelfId);
  return [...shelves, null].flatMap((from): Item[] => {
    const moves = byShelf.get(from && from.id);
    if (!moves) return [];
    const rows = moves.map((move, i) => ({
      move,
      isFirst: i === 0,
      isLast: i === moves.length - 1,
    }));
    return [{ from, moves }, ...rows];
  });
}

interface Props {
  suggestions: readonly ShelfSuggestion[];
  header: ReactNode;
  footer: ReactNode;
}

export function SuggestionList({ suggestions, ...ends }: Props): ReactNode {
  const shelves = useLibrary((library) => library.shelves());
  const items = useMemo(() => inWalkingOrder(suggestions, shelves), [suggestions, shelves]);
  return (
    <List
      items={items}
      getItemType={(item) => ('moves' in item ? 'group' : 'move')}
      render={(item, index) =>
        'moves' in item ? (
          <GroupHeading {...item} isFirst={index === 0} />
        ) : (
          <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
            <SuggestionRow suggestion={item.move} />
          </CardSlice>
        )
      }
      {...ends}
    />
  );
}

function GroupHeading({ from, moves, isFirst }: Group & { isFirst: boolean }): ReactNode {
  const { apply, dismiss } = useSuggestionActions();
  const which = from ? `from ${from.code}` : 'with no shelf';
  return (
    <Inline wrap gap="none" style={[styles.heading, !isFirst && styles.later]}>
      <Stack style={styles.words}>
        <Text type="lead" role="heading" lines={1}>
          {from ? `From ${shelfName(from)}` : 'Not on a shelf'}
        </Text>
        <Text type="count" color="secondary">
          {counted(moves.length, 'book')} to move
        </Text>
      </Stack>
      {moves.length > 1 && (
        <Inline gap="none">
          <Button
            label="Dismiss these"
            leaves
            spokenLabel={`Dismiss these ${which}`}
            variant="plain"
            onPress={() => dismiss(moves)}
          />
          <Button
            label="Apply these"
            leaves
            spokenLabel={`Apply these ${which}`}
            variant="link"
            onPress={() => apply(moves)}
          />
        </Inline>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end', paddingBottom: SPACE.sm },
  later: { paddingTop: SPACE.xl },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
