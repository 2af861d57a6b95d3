import { coverColors, RADIUS, spineHeight } from '@bookcubby/design';
import type { Book } from '@bookcubby/records';
import type { CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGenre } from '@/data';
import { themedStyles } from '@/theme';

const PLACES = 24;
const TALLEST = 52;

interface Props {
  entries: readonly CatalogEntry[];
  copies: number;
  capacity: number | null;
}

/** Spines in their genres' colors, as far along the plank as the shelf is full. */
export function ShelfDrawing({ entries, copies, capacity }: Props): ReactNode {
  const styles = useStyles();
  const count = Math.min(PLACES, capacity ? Math.ceil((PLACES * copies) / capacity) : copies);
  return (
    <View aria-hidden>
      <View style={styles.books}>
        {Array.from({ length: count }, (_, place) => (
          <Spine key={place} book={entries[Math.floor((place * entries.length) / count)]!.book} />
        ))}
      </View>
      <View style={styles.plank} />
    </View>
  );
}

function Spine({ book: { title, genreId } }: { book: Book }): ReactNode {
  const styles = useStyles();
  const { spine } = coverColors(useGenre(genreId)?.name, title);
  return (
    <View style={styles.place}>
      <View
        style={[styles.spine, { height: TALLEST * spineHeight(title), backgroundColor: spine }]}
      >
        <View style={styles.band} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  books: { height: TALLEST, flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 4 },
  place: { width: `${100 / PLACES}%`, paddingHorizontal: 1 },
  spine: { borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  band: { height: 3, marginTop: 6, backgroundColor: colors.pictureShade },
  plank: { height: 5, borderRadius: RADIUS.round, backgroundColor: colors.divider },
}));
