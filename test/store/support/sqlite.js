import { SqliteTables } from '@bookcubby/store';
import initSqlJs from 'sql.js';
import { sqlJsDriver } from '../../../dev/node/sqlJsDriver';

/** A real database, new or from a file's bytes. */
export async function openDatabase(bytes) {
  const { Database } = await initSqlJs();
  const connection = new Database(bytes && Uint8Array.from(bytes));
  const driver = sqlJsDriver(connection);
  const database = {
    /** Hears each statement before it runs. A throw from it fails the statement. */
    beforeCall: () => {},
    async execute(sql, parameters) {
      await database.beforeCall(sql);
      return driver.execute(sql, parameters);
    },
    /** The file as it stands. */
    bytes: () => Buffer.from(connection.export()),
    /** The file as the next start finds it, once SQLite has rolled back what was unfinished. */
    async close() {
      await driver.execute('ROLLBACK').catch(() => {});
      const bytes = database.bytes();
      connection.close();
      return bytes;
    },
  };
  return database;
}

export async function sqliteParts(bytes) {
  const database = await openDatabase(bytes);
  return { database, tables: await SqliteTables.open(database) };
}
