import { SqliteTables, StorageFull } from '@bookcubby/store';
import { openStore } from '../../fakes/openStore';
import { Classroom } from '../support/Classroom';
import { FINAL_WRITES, UNDOABLE_WRITES } from '../support/everyWrite';
import { furnish } from '../support/furnish';
import { listedBooks } from '../support/listedBooks';

let room, made;
beforeEach(async () => {
  room = await Classroom.onSqlite();
  made = await furnish(room);
});

/** A small write would fit in a page that the file already has, and so never meet the limit. */
async function makeEveryWriteNeedPages({ execute }) {
  const tables = await execute(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  await execute('CREATE TABLE ballast (bytes BLOB)');
  for (const { name } of tables) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      await execute(`CREATE TRIGGER ${name}${event} AFTER ${event} ON ${name}
                     BEGIN INSERT INTO ballast VALUES (zeroblob(9000)); END`);
    }
  }
}

async function expectSafeRefusalThenSuccess(write) {
  const state = async () => [await room.saved(), room.inMemory(), room.coverFiles()];
  const before = await state();
  await room.database.execute('PRAGMA max_page_count = 1');
  await expect(write()).rejects.toThrow(new StorageFull());
  expect(await state()).toEqual(before);
  expect(await room.database.execute('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);

  await room.database.execute('PRAGMA max_page_count = 100000');
  await write();
  expect(await room.saved()).not.toEqual(before[0]);
}

describe('a full database says so, loses nothing, and works again once there is room', () => {
  test.each([...UNDOABLE_WRITES, ...FINAL_WRITES])('during %s', async (_, write) => {
    await makeEveryWriteNeedPages(room.database);
    await expectSafeRefusalThenSuccess(() => write(room.store, made));
  });

  test('during a save with a new cover', async () => {
    await makeEveryWriteNeedPages(room.database);
    await expectSafeRefusalThenSuccess(() => room.editBook(made.holes, {}, room.photo('new')));
  });

  test('during an Undo', async () => {
    const { undo } = await room.store.returnCopy(made.openLoan.id);
    await makeEveryWriteNeedPages(room.database);
    await expectSafeRefusalThenSuccess(undo);
  });

  test('partway through a long list', () =>
    expectSafeRefusalThenSuccess(() => room.store.importBooks(listedBooks(600))));

  test('partway through a restore', async () => {
    const larger = await Classroom.onFake();
    await larger.addBook('Covered', { photo: 'a photo' });
    await larger.store.importBooks(listedBooks(300));
    const backup = await larger.backUp();
    await expectSafeRefusalThenSuccess(() => room.restore(backup));
  });
});

test('a full database still opens and can be backed up', async () => {
  await makeEveryWriteNeedPages(room.database);
  await room.database.execute('PRAGMA max_page_count = 1');
  const { store } = await openStore({ ...room, tables: await SqliteTables.open(room.database) });
  expect(await store.exportAll(async () => true)).toBe(true);
});
