import { RADIUS, SPACE } from '@bookcubby/design';
import type { Shelf } from '@bookcubby/records';
import { counted, groupBy, type CatalogEntry } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Badge, Button, Grid, Inline, Notice, Stack, Tappable, Text } from '@/components';
import { useGenreNames, useLibrary, useShelfLoad } from '@/data';
import { themedStyles } from '@/theme';
import { shelfName } from '@/widgets/books/wording';
import { copiesOver, fullness } from '@/widgets/shelves/fullness';
import { useGo } from '@/widgets/useGo';
import { ShelfDrawing } from './ShelfDrawing';

export function ShelfGrid({ shelves }: { shelves: readonly Shelf[] }): ReactNode {
  const go = useGo();
  const catalog = useLibrary((library) => library.catalog());
  const byShelf = useMemo(() => groupBy(catalog, ({ book }) => book.shelfId), [catalog]);
  const unshelved = byShelf.get(null);
  return (
    <Grid
      items={shelves}
      tileWidth={280}
      header={
        unshelved && (
          <Notice
            tone="neutral"
            icon="book"
            title={`${counted(unshelved.length, 'book has', 'books have')} no shelf`}
          >
            <Button label="Show books" onPress={() => go.toBooks({ missing: ['shelf'] })} />
          </Notice>
        )
      }
      render={(shelf) => <ShelfCard shelf={shelf} entries={byShelf.get(shelf.id) ?? []} />}
    />
  );
}

function ShelfCard({
  shelf,
  entries,
}: {
  shelf: Shelf;
  entries: readonly CatalogEntry[];
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { books, copies } = useShelfLoad(shelf.id);
  const focus = useGenreNames(shelf.genreIds).join(', ') || 'No genre focus';
  const over = copiesOver(shelf, copies);
  const counts = [counted(books, 'book'), fullness(shelf, copies)];
  return (
    <Tappable
      aria-label={[shelfName(shelf), focus, ...counts].join(', ')}
      onPress={() => navigation.navigate('ShelfDetail', { shelfId: shelf.id })}
      style={styles.card}
    >
      <Stack gap="xs">
        <Inline>
          <Badge label={shelf.code} tone="accent" mono />
          <Text type="lead" lines={1} grow>
            {shelf.label}
          </Text>
          {over > 0 && <Badge label={`${over} over`} tone="danger" mono />}
        </Inline>
        <Text type="small" color="secondary" lines={1}>
          {focus}
        </Text>
      </Stack>
      <ShelfDrawing entries={entries} copies={copies} capacity={shelf.capacity} />
      <Text type="count" color="secondary" lines={1}>
        {counts.join(' · ')}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
