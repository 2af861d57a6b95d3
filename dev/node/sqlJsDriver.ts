import type { SqlDriver, SqlValue } from '@bookcubby/store';
import type { Database } from 'sql.js';

type Row = Record<string, SqlValue>;

/** Real SQLite, compiled to WebAssembly. It runs in the browser as well as in Node. */
export function sqlJsDriver(database: Database): SqlDriver {
  return {
    execute: (sql, parameters) => new Promise((resolve) => resolve(run(database, sql, parameters))),
  };
}

/** As on the tablet, only the first statement of a string runs. */
function run(database: Database, sql: string, parameters: SqlValue[] = []): Row[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}
