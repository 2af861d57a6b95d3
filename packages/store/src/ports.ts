export type SqlValue = string | number | null;

/** Runs one statement and gives its rows. A failure rejects with SQLite's own message. */
export interface SqlDriver {
  execute(sql: string, parameters?: SqlValue[]): Promise<Record<string, SqlValue>[]>;
}

/**
 * The file system, by absolute path. Contents cross as base64, as they do to the native side.
 * A full disk rejects with "ENOSPC" in the message.
 */
export interface Files {
  /** Kept for good, and left out of the system's cloud backup. */
  readonly libraryDir: string;
  /** Picked files, fresh photos and exports. The store may empty it. */
  readonly cacheDir: string;
  /** An address from which an image view can show the file. */
  uri(path: string): string;
  size(path: string): Promise<number>;
  /** A range that passes the end of the file gives what there is. */
  readBase64(path: string, range?: { start: number; length: number }): Promise<string>;
  writeBase64(path: string, data: string): Promise<void>;
  appendBase64(path: string, data: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Makes missing parents too. */
  makeDir(path: string): Promise<void>;
  /** The names in a folder; none if it is missing. */
  list(dir: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export type Clock = () => Date;

/** Gives a new UUID each time. */
export type IdSource = () => string;
