import { Refusal, StorageFull } from '@bookcubby/store';
import { BOTH_TABLES, Classroom } from '../support/Classroom';
import { furnish } from '../support/furnish';

async function restoredElsewhere(backup) {
  const room = await Classroom.onFake();
  await room.restore(backup);
  return room;
}

describe.each(BOTH_TABLES)('exporting a backup on %s', (_, open) => {
  let room, made;
  beforeEach(async () => {
    room = await open();
    made = await furnish(room);
  });
  const cached = () => room.files.pathsUnder(room.files.cacheDir);

  test('the file is ASCII JSON with a version, every loan and the covers as base64', async () => {
    const text = await room.backUp();
    const backup = JSON.parse(text);
    expect(text).toMatch(/^[\n -~]+$/);
    expect(backup).toMatchObject({
      format: 'bookcubby-backup',
      version: 1,
      settings: { loanDays: 21 },
    });
    expect(backup.loans.map((loan) => loan.status).sort()).toEqual(['Lost', 'Open', 'Returned']);
    expect(backup.covers).toContainEqual({ name: made.holes.coverUri, data: btoa('a desert') });
  });

  test('the PIN and this tablet’s other choices are not in it', async () => {
    expect(await room.backUp()).not.toMatch(/"pin"|"7391"|appearance|coverFolder/);
  });

  test('the shared file has the local date in its name, and stays until the next replaces it', async () => {
    await room.backUp();
    room.clock.set('2027-02-01T23:30');
    await room.backUp();
    expect(cached()).toEqual([expect.stringMatching(/\/Bookcubby-backup-2027-02-01\.json$/)]);
  });

  test('sharing it records the backup, until there is a change that a backup would hold', async () => {
    const now = room.clock().toISOString();
    expect(await room.store.exportAll(async () => true)).toBe(true);
    await room.store.setDevice({ catalogView: 'grid' });
    expect(await room.saved()).toMatchObject({
      settings: { lastBackupAt: now },
      device: { unsavedSince: null },
    });
    await room.store.setLoanDays(7);
    expect(room.library.device.unsavedSince).toBe(now);
  });

  test('closing the share sheet changes nothing and leaves no file', async () => {
    const before = await room.saved();
    expect(await room.store.exportAll(async () => false)).toBe(false);
    expect([await room.saved(), cached()]).toEqual([before, []]);
  });

  test('a cancel, a failed share, a failed read and a full disk each leave no file and no date', async () => {
    const error = new Error('stopped');
    await expect(
      room.backUp((fraction) => (fraction ? Promise.reject(error) : undefined)),
    ).rejects.toBe(error);
    await expect(room.store.exportAll(() => Promise.reject(error))).rejects.toBe(error);
    room.files.failOn('readBase64', error);
    await expect(room.backUp()).rejects.toBe(error);
    room.files.failOn(null);
    room.files.leaveFree(500);
    await expect(room.backUp()).rejects.toThrow(StorageFull);
    expect([room.library.settings.lastBackupAt, cached()]).toEqual([null, []]);
  });

  test('a missing cover file costs only that cover', async () => {
    await room.files.remove(room.coverFiles().find((path) => path.endsWith(made.web.coverUri)));
    const restored = await restoredElsewhere(await room.backUp());
    expect([restored.photoOf(made.web), restored.photoOf(made.holes)]).toEqual([null, 'a desert']);
  });

  test('edits made meanwhile are not in the file, and still count as unsaved', async () => {
    const before = await room.belongings();
    const backup = await room.backUp(async (fraction) => {
      if (fraction > 0) return;
      await room.store.deleteBook(made.holes.id);
      await room.editBook(made.web, {}, room.photo('a newer photo'));
      await room.store.returnCopy(made.openLoan.id);
    });
    expect(await (await restoredElsewhere(backup)).belongings()).toEqual(before);
    expect(room.library.device.unsavedSince).not.toBeNull();
    expect(room.coverFiles()).toHaveLength(1);
  });

  test('a double tap shares two whole files', async () => {
    for (const backup of await Promise.all([room.backUp(), room.backUp()])) {
      expect((await room.inspect(backup)).counts.covers).toBe(2);
    }
  });

  test('with the largest covers, progress only rises and no file call passes 1 MB', async () => {
    for (const title of ['A', 'B', 'C'])
      await room.addBook(title, { photo: Buffer.alloc(720_000, `${title}ÿ`) });
    const before = await room.belongings();
    const [sizes, steps] = [[], []];
    room.files.beforeCall = (_method, _path, data = '') => sizes.push(data.length);
    await room.restore(await room.backUp((fraction) => void steps.push(fraction)));

    expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
    expect(new Set(steps).size).toBeGreaterThan(3);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
    expect(await room.belongings()).toEqual(before);
  });

  test('a file that could not be restored is never offered', async () => {
    const tags = Array.from({ length: 3000 }, (_, i) => `${i}${'é'.repeat(115)}`);
    await room.addBook('Overtagged', { tags });
    const share = jest.fn();
    await expect(room.store.exportAll(share)).rejects.toThrow(Refusal);
    expect(share).not.toHaveBeenCalled();
  });
});
