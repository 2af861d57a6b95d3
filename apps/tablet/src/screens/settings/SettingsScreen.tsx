import { useState, type ReactNode } from 'react';
import { Card, Columns, LinkLine, Page, Scroll, Section, Stack } from '@/components';
import { useLibrary } from '@/data';
import { BackUpLine } from '@/features/backup/BackUpLine';
import { ResetDialog } from '@/features/backup/ResetDialog';
import { useBackUp } from '@/features/backup/useBackUp';
import { About } from '@/features/settings/About';
import { AppearanceSetting } from '@/features/settings/AppearanceSetting';
import { LendingSettings } from '@/features/settings/LendingSettings';
import { useExportBooks } from '@/features/sheets/useExportBooks';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenFile } from '@/widgets/files/useOpenFile';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const openFile = useOpenFile();
  const exportBooks = useExportBooks();
  const backUp = useBackUp();
  const catalog = useLibrary((library) => library.catalog());
  const [isResetting, setResetting] = useState(false);
  return (
    <Page title="Settings" facts={['Everything stays on this tablet']}>
      <Scroll fullWidth>
        <Columns min={360} gap="xl">
          <Stack gap="xl">
            <LendingSettings />
            <AppearanceSetting />
            <Section title="Catalog">
              <Card>
                <LinkLine
                  icon="spreadsheet"
                  label="Import a spreadsheet"
                  detail="Excel, CSV or TSV"
                  onPress={() => openFile('ImportBooks')}
                />
                <LinkLine
                  icon="export"
                  label="Export the catalog"
                  detail="A CSV file of your books, with no student data"
                  disabled={!catalog.length}
                  onPress={() => exportBooks(catalog)}
                />
                <LinkLine
                  icon="tag"
                  label="Manage genres, tags and authors"
                  detail="Rename, merge or delete"
                  onPress={() => navigation.navigate('ManageTerms')}
                />
              </Card>
            </Section>
          </Stack>
          <Stack gap="xl">
            <Section title="Backup">
              <Card>
                <BackUpLine label="Export a backup" backUp={backUp} />
                <LinkLine
                  icon="restore"
                  label="Import a backup"
                  detail="Replaces everything on this tablet"
                  onPress={() => openFile('Restore')}
                />
                <LinkLine
                  icon="delete"
                  label="Reset the library"
                  detail="Erases everything on this tablet"
                  destructive
                  onPress={() => setResetting(true)}
                />
              </Card>
            </Section>
            <About />
          </Stack>
        </Columns>
      </Scroll>
      {isResetting && <ResetDialog onClose={() => setResetting(false)} />}
    </Page>
  );
}
