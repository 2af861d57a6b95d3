import type { SqlDriver, SqlValue } from '@bookcubby/store';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { files, LIBRARY_FOLDER } from './files';

/** Kept, because nitro-sqlite refuses to open a name twice. */
let opened: NitroSQLiteConnection | undefined;

export async function openDatabase(): Promise<SqlDriver> {
  // nitro-sqlite would make the folder too, but without excluding it from the cloud backup.
  await files.makeDir(files.libraryDir);
  // The location is relative to the documents folder, on both platforms.
  const connection = (opened ??= open({ name: 'bookcubby.sqlite', location: LIBRARY_FOLDER }));

  return {
    async execute(sql, parameters) {
      const { rows } = await connection.executeAsync<Record<string, SqlValue>>(sql, parameters);
      return rows._array;
    },
  };
}
