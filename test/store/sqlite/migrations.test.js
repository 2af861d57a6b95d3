import { SqliteTables } from '@bookcubby/store';
import { migrate, MIGRATIONS } from '../../../packages/store/src/sqlite/migrations';
import { Classroom } from '../support/Classroom';
import { openDatabase } from '../support/sqlite';

const ADD_COLUMN = 'ALTER TABLE books ADD COLUMN series TEXT';

let database;
beforeEach(async () => {
  const room = await Classroom.onSqlite();
  await room.addBook('Holes');
  database = room.database;
});

test('a later migration runs once and keeps the rows', async () => {
  const later = [...MIGRATIONS, [ADD_COLUMN]];
  await migrate(database, later);
  await migrate(database, later);
  expect(await database.execute('PRAGMA user_version')).toEqual([{ user_version: later.length }]);
  expect(await database.execute('SELECT title, series FROM books')).toEqual([
    { title: 'Holes', series: null },
  ]);
});

test('a failed migration rolls back, with those before it', async () => {
  const before = database.bytes();
  const later = [...MIGRATIONS, [ADD_COLUMN], ['DELETE FROM copies', 'DROP TABLE missing']];
  await expect(migrate(database, later)).rejects.toThrow('no such table');
  expect(await database.execute('SELECT id FROM copies')).toHaveLength(1);
  expect(database.bytes().equals(before)).toBe(true);
});

test('a database from a newer release is refused untouched', async () => {
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = database.bytes();
  await expect(SqliteTables.open(database)).rejects.toThrow('newer Bookcubby');
  expect(database.bytes().equals(before)).toBe(true);
});

test('a damaged database is refused, never wiped', async () => {
  const damaged = await openDatabase(database.bytes().fill(7, 0, 100));
  const statements = [];
  damaged.beforeCall = (sql) => statements.push(sql);
  await expect(SqliteTables.open(damaged)).rejects.toThrow('not a database');
  expect(statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});
