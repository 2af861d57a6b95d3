import type { Settings } from '@bookcubby/records';
import type { Files } from '../ports';
import type { Checkpoint, Records } from '../tables';
import { countRecords, type LibraryCounts } from './counts';
import { Inspection } from './Inspection';
import { readParts } from './readParts';
import { UnreadableBackup } from './UnreadableBackup';

/** Rows take room in their tables, in the indexes and in SQLite's journal. */
const DISK_BYTES_PER_RECORD_BYTE = 3;
const DISK_BLOCK_BYTES = 4096;

/** A backup that is fit to restore. Its covers are still in the file. */
export interface CheckedBackup {
  createdAt: string;
  counts: LibraryCounts;
  path: string;
  records: Records;
  settings: Settings;
  bytesNeeded: number;
}

export async function inspectBackup(
  files: Files,
  path: string,
  checkpoint?: Checkpoint,
): Promise<CheckedBackup> {
  const inspection = new Inspection();
  const { createdAt, settings } = await readParts(
    files,
    path,
    (part) => inspection.take(part),
    checkpoint,
  )
    .then(() => inspection.finish())
    .catch((error: unknown) => {
      throw isBreakage(error) && !inspection.looksLikeBackup
        ? new UnreadableBackup('notABackup')
        : error;
    });

  const { records, recordBytes, coverBytes } = inspection;
  const counts = countRecords(records, records.loans.length);
  const bytesNeeded =
    recordBytes * DISK_BYTES_PER_RECORD_BYTE + coverBytes + counts.covers * DISK_BLOCK_BYTES;
  await checkSpace(files, bytesNeeded);
  return { createdAt, counts, path, records, settings, bytesNeeded };
}

export async function checkSpace(files: Files, bytesNeeded: number): Promise<void> {
  if ((await files.freeBytes()) < bytesNeeded) throw new UnreadableBackup('noSpace');
}

function isBreakage(error: unknown): boolean {
  return error instanceof UnreadableBackup && ['damaged', 'cutOff'].includes(error.problem);
}
