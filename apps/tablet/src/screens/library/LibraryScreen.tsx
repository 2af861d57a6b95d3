import type { ReactNode } from 'react';
import { Button, Inline, ListDetail, Page, Stack } from '@/components';
import { useEntry, useLibrary } from '@/data';
import { BackupReminder } from '@/features/backup/BackupReminder';
import { CatalogResults } from '@/features/catalog/CatalogResults';
import { CatalogToolbar } from '@/features/catalog/CatalogToolbar';
import { EmptyLibrary } from '@/features/catalog/EmptyLibrary';
import { FilterChips } from '@/features/catalog/FilterChips';
import { useCatalogFacts } from '@/features/catalog/useCatalogFacts';
import { useCatalogResults } from '@/features/catalog/useCatalogResults';
import { SelectionBar } from '@/features/organizing/SelectionBar';
import type { ScreenProps } from '@/navigation/routes';
import { useWindowShape } from '@/responsive';
import { useBookSelection } from '@/state/bookSelection';
import { showInPane, usePanes } from '@/state/panes';
import { useOpenFile } from '@/widgets/files/useOpenFile';
import { useGo } from '@/widgets/useGo';
import { useOnTurn } from '@/widgets/useOnTurn';
import { BookDetail } from './BookDetailScreen';
import { LibraryMenu } from './LibraryMenu';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const go = useGo();
  const { isPhone } = useWindowShape();
  const openFile = useOpenFile();
  const isEmpty = useLibrary((library) => !library.catalog().length);
  const isSelecting = useBookSelection(({ ids }) => ids !== null);
  const openEntry = useEntry(usePanes((panes) => panes.bookId));
  const shownEntry = isSelecting ? undefined : openEntry;
  useOnTurn(() => shownEntry && go.toBook(shownEntry.book.id));

  const addButtons = (
    <>
      <Button
        label="Scan ISBN"
        icon="scan"
        iconOnly={isPhone && !isEmpty}
        onPress={() => navigation.navigate('AddBooks', { scanning: true })}
      />
      <Button
        label="Add Book"
        icon="add"
        iconOnly={isPhone && !isEmpty}
        variant="primary"
        onPress={() => navigation.navigate('AddBooks', { scanning: false })}
      />
    </>
  );

  if (isEmpty) {
    return (
      <Page title="Library" facts={['0 books']}>
        <EmptyLibrary>
          <Stack gap="sm" align="center">
            <Inline>{addButtons}</Inline>
            <Stack>
              <Button
                label="Import a spreadsheet"
                icon="spreadsheet"
                variant="link"
                onPress={() => openFile('ImportBooks')}
              />
              <Button
                label="Import a backup"
                icon="restore"
                variant="link"
                onPress={() => openFile('Restore')}
              />
            </Stack>
          </Stack>
        </EmptyLibrary>
      </Page>
    );
  }
  return (
    <ListDetail
      paneLabel="Book Detail"
      pane={shownEntry && <BookDetail entry={shownEntry} />}
      paneKey={openEntry?.book.id}
      onClosePane={() => showInPane({ bookId: null })}
    >
      <Catalog actions={addButtons} />
    </ListDetail>
  );
}

/** Apart from the screen, so that a keystroke does not redraw the detail pane. */
function Catalog({ actions }: { actions: ReactNode }): ReactNode {
  const results = useCatalogResults();
  return (
    <Page title="Library" facts={useCatalogFacts(results.length)} actions={actions}>
      <BackupReminder />
      <CatalogToolbar menu={<LibraryMenu results={results} />} />
      <FilterChips />
      <SelectionBar results={results} />
      <CatalogResults results={results} />
    </Page>
  );
}
