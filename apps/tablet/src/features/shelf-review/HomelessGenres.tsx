import type { Genre, Shelf } from '@bookcubby/records';
import { counted, countFacet } from '@bookcubby/rules';
import { useMemo, type ReactNode } from 'react';
import {
  Button,
  Card,
  CardBody,
  Chip,
  ChipCloud,
  ClosingButton,
  Inline,
  PickOneSheet,
  Stack,
  Text,
  useOverlay,
} from '@/components';
import { useLibrary, useStore } from '@/data';
import { announce } from '@/state/toast';
import { shelfName } from '@/widgets/books/wording';

export type HomelessGenre = Genre & { count: number };

const MOST_NAMED = 12;

/** Genres that have books but that no shelf lists, the largest first. */
export function useHomelessGenres(): HomelessGenre[] {
  const catalog = useLibrary((library) => library.catalog());
  const genres = useLibrary((library) => library.genres());
  const shelves = useLibrary((library) => library.shelves());
  return useMemo(() => {
    const counts = countFacet(catalog, 'genre');
    const housed = new Set(shelves.flatMap((shelf) => shelf.genreIds));
    return genres
      .map((genre) => ({ ...genre, count: counts.get(genre.id) ?? 0 }))
      .filter(({ id, count }) => count > 0 && !housed.has(id))
      .sort((a, b) => b.count - a.count);
  }, [catalog, genres, shelves]);
}

function useMakeShelves(): (genres: readonly Genre[]) => Promise<boolean> {
  const store = useStore();
  return (genres) =>
    announce(
      store.addShelvesForGenres(genres.map(({ id }) => id)),
      `${counted(genres.length, 'shelf', 'shelves')} made`,
    );
}

export function HomelessGenres({ genres }: { genres: readonly HomelessGenre[] }): ReactNode {
  const makeShelves = useMakeShelves();
  const housing = useOverlay<Genre>();
  const unnamed = genres.length - MOST_NAMED;
  return (
    <Card>
      <CardBody>
        <Stack>
          <Text type="lead" role="heading">
            {counted(genres.length, 'genre has', 'genres have')} no shelf
          </Text>
          <Text type="small" color="secondary">
            Tap one to give it a shelf, and its books get suggestions.
            {unnamed > 0 && ` These are the ${MOST_NAMED} largest.`}
          </Text>
        </Stack>
        <ChipCloud>
          {genres.slice(0, MOST_NAMED).map((genre) => (
            <Chip
              key={genre.id}
              icon="add"
              label={genre.name}
              count={genre.count}
              onPress={() => housing.show(genre)}
            />
          ))}
        </ChipCloud>
        {genres.length > 1 && (
          <Inline>
            <Button
              label="Make a shelf for each"
              icon="shelf"
              onPress={() => makeShelves(genres)}
            />
          </Inline>
        )}
        {housing.shown && <GiveShelfSheet genre={housing.shown} onClose={housing.close} />}
      </CardBody>
    </Card>
  );
}

function GiveShelfSheet({ genre, onClose }: { genre: Genre; onClose: () => void }): ReactNode {
  const store = useStore();
  const makeShelves = useMakeShelves();
  const { library } = store;
  const alreadyOn = countFacet(library.catalog(), 'shelf', { genre: [genre.id] });
  const share = (shelf: Shelf): Promise<boolean> =>
    announce(
      store.saveShelf({ ...shelf, genreIds: [...shelf.genreIds, genre.id] }),
      `${shelf.code} now holds ${genre.name}`,
    );
  return (
    <PickOneSheet
      title={`A shelf for ${genre.name}`}
      detail="The numbers are its books that are there already."
      choices={library.shelves().map((shelf) => ({
        value: shelf,
        label: shelfName(shelf),
        count: alreadyOn.get(shelf.id) ?? 0,
      }))}
      emptyMessage="There are no shelves yet."
      footer={
        <ClosingButton
          label="Make a shelf for it"
          icon="add"
          variant="primary"
          onPress={() => makeShelves([genre])}
        />
      }
      onPick={share}
      onClose={onClose}
    />
  );
}
