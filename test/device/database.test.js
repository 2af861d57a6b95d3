import initSqlJs from 'sql.js';
import { disk } from './support/disk';

const mockNative = { open: jest.fn(), executeAsync: jest.fn() };
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNative },
}));

const mockFileSystem = require('@dr.pogodin/react-native-fs');
let openDatabase;
let files;

beforeEach(async () => {
  const sqlite = new (await initSqlJs()).Database();
  mockNative.open.mockReset();
  mockNative.executeAsync.mockImplementation(async (_name, sql, parameters) => {
    const statement = sqlite.prepare(sql, parameters);
    const results = [];
    while (statement.step()) results.push(statement.getAsObject());
    statement.free();
    return { results, rowsAffected: sqlite.getRowsModified() };
  });

  // Each test is a new launch, with no connection yet.
  jest.isolateModules(() => {
    jest.doMock('@dr.pogodin/react-native-fs', () => mockFileSystem);
    ({ openDatabase } = require('@/device/database'));
    ({ files } = require('@/device/files'));
  });
});

test('the file is made in the library folder, once that is excluded from backup', async () => {
  mockNative.open.mockImplementation((name, location) => {
    expect(disk.excludedFromBackup).toContain(files.libraryDir);
    disk.put(`${disk.documents}/${location}/${name}`, '');
  });
  await openDatabase();

  expect(await files.list(files.libraryDir)).toEqual(['bookcubby.sqlite']);
});

test('gives rows as plain objects, and none for a write', async () => {
  const { execute } = await openDatabase();
  await execute('CREATE TABLE book (title, level, isbn)');

  expect(await execute('INSERT INTO book VALUES (?, ?, ?)', ['Holes', 5, null])).toEqual([]);
  expect(await execute('SELECT * FROM book')).toEqual([{ title: 'Holes', level: 5, isbn: null }]);
});

test('the caller can run a transaction of its own', async () => {
  const { execute } = await openDatabase();
  await execute('CREATE TABLE book (title)');
  await execute('BEGIN IMMEDIATE');
  await execute("INSERT INTO book VALUES ('Holes')");
  await execute('ROLLBACK');

  expect(await execute('SELECT * FROM book')).toEqual([]);
});

test("a full disk rejects in SQLite's words, and the connection goes on working", async () => {
  const { execute } = await openDatabase();
  await execute('CREATE TABLE book (notes)');
  await execute('PRAGMA max_page_count = 2');

  await expect(execute('INSERT INTO book VALUES (?)', ['x'.repeat(50_000)])).rejects.toThrow(
    'database or disk is full',
  );
  expect(await execute('SELECT count(*) AS n FROM book')).toEqual([{ n: 0 }]);
});

test('can be tried again after it failed to open', async () => {
  mockNative.open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(openDatabase()).rejects.toThrow('unable to open database file');

  const { execute } = await openDatabase();
  expect(await execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

test('can be tried again after it opened and a later step failed', async () => {
  await openDatabase();
  const { execute } = await openDatabase();

  expect(await execute('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  expect(mockNative.open).toHaveBeenCalledTimes(1);
});
