import { Mutex } from 'async-mutex';
import type { Library } from './library/Library';
import type { Files, IdSource } from './ports';

/** Over ten times a usual cover. As base64 it still crosses to the native side in under 1 MB. */
export const MOST_COVER_BYTES = 720_000;

/**
 * Cover photos, a file each. They sit in a folder that the database names, so that a restore can
 * fill another folder and switch to it in the same commit as the rows.
 */
export class CoverFiles {
  private readonly inUse = new Mutex();

  constructor(
    private readonly files: Files,
    private readonly newId: IdSource,
  ) {}

  /** The path of the covers' root, a folder in it, or a file in that. */
  path(...names: string[]): string {
    return [this.files.libraryDir, 'covers', ...names].join('/');
  }

  /** Copies a photo in, and gives its name. */
  async add(folder: string, photoPath: string): Promise<string> {
    if ((await this.files.size(photoPath)) > MOST_COVER_BYTES) {
      throw new Error('The photo is too large for a backup to hold.');
    }
    // No name is used twice, which keeps image caches from showing an old photo.
    const name = `${this.newId()}.jpg`;
    try {
      await this.files.makeDir(this.path(folder));
      await this.files.copy(photoPath, this.path(folder, name));
      return name;
    } catch (error) {
      await this.removeAll([this.path(folder, name)]);
      throw error;
    }
  }

  /** No cover is discarded while `work` runs, and such works take turns. */
  hold<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.inUse.runExclusive(work);
  }

  /** Removes files at once or, without waiting for it, when the present hold ends. */
  async discard(folder: string, names: readonly string[]): Promise<void> {
    if (!names.length) return;
    const isHeld = this.inUse.isLocked();
    const removal = this.hold(() => this.removeAll(names.map((name) => this.path(folder, name))));
    if (!isHeld) await removal;
  }

  /** Removes every folder of covers but the one in use. */
  async sweepFolders({ device }: Library): Promise<void> {
    await this.sweepDir(this.path(), new Set([device.coverFolder]));
  }

  /** Removes whatever a crash left behind. Only safe while no book is being saved. */
  async sweep(library: Library): Promise<void> {
    await this.sweepFolders(library);
    const shown = new Set(library.rows.books.all().map((book) => book.coverUri));
    await this.sweepDir(this.path(library.device.coverFolder), shown);
  }

  private async sweepDir(dir: string, kept: ReadonlySet<string | null>): Promise<void> {
    const names = await this.files.list(dir).catch(() => []);
    await this.removeAll(names.filter((name) => !kept.has(name)).map((name) => `${dir}/${name}`));
  }

  /** A file that won't go harms nothing, and the next start sweeps it. */
  private async removeAll(paths: readonly string[]): Promise<void> {
    for (const path of paths) await this.files.remove(path).catch(() => {});
  }
}
