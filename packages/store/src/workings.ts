import type { CoverFiles } from './CoverFiles';
import type { Ledger } from './Ledger';
import type { Clock, Files, IdSource } from './ports';

/** The insides of an open store, for work that spans both rows and files. */
export interface Workings {
  ledger: Ledger;
  covers: CoverFiles;
  files: Files;
  clock: Clock;
  newId: IdSource;
}

/** Removes every file that the library does not name. */
export async function sweepFiles({ ledger, covers, files }: Workings): Promise<void> {
  await Promise.all([covers.sweep(ledger.library), emptyCache(files)]);
}

/** A full disk must not keep the library from opening, so a failure here is let pass. */
async function emptyCache(files: Files): Promise<void> {
  await files
    .remove(files.cacheDir)
    .then(() => files.makeDir(files.cacheDir))
    .catch(() => {});
}
