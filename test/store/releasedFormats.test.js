import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TABLE_NAMES } from '@bookcubby/store';
import { MemoryFiles } from '../fakes/MemoryFiles';
import { seededIds } from '../fakes/seededIds';
import { Classroom, inIdOrder } from './support/Classroom';

// Teachers hold files like these. If a test here fails, change the code and never the fixtures.
const fixture = (name) => readFileSync(join(__dirname, '../fixtures/version-1', name));
const written = JSON.parse(fixture('backup.json'));
const newId = seededIds('a later release');

function withPhoto(book) {
  const cover = written.covers.find(({ name }) => name === book.coverUri);
  return cover ? { ...book, coverUri: atob(cover.data) } : book;
}

async function expectWholeAndUsable(room) {
  const found = await room.belongings();
  const expected = inIdOrder({ ...written, books: written.books.map(withPhoto) });
  for (const table of TABLE_NAMES) expect(found[table]).toMatchObject(expected[table]);
  expect(room.library.settings).toMatchObject({ loanDays: 21, lastBackupAt: written.createdAt });

  await room.store.returnCopy(written.loans.find((loan) => loan.status === 'Open').id);
  expect(room.store.search('charlottes')).toMatchObject([{ available: 2, circulating: 2 }]);
}

test('a version 1 database opens whole, with its covers and PIN', async () => {
  const files = new MemoryFiles();
  const folder = `${files.libraryDir}/covers/first`;
  await files.makeDir(folder);
  for (const { name, data } of written.covers) await files.writeBase64(`${folder}/${name}`, data);

  const room = await Classroom.onSqlite({ bytes: fixture('library.sqlite'), files, newId });
  expect(room.library.device).toMatchObject({ pin: '7391', appearance: 'dark' });
  await expectWholeAndUsable(room);
});

test('a version 1 backup restores whole', async () => {
  const room = await Classroom.onSqlite({ newId });
  await room.restore(fixture('backup.json'));
  await expectWholeAndUsable(room);
});
