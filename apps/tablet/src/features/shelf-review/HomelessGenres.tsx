import type { Genre, Shelf } from '@bookcubby/records';
import { counted, countFacet } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
import { useStore } from '@/data';
import { announce } from '@/state/toast';
import { shelfName } from '@/widgets/books/wording';
import type { HomelessGenre } from './useHomelessGenres';

const MOST_NAMED = 12;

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
  const navigation = useNavigation();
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
          <Inline wrap>
            <Button
              label="Make a shelf for each"
              icon="shelf"
              onPress={() => makeShelves(genres)}
            />
            <Button
              label="Merge genres first"
              variant="link"
              onPress={() => navigation.navigate('ManageTerms')}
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
