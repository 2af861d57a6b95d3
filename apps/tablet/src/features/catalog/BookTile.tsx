import { RADIUS, SPACE } from '@bookcubby/design';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { checkboxRole, CheckMark, Inline, Tappable, Text } from '@/components';
import { useShelf } from '@/data';
import { themedStyles } from '@/theme';
import { AvailabilityBadge } from '@/widgets/books/AvailabilityBadge';
import type { BookItemProps } from '@/widgets/books/BookRow';
import { Cover } from '@/widgets/books/Cover';
import { spokenBook } from '@/widgets/books/wording';

export const BookTile = memo(function BookTile(
  props: BookItemProps & { width: number },
): ReactNode {
  const { entry, onPress, current, checked, width } = props;
  const { book } = entry;
  const styles = useStyles();
  const shelf = useShelf(book.shelfId);
  return (
    <Tappable
      aria-label={spokenBook(entry, shelf)}
      onPress={() => onPress(book.id)}
      style={styles.tile}
      {...checkboxRole(checked)}
    >
      <View style={(current || checked) && styles.lit}>
        <Cover book={book} width={width} />
        {checked !== undefined && (
          <View style={styles.corner}>
            <CheckMark checked={checked} />
          </View>
        )}
      </View>
      <Text type="label" lines={1}>
        {book.title}
      </Text>
      <Inline gap="xs">
        <Text type="code" color="secondary" lines={1} grow>
          {shelf?.code}
        </Text>
        <AvailabilityBadge entry={entry} />
      </Inline>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { gap: 6, paddingVertical: 5 },
  lit: {
    borderRadius: RADIUS.sm,
    outlineColor: colors.accentFill,
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineOffset: 2,
  },
  corner: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
}));
