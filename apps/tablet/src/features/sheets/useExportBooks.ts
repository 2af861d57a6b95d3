import { counted, type CatalogEntry } from '@bookcubby/rules';
import { writeCatalogCsv } from '@bookcubby/sheets';
import { toBase64 } from '@exodus/bytes/base64.js';
import { useStore, useToday } from '@/data';
import { usePorts } from '@/ports';
import { showFailure, showToast } from '@/state/toast';

export function useExportBooks(): (entries: readonly CatalogEntry[]) => Promise<void> {
  const store = useStore();
  const today = useToday();
  const { files, documents } = usePorts();

  async function exportBooks(entries: readonly CatalogEntry[]): Promise<void> {
    const csv = writeCatalogCsv(store.library.listed(entries));
    // The last export goes only now, since the app that it was shared to may read it late.
    const folder = `${files.cacheDir}/catalog`;
    const path = `${folder}/Bookcubby-catalog-${today}.csv`;
    await files.remove(folder);
    await files.makeDir(folder);
    await files.writeBase64(path, toBase64(csv));
    if (await documents.share(path, 'text/csv'))
      showToast(`${counted(entries.length, 'book')} exported`);
  }

  return (entries) => exportBooks(entries).catch(showFailure);
}
