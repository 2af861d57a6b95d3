import { RADIUS, SPACE } from '@bookcubby/design';
import { formatCount, type CatalogEntry } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, Inline, Text } from '@/components';
import { useStore } from '@/data';
import { selectBooks, stopSelecting, useBookSelection } from '@/state/bookSelection';
import { themedStyles } from '@/theme';
import { useAndroidBack } from '@/widgets/useAndroidBack';
import { BulkActions } from './BulkActions';

export function SelectionBar({ results }: { results: readonly CatalogEntry[] }): ReactNode {
  const styles = useStyles();
  const { library } = useStore();
  const ids = useBookSelection((selection) => selection.ids);
  useAndroidBack(ids && stopSelecting);
  if (!ids) return null;

  const books = [...ids].flatMap((id) => library.entry(id)?.book ?? []);
  const shownCount = results.filter(({ book }) => ids.has(book.id)).length;
  return (
    <Inline wrap role="toolbar" aria-label="Selected books" style={styles.bar}>
      <Inline gap="none" style={styles.summary}>
        <Button
          label="Stop selecting"
          icon="close"
          iconOnly
          variant="plain"
          onPress={stopSelecting}
        />
        <Text type="strong">{formatCount(books.length)} selected</Text>
        {shownCount === results.length ? (
          <Button label="Select none" variant="link" onPress={() => selectBooks([])} />
        ) : (
          <Button
            label={`Select all ${formatCount(results.length)}`}
            variant="link"
            onPress={() => selectBooks([...ids, ...results.map(({ book }) => book.id)])}
          />
        )}
      </Inline>
      <BulkActions books={books} hiddenCount={books.length - shownCount} />
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    rowGap: 0,
    justifyContent: 'flex-end',
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.accentTint,
  },
  summary: { flexGrow: 1 },
}));
