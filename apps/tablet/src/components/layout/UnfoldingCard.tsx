import { formatCount } from '@bookcubby/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/controls';
import { Card } from './Card';

const SHOWN_AT_FIRST = 8;

interface Props<Item> {
  items: readonly Item[];
  /** Must give each row a key. */
  render: (item: Item, index: number) => ReactElement;
}

/** A card that draws the first few of its rows, so that it costs the same however long it gets. */
export function UnfoldingCard<Item>({ items, render }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const next = Math.min(limit * 4, items.length);
  return (
    <Card>
      {items.slice(0, limit).map(render)}
      {next > limit && (
        <Button
          label={`Show ${formatCount(next - limit)} more`}
          variant="link"
          onPress={() => setLimit(next)}
        />
      )}
    </Card>
  );
}
