import type { Shelf } from '@bookcubby/records';
import { filterCatalog } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Badge, Button, CardList, EmptyState, Inline, Stack } from '@/components';
import { useGenreNames, useLibrary, useShelfLoad } from '@/data';
import { BookRow } from '@/widgets/books/BookRow';
import { FullnessMeter } from '@/widgets/shelves/FullnessMeter';
import { useGo } from '@/widgets/useGo';

export function ShelfBooks({ shelf }: { shelf: Shelf }): ReactNode {
  const go = useGo();
  const navigation = useNavigation();
  const genres = useGenreNames(shelf.genreIds);
  const { copies } = useShelfLoad(shelf.id);
  const catalog = useLibrary((library) => library.catalog());
  const entries = useMemo(() => filterCatalog(catalog, { shelf: [shelf.id] }), [catalog, shelf.id]);
  const open = (bookId: string): void => navigation.navigate('BookDetail', { bookId });

  if (!entries.length) {
    return (
      <EmptyState
        icon="shelf"
        title="This shelf is empty"
        message="Select books in the Library to move them here, or give the shelf a genre and let Shelf Review fill it."
      >
        <Button label="Go to Library" onPress={() => go.toBooks()} />
      </EmptyState>
    );
  }
  return (
    <CardList
      items={entries}
      header={
        <Stack gap="md">
          <FullnessMeter shelf={shelf} copies={copies} />
          <Inline wrap>
            {genres.map((name) => (
              <Badge key={name} label={name} tone="accent" />
            ))}
            {!genres.length && <Badge label="No genre focus" />}
          </Inline>
        </Stack>
      }
      render={(entry) => <BookRow entry={entry} onPress={open} />}
    />
  );
}
