import { counted } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, ListDetail, Page, Scroll } from '@/components';
import { useLibrary, useShelfReview } from '@/data';
import { HomelessGenres } from '@/features/shelf-review/HomelessGenres';
import { ShelfOutlook } from '@/features/shelf-review/ShelfOutlook';
import { SuggestionList } from '@/features/shelf-review/SuggestionList';
import { useHomelessGenres } from '@/features/shelf-review/useHomelessGenres';
import { useSuggestionActions } from '@/features/shelf-review/useSuggestionActions';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { ShelfDialog } from '@/widgets/shelves/ShelfDialog';

export function ShelfReviewScreen({ navigation }: ScreenProps<'ShelfReview'>): ReactNode {
  const { isWide } = useWindowShape();
  const hasShelves = useLibrary((library) => library.shelves().length > 0);
  const review = useShelfReview();
  const genres = useHomelessGenres();
  const { apply } = useSuggestionActions();
  const [isAdding, setAdding] = useState(false);
  const { suggestions } = review;
  const homeless = genres.length > 0 && <HomelessGenres genres={genres} />;
  const outlook = hasShelves && <ShelfOutlook review={review} />;

  return (
    <ListDetail paneLabel="How full the shelves are" pane={outlook}>
      <Page
        title="Shelf Review"
        facts={[counted(suggestions.length, 'suggestion')]}
        onBack={() => navigation.goBack()}
        actions={
          suggestions.length > 0 && (
            <Button label="Apply All" variant="primary" onPress={() => apply(suggestions)} />
          )
        }
      >
        {suggestions.length ? (
          <SuggestionList suggestions={suggestions} header={homeless} footer={!isWide && outlook} />
        ) : (
          <Scroll>
            {hasShelves ? (
              <EmptyState
                icon="done"
                tone="good"
                title="All tidy"
                message="There is nothing to move right now."
              />
            ) : (
              <EmptyState
                icon="shelf"
                title="Create shelves first"
                message="Say which genres each shelf holds, and Shelf Review will say where every book goes."
              >
                <Button
                  label="Add Shelf"
                  icon="add"
                  variant="primary"
                  onPress={() => setAdding(true)}
                />
              </EmptyState>
            )}
            {homeless}
            {!isWide && outlook}
          </Scroll>
        )}
        {isAdding && <ShelfDialog onClose={() => setAdding(false)} />}
      </Page>
    </ListDetail>
  );
}
