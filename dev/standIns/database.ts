import type { SqlDriver } from '@bookcubby/store';
import { get, set, type UseStore } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import { sqlJsDriver } from '../node/sqlJsDriver';
import { controls } from './controls';

const FILE = 'library.sqlite';

/** Real SQLite in memory, saved to IndexedDB before each commit is reported done. */
export function browserDatabase(storage: UseStore): () => Promise<SqlDriver> {
  let opening: Promise<SqlDriver> | undefined;
  return () => (opening ??= open(storage));
}

async function open(storage: UseStore): Promise<SqlDriver> {
  const { Database } = await initSqlJs({ locateFile: () => sqliteWasm });
  const database = new Database(await get<Uint8Array>(FILE, storage));
  const driver = sqlJsDriver(database);
  const connectionSettings = new Set<string>();

  async function save(): Promise<void> {
    const start = performance.now();
    const bytes = database.export();
    // Exporting reopens the connection, which forgets its settings.
    for (const setting of connectionSettings) database.run(setting);
    await set(FILE, bytes, storage);
    // A tablet writes only what changed, so profiles and the benchmark need to tell this apart.
    performance.measure('Save the database', { start });
  }

  return {
    async execute(sql, parameters) {
      if (controls.databaseFull && sql === 'COMMIT') throw new Error('database or disk is full');
      const rows = await driver.execute(sql, parameters);
      if (/^PRAGMA (?!user_version)\w+ =/.test(sql)) connectionSettings.add(sql);
      if (sql === 'COMMIT' || sql === 'VACUUM') await save();
      return rows;
    },
  };
}
