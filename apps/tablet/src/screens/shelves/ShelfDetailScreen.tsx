import { counted } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, Page, useOverlay } from '@/components';
import { useShelf, useShelfLoad } from '@/data';
import { DeleteShelfDialog } from '@/features/shelves/DeleteShelfDialog';
import { ShelfBooks } from '@/features/shelves/ShelfBooks';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { shelfName } from '@/widgets/books/wording';
import { Gone } from '@/widgets/Gone';
import { fullness } from '@/widgets/shelves/fullness';
import { ShelfDialog } from '@/widgets/shelves/ShelfDialog';

export function ShelfDetailScreen({ route, navigation }: ScreenProps<'ShelfDetail'>): ReactNode {
  const { isPhone } = useWindowShape();
  const shelf = useShelf(route.params.shelfId);
  const { books, copies } = useShelfLoad(route.params.shelfId);
  const { shown, show, close } = useOverlay<'edit' | 'delete'>();
  if (!shelf) return <Gone />;
  return (
    <Page
      title={isPhone ? shelf.code : shelfName(shelf)}
      facts={[counted(books, 'book'), fullness(shelf, copies)]}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <Button
            label="Delete"
            icon="delete"
            iconOnly={isPhone}
            variant="wary"
            onPress={() => show('delete')}
          />
          <Button label="Edit" icon="edit" iconOnly={isPhone} onPress={() => show('edit')} />
        </>
      }
    >
      <ShelfBooks shelf={shelf} />
      {shown === 'edit' && <ShelfDialog shelf={shelf} onClose={close} />}
      {shown === 'delete' && <DeleteShelfDialog shelf={shelf} onClose={close} />}
    </Page>
  );
}
