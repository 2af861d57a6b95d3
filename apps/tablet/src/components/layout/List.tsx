import { RADIUS, SPACE } from '@bookcubby/design';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  render: (item: Item, index: number) => ReactElement;
  /** These two scroll with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list of any length. It draws only what is on screen. */
export function List<Item>({ items, render, header, footer, ...rest }: ListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => render(item, index)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      // The tablet's default. A browser's is twice that, all drawn again on each keystroke.
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      // Left on, clearing a search would leave the list far down.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

/** A list whose rows together make one card. */
export function CardList<Item>({ render, ...list }: ListProps<Item>): ReactNode {
  const last = list.items.length - 1;
  return (
    <List
      render={(item, index) => (
        <CardSlice isFirst={index === 0} isLast={index === last}>
          {render(item, index)}
        </CardSlice>
      )}
      {...list}
    />
  );
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card's border. */
export function CardSlice({ isFirst, isLast, children }: SliceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  content: { paddingBottom: SPACE.xl },
  header: { paddingHorizontal: 1, paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.lg },
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
}));
