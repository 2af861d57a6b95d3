import type { CatalogEntry } from '@bookcubby/rules';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { useShelf } from '@/data';
import { useWindowShape } from '@/responsive';
import { AvailabilityBadge } from './AvailabilityBadge';
import { BookLine } from './BookLine';
import { spokenBook } from './wording';

export interface BookItemProps {
  entry: CatalogEntry;
  onPress: (bookId: string) => void;
  /** Open in the detail pane. */
  current?: boolean;
  /** Left out when not selecting. */
  checked?: boolean;
  /** For a narrow pane on a wide window. */
  compact?: boolean;
}

export const BookRow = memo(function BookRow(props: BookItemProps): ReactNode {
  const { entry, onPress, compact, ...state } = props;
  const { book } = entry;
  const shelf = useShelf(book.shelfId);
  const { isPhone } = useWindowShape();
  return (
    <BookLine
      book={book}
      spokenLabel={spokenBook(entry, shelf)}
      onPress={() => onPress(book.id)}
      {...state}
    >
      <View style={isPhone || compact ? styles.stacked : styles.spread}>
        <Text type="code" color="secondary">
          {shelf?.code}
        </Text>
        <AvailabilityBadge entry={entry} />
      </View>
    </BookLine>
  );
});

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column-reverse', alignItems: 'center', gap: 2 },
  spread: {
    minWidth: 176,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
