import type { Book } from '@bookcubby/records';
import { explainFullDisk } from '../errors';
import { stage } from '../stage';
import type { Checkpoint } from '../tables';
import type { Workings } from '../workings';
import { COVERS, coverSchema } from './format';
import { checkSpace, type CheckedBackup } from './inspectBackup';
import { parseJson, type Part } from './JsonSplitter';
import { readParts } from './readParts';
import { UnreadableBackup } from './UnreadableBackup';

/**
 * Nothing of the old library is touched until one commit swaps in the rows and the name of the new
 * covers' folder. Wherever this stops, the library is wholly old or wholly new.
 */
export function importAll(
  workings: Workings,
  backup: CheckedBackup,
  checkpoint?: Checkpoint,
): Promise<void> {
  const { ledger, covers, files, newId } = workings;
  const coversShare = backup.counts.covers ? 0.9 : 0;

  return covers.hold(async () => {
    // "Back up first" may have taken the room that the inspection found.
    await checkSpace(files, backup.bytesNeeded);
    const coverFolder = newId();
    try {
      const books = await unpackCovers(
        workings,
        backup,
        coverFolder,
        stage(checkpoint, 0, coversShare),
      );
      await ledger.replace(
        ({ device }) => ({
          ...backup.records,
          books,
          settings: { ...backup.settings, lastBackupAt: backup.createdAt },
          device: { ...device, coverFolder, unsavedSince: null },
        }),
        stage(checkpoint, coversShare, 1),
      );
    } catch (error) {
      explainFullDisk(error);
    } finally {
      await covers.sweepFolders(ledger.library);
    }
    await ledger.scrub();
  });
}

/** Writes each cover under its book's place in the list, and gives the books with those names. */
async function unpackCovers(
  { covers, files }: Workings,
  { path, records: { books } }: CheckedBackup,
  folder: string,
  checkpoint: Checkpoint,
): Promise<readonly Book[]> {
  const awaited = new Map<string, number>();
  books.forEach(({ coverUri }, place) => coverUri && awaited.set(coverUri, place));
  if (!awaited.size) return books;

  const renamed = [...books];
  const unpack = async ({ kind, key, json }: Part): Promise<void> => {
    if (kind !== 'item' || key !== COVERS) return;
    const { data: cover } = coverSchema.safeParse(parseJson(json));
    const place = cover && awaited.get(cover.name);
    if (!cover || place === undefined) return;
    const coverUri = `${place}.jpg`;
    awaited.delete(cover.name);
    renamed[place] = { ...books[place]!, coverUri };
    await files.writeBase64(covers.path(folder, coverUri), cover.data);
  };
  await files.makeDir(covers.path(folder));
  await readParts(files, path, unpack, checkpoint);
  if (awaited.size) throw new UnreadableBackup('damaged');
  return renamed;
}
