import { letterStops, type CatalogEntry } from '@bookcubby/rules';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Button, CardList, EmptyState, Grid, Inline, Stack } from '@/components';
import { useDeviceChoice } from '@/data';
import { useWindowShape } from '@/responsive';
import { toggleBookSelected, useBookSelection } from '@/state/bookSelection';
import { resetCatalogQuery, useCatalogQuery } from '@/state/catalogQuery';
import { usePanes } from '@/state/panes';
import { BookRow, type BookItemProps } from '@/widgets/books/BookRow';
import { useGo } from '@/widgets/useGo';
import { BookTile } from './BookTile';
import { LetterIndex } from './LetterIndex';

const FEWEST_FOR_INDEX = 30;

export function CatalogResults({ results }: { results: readonly CatalogEntry[] }): ReactNode {
  const go = useGo();
  const { isWide } = useWindowShape();
  const [view] = useDeviceChoice('catalogView');
  const [order] = useDeviceChoice('catalogOrder');
  const query = useCatalogQuery();
  const selected = useBookSelection((selection) => selection.ids);
  const openBookId = usePanes((panes) => panes.bookId);
  const list = useRef<FlashListRef<CatalogEntry>>(null);
  // The letters cost as much to draw as several rows, so a keystroke does not wait for them.
  const indexed = useDeferredValue(results);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, order]);

  if (!results.length) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No books match"
        message="Try fewer words, or take off a filter."
      >
        <Button label="Show all books" onPress={() => resetCatalogQuery()} />
      </EmptyState>
    );
  }

  const propsFor = (entry: CatalogEntry): BookItemProps =>
    selected
      ? { entry, onPress: toggleBookSelected, checked: selected.has(entry.book.id) }
      : { entry, onPress: go.toBook, current: isWide && entry.book.id === openBookId };
  const hasIndex = order !== 'added' && results.length >= FEWEST_FOR_INDEX;

  return (
    <Inline gap="none" align="stretch" grow>
      <Stack grow role="group" aria-label="Books">
        {view === 'grid' ? (
          <Grid
            ref={list}
            items={results}
            tileWidth={140}
            isAnchor={({ book }) => book.id === openBookId}
            render={(entry, width) => <BookTile width={width} {...propsFor(entry)} />}
          />
        ) : (
          <CardList
            ref={list}
            items={results}
            render={(entry) => <BookRow {...propsFor(entry)} />}
          />
        )}
      </Stack>
      {hasIndex && <ResultLetters results={indexed} order={order} list={list} />}
    </Inline>
  );
}

interface LettersProps {
  results: readonly CatalogEntry[];
  order: 'title' | 'author';
  list: RefObject<FlashListRef<CatalogEntry> | null>;
}

const ResultLetters = memo(function ResultLetters({ results, order, list }: LettersProps) {
  return (
    <LetterIndex
      stops={letterStops(results, order)}
      onJump={(index) => void list.current?.scrollToIndex({ index, animated: false })}
    />
  );
});
