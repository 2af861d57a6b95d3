import { SPACE } from '@bookcubby/design';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '@/responsive';
import { List, type ListProps } from './List';

interface GridProps<Item> extends Omit<ListProps<Item>, 'render'> {
  /** The least width of a tile. As many columns as fit share out the rest. */
  tileWidth: number;
  /** Picks out a tile to keep in view when the number of columns changes. */
  isAnchor?: (item: Item) => boolean;
  render: (item: Item, width: number) => ReactElement;
}

export function Grid<Item>(props: GridProps<Item>): ReactNode {
  const { tileWidth, isAnchor, render, header, ref, ...list } = props;
  const [width, onLayout] = useMeasuredWidth();
  const columns = Math.max(1, Math.floor(width / (tileWidth + SPACE.lg)));
  const tiles = useRef<FlashListRef<Item>>(null);
  const isMeasured = width > 0;
  useImperativeHandle(isMeasured ? ref : null, () => tiles.current!);

  const showAnchor = useEffectEvent(() => {
    const index = isAnchor ? list.items.findIndex(isAnchor) : -1;
    if (index >= 0)
      void tiles.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => showAnchor(), [columns]);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {isMeasured && (
        <List
          ref={tiles}
          numColumns={columns}
          header={header && <View style={styles.gridHeader}>{header}</View>}
          render={(item) => (
            <View style={styles.cell}>{render(item, width / columns - SPACE.lg)}</View>
          )}
          {...list}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -SPACE.sm },
  gridHeader: { paddingHorizontal: SPACE.sm - 1, paddingBottom: SPACE.xs },
  cell: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.lg },
});
