import { StorageFull } from '@bookcubby/store';
import { seededIds } from '../../fakes/seededIds';
import { BOTH_TABLES } from '../support/Classroom';
import { furnish } from '../support/furnish';

describe.each(BOTH_TABLES)('restoring a backup on %s', (_, open) => {
  let source, made, backup, room;
  beforeEach(async () => {
    source = await open();
    made = await furnish(source);
    backup = await source.backUp();
    room = await open({ newId: seededIds('another tablet') });
    await room.addBook('Already Here', { photo: 'old photo' });
  });

  test('export, reset and import bring back every record and cover', async () => {
    const before = await source.belongings();
    await source.store.reset();
    await source.restore(backup);
    expect(await source.belongings()).toEqual(before);
    const shown = source.inMemory();
    await source.restart();
    expect(source.inMemory()).toEqual(shown);
    expect(await source.belongings()).toEqual(before);
  });

  test('inspecting gives the date and counts, and changes nothing', async () => {
    const before = await room.saved();
    const counts = { books: 3, copies: 6, students: 2, loans: 3, shelves: 1, covers: 2 };
    expect(await room.inspect(backup)).toMatchObject({
      createdAt: '2027-01-09T14:00:00.000Z',
      counts,
    });
    expect(await source.store.counts()).toEqual(counts);
    expect(await room.saved()).toEqual(before);
    expect(room.coverFiles()).toHaveLength(1);
  });

  test('the old library and its covers go, and no name in the file becomes a path', async () => {
    await room.restore(backup);
    expect(await room.belongings()).toEqual(await source.belongings());
    expect(room.coverFiles()).toHaveLength(2);
    expect(room.coverFiles().join()).not.toContain(made.web.coverUri);
  });

  test('the tablet keeps its own choices, and has nothing left to back up', async () => {
    await room.store.setDevice({ pin: '1111', appearance: 'light' });
    await room.restore(backup);
    expect(room.library.device).toMatchObject({
      pin: '1111',
      appearance: 'light',
      unsavedSince: null,
    });
    expect(room.library.settings).toEqual({
      loanDays: 21,
      lastBackupAt: '2027-01-09T14:00:00.000Z',
    });
  });

  test('the teacher can back up first, between choosing a file and restoring it', async () => {
    const checked = await room.inspect(backup);
    const safety = await room.backUp();
    await room.store.importAll(checked);
    expect(room.titles()).toEqual(['Charlotte’s Web', 'Frindle', 'Holes']);
    await room.restore(safety);
    expect(room.titles()).toEqual(['Already Here']);
  });

  test('progress rises to the end, and a cancel at any step changes nothing', async () => {
    const steps = [];
    await source.restore(backup, (fraction) => void steps.push(fraction));
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect(steps.at(-1)).toBe(1);

    const before = await room.belongings();
    const cancel = new Error('canceled');
    for (const step of steps) {
      const checkpoint = (fraction) => (fraction === step ? Promise.reject(cancel) : undefined);
      await expect(room.restore(backup, checkpoint)).rejects.toBe(cancel);
      expect(await room.belongings()).toEqual(before);
      expect(room.coverFiles()).toHaveLength(1);
    }
  });

  test('too little space is found before anything is written', async () => {
    const checked = await room.inspect(backup);
    room.files.leaveFree(100);
    const refusal = { reason: expect.stringContaining('not enough space') };
    await expect(room.store.inspectBackup(checked.path)).rejects.toMatchObject(refusal);
    await expect(room.store.importAll(checked)).rejects.toMatchObject(refusal);
  });

  test('a disk that fills midway says so and keeps the old library', async () => {
    room.files.beforeCall = (method) => method === 'writeBase64' && room.files.leaveFree(3);
    await expect(room.restore(backup)).rejects.toThrow(StorageFull);
    expect(room.titles()).toEqual(['Already Here']);
    expect(room.coverFiles()).toHaveLength(1);
  });

  test('a file that changed or went after it was checked restores nothing', async () => {
    const checked = await room.inspect(backup);
    room.files.putInCache('picked', JSON.stringify({ ...JSON.parse(backup), covers: [] }));
    await expect(room.store.importAll(checked)).rejects.toMatchObject({ problem: 'damaged' });
    await room.files.remove(checked.path);
    await expect(room.store.importAll(checked)).rejects.toMatchObject({ problem: 'unopened' });
    expect(room.titles()).toEqual(['Already Here']);
  });

  test('an Undo from before the restore cannot touch the new library', async () => {
    const { undo } = await source.store.deleteShelf(made.shelf.id, null);
    await source.restore(backup);
    await expect(undo()).rejects.toThrow('The library has been replaced');
  });
});
