import { toCalendarDate } from '@bookcubby/rules';
import { explainFullDisk, StorageFull } from '../errors';
import type { Checkpoint } from '../tables';
import type { Workings } from '../workings';
import { FORMAT, VERSION } from './format';
import { writeBackup, type Snapshot } from './writeBackup';

/** Offers a file to the teacher, and says whether she sent it anywhere. */
export type ShareFile = (path: string) => Promise<boolean>;

export function exportAll(
  workings: Workings,
  share: ShareFile,
  checkpoint?: Checkpoint,
): Promise<boolean> {
  const { files, covers } = workings;
  const folder = `${files.cacheDir}/backup`;

  return covers.hold(async () => {
    const snapshot = await takeSnapshot(workings);
    const path = `${folder}/Bookcubby-backup-${toCalendarDate(snapshot.header.createdAt)}.json`;
    let isShared = false;
    try {
      await files.remove(folder);
      await files.makeDir(folder);
      await writeBackup(files, path, snapshot, checkpoint);
      isShared = await share(path);
    } catch (error) {
      explainFullDisk(error);
    } finally {
      // A shared file stays until the next export or start, since Android reads it later.
      if (!isShared) await files.remove(folder).catch(() => {});
    }
    if (isShared) await noteBackup(workings, snapshot);
    return isShared;
  });
}

type RevisedSnapshot = Snapshot & { revision: number };

function takeSnapshot({ ledger, covers, files, clock }: Workings): Promise<RevisedSnapshot> {
  return ledger.read(async (tables, library) => {
    const { settings, device } = library;
    const records = library.records();
    // A photo that has gone missing must not cost the teacher the rest of her backup.
    const onDisk = new Set(await files.list(covers.path(device.coverFolder)));
    const books = records.books.map((book) =>
      book.coverUri && !onDisk.has(book.coverUri) ? { ...book, coverUri: null } : book,
    );
    return {
      revision: ledger.revision,
      header: { format: FORMAT, version: VERSION, createdAt: clock().toISOString(), settings },
      records: { ...records, books, loans: await tables.readLoans('all') },
      readCover: (name) => files.readBase64(covers.path(device.coverFolder, name)),
    };
  });
}

async function noteBackup(
  { ledger }: Workings,
  { header, revision }: RevisedSnapshot,
): Promise<void> {
  try {
    await ledger.write(({ changes, library }) => {
      changes.settings = { ...library.settings, lastBackupAt: header.createdAt };
      if (ledger.revision === revision) changes.device = { ...library.device, unsavedSince: null };
    });
  } catch (error) {
    // The backup has left the tablet, so "nothing was saved" would be untrue.
    if (!(error instanceof StorageFull)) throw error;
  }
}
