import { counted, type CatalogEntry } from '@bookcubby/rules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, MenuItem, MenuSheet } from '@/components';
import { useLibrary } from '@/data';
import { useExportBooks } from '@/features/sheets/useExportBooks';
import { selectBooks } from '@/state/bookSelection';
import { useOpenFile } from '@/widgets/files/useOpenFile';

export function LibraryMenu({ results }: { results: readonly CatalogEntry[] }): ReactNode {
  const navigation = useNavigation();
  const openFile = useOpenFile();
  const exportBooks = useExportBooks();
  const catalog = useLibrary((library) => library.catalog());
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Library menu" icon="more" iconOnly onPress={() => setOpen(true)} />
      {isOpen && (
        <MenuSheet title="Library" onClose={() => setOpen(false)}>
          <MenuItem
            icon="select"
            label="Select books"
            detail="Change many at once"
            onPress={() => selectBooks([])}
          />
          <MenuItem
            icon="tag"
            label="Manage genres, tags and authors"
            detail="Rename, merge or delete"
            onPress={() => navigation.navigate('ManageTerms')}
          />
          <MenuItem
            icon="spreadsheet"
            label="Import a spreadsheet"
            detail="Excel, CSV or TSV"
            onPress={() => openFile('ImportBooks')}
          />
          <MenuItem
            icon="export"
            label="Export the catalog"
            detail={`${counted(catalog.length, 'book')} as a CSV file`}
            onPress={() => exportBooks(catalog)}
          />
          {results.length > 0 && results.length < catalog.length && (
            <MenuItem
              icon="export"
              label="Export these results"
              detail={`${counted(results.length, 'book')} as a CSV file`}
              onPress={() => exportBooks(results)}
            />
          )}
        </MenuSheet>
      )}
    </>
  );
}
