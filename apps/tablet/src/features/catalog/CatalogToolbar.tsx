import type { CatalogOrder } from '@bookcubby/records';
import { memo, useState, type ReactNode } from 'react';
import { Button, Inline, PickOneSheet, SearchField, type Option } from '@/components';
import { useDeviceChoice } from '@/data';
import { useWindowShape } from '@/responsive';
import { setSearchText, useCatalogQuery } from '@/state/catalogQuery';

const ORDERS: Option<CatalogOrder>[] = [
  { value: 'title', label: 'Title' },
  { value: 'author', label: 'Author' },
  { value: 'added', label: 'Date added' },
];

export function CatalogToolbar({ menu }: { menu: ReactNode }): ReactNode {
  const text = useCatalogQuery((query) => query.text);
  const { isPhone } = useWindowShape();
  return (
    <Inline>
      <SearchField
        label={isPhone ? 'Search books' : 'Search title, author, ISBN or tag'}
        value={text}
        onChange={setSearchText}
        grow
      />
      <Arrangement />
      {menu}
    </Inline>
  );
}

const Arrangement = memo(function Arrangement(): ReactNode {
  const { isPhone } = useWindowShape();
  const [order, setOrder] = useDeviceChoice('catalogOrder');
  const [view, setView] = useDeviceChoice('catalogView');
  const [isSorting, setSorting] = useState(false);
  const { label } = ORDERS.find(({ value }) => value === order)!;
  const otherView = view === 'list' ? 'grid' : 'list';
  return (
    <>
      <Button
        label={label}
        spokenLabel={`Sort: ${label}`}
        icon="sort"
        iconOnly={isPhone}
        onPress={() => setSorting(true)}
      />
      <Button
        label={`Show as ${otherView}`}
        icon={otherView}
        iconOnly
        onPress={() => setView(otherView)}
      />
      {isSorting && (
        <PickOneSheet
          title="Sort by"
          choices={ORDERS}
          value={order}
          onPick={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </>
  );
});
