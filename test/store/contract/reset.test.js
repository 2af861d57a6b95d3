import { BOTH_TABLES } from '../support/Classroom';
import { furnish } from '../support/furnish';

test.each(BOTH_TABLES)('a reset on %s leaves a new install, ready for use', async (_, open) => {
  const room = await open();
  const fresh = await room.saved();
  await furnish(room);
  await room.restore(await room.backUp());

  await room.store.reset();
  expect(await room.saved()).toEqual(fresh);
  expect(room.inMemory()).toEqual(fresh);
  expect(room.files.pathsUnder('/app')).toEqual([]);
  expect(room.photoOf(await room.addBook('Holes', { photo: 'anew' }))).toBe('anew');
});
