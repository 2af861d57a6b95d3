import { seededIds } from '../../fakes/seededIds';
import { Classroom } from '../support/Classroom';
import { furnish } from '../support/furnish';

let backup, wholeNew;
beforeAll(async () => {
  const source = await Classroom.onFake({ newId: seededIds('another tablet') });
  await furnish(source);
  backup = await source.backUp();
  wholeNew = await source.belongings();
});

/** Runs `work` once for each file and database call that it makes, failing from that call. */
async function interruptEverywhere(fails, work, check) {
  for (let failAt = 0, calls = 1; failAt <= calls; failAt++) {
    const room = await Classroom.onSqlite();
    await room.lend(
      await room.addBook('Old', { photo: 'old photo' }),
      await room.addStudent('Ana'),
    );
    const wholeOld = await room.belongings();

    calls = 0;
    room.files.beforeCall = room.database.beforeCall = () => {
      if (fails(calls++, failAt)) throw new Error('EIO: i/o error');
    };
    const [{ status }] = await Promise.allSettled([work(room)]);
    room.files.failOn(null);
    await room.restart();

    await check(room, status === 'fulfilled', wholeOld);
    expect(room.files.pathsUnder('/app')).toHaveLength((await room.store.counts()).covers);
  }
}

describe.each([
  ['one call fails', (call, failAt) => call === failAt],
  ['the app dies at a call', (call, failAt) => call >= failAt],
])('wherever %s, a restart finds no stray file', (_, fails) => {
  test('and a restore has left the library wholly old or wholly new, as it reported', async () => {
    const outcomes = [];
    await interruptEverywhere(
      fails,
      (room) => room.restore(backup),
      async (room, succeeded, wholeOld) => {
        outcomes.push(succeeded);
        expect(await room.belongings()).toEqual(succeeded ? wholeNew : wholeOld);
      },
    );
    expect(outcomes.length).toBeGreaterThan(30);
    expect(new Set(outcomes)).toEqual(new Set([false, true]));
  });

  test('and a reset has left the library whole or empty, as it reported', async () => {
    const empty = await (await Classroom.onFake()).belongings();
    await interruptEverywhere(
      fails,
      (room) => room.store.reset(),
      async (room, succeeded, wholeOld) => {
        expect(await room.belongings()).toEqual(succeeded ? empty : wholeOld);
      },
    );
  });
});
