import { counted } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, Page } from '@/components';
import { useLibrary, useShelfReview } from '@/data';
import { ShelfGrid } from '@/features/shelves/ShelfGrid';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { ShelfDialog } from '@/widgets/shelves/ShelfDialog';

export function ShelvesScreen({ navigation }: ScreenProps<'Shelves'>): ReactNode {
  const { isPhone } = useWindowShape();
  const shelves = useLibrary((library) => library.shelves());
  const { suggestions } = useShelfReview();
  const [isAdding, setAdding] = useState(false);
  const hasShelves = shelves.length > 0;

  const buttons = (
    <>
      <Button label="Review" icon="review" onPress={() => navigation.navigate('ShelfReview')} />
      <Button
        label="Add Shelf"
        icon="add"
        iconOnly={isPhone && hasShelves}
        variant="primary"
        onPress={() => setAdding(true)}
      />
    </>
  );

  return (
    <Page
      title="Shelves"
      facts={[
        counted(shelves.length, 'shelf', 'shelves'),
        suggestions.length > 0 && `${counted(suggestions.length, 'book')} to move`,
      ]}
      actions={hasShelves && buttons}
    >
      {hasShelves ? (
        <ShelfGrid shelves={shelves} />
      ) : (
        <EmptyState
          icon="shelf"
          title="No shelves yet"
          message="Add each shelf, bin or basket in your room. If your books have genres, Review can make a shelf for each."
        >
          {buttons}
        </EmptyState>
      )}
      {isAdding && <ShelfDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
