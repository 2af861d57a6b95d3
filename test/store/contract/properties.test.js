import { CATALOG_ORDERS, toCatalogEntry } from '@bookcubby/rules';
import fc from 'fast-check';
import { BOTH_TABLES } from '../support/Classroom';
import { furnish } from '../support/furnish';
import { listedBooks } from '../support/listedBooks';
import { randomSteps, takeSteps } from '../support/randomOperations';

const ORDERS = Object.keys(CATALOG_ORDERS);
const LOANS_BEHIND = { Available: [], Retired: [], Out: ['Open'], Lost: ['Lost'] };

function expectFreshOrder(room, order) {
  const { books, copies } = room.library.records();
  const fresh = books
    .filter((book) => !book.deleted)
    .map((book) =>
      toCatalogEntry(
        book,
        copies.filter((copy) => copy.bookId === book.id),
      ),
    );
  expect(room.library.catalog(order)).toEqual(fresh.sort(CATALOG_ORDERS[order]));
}

describe.each(BOTH_TABLES)('random operations on %s', (_, open) => {
  function forRandomSteps(seed, check) {
    const property = fc.asyncProperty(randomSteps, async (steps) => {
      const room = await open();
      await furnish(room);
      await check(room, steps);
    });
    return fc.assert(property, { seed, numRuns: 20 });
  }

  test('keep a copy Out exactly when it has one open loan, and Lost likewise', () =>
    forRandomSteps(1, (room, steps) =>
      takeSteps(room, steps, () => {
        const { copies, loans } = room.library.records();
        const unreturnedOf = ({ id }) =>
          loans
            .filter((loan) => loan.copyId === id && loan.status !== 'Returned')
            .map((loan) => loan.status);
        expect(copies.map(unreturnedOf)).toEqual(copies.map((copy) => LOANS_BEHIND[copy.status]));
      }),
    ));

  test('leave in memory what a restart finds, and a file for each cover and no more', () =>
    forRandomSteps(2, async (room, steps) => {
      const openedAt = room.clock();
      await takeSteps(room, steps);
      expect(room.coverFiles()).toHaveLength((await room.store.counts()).covers);
      const before = room.inMemory();
      room.clock.set(openedAt);
      await room.restart();
      expect(room.inMemory()).toEqual(before);
    }));

  test('keep each order of the catalog equal to a fresh sort', () =>
    forRandomSteps(3, (room, steps) =>
      takeSteps(room, steps, (number) => expectFreshOrder(room, ORDERS[number % ORDERS.length])),
    ));

  test('make libraries that come back whole from a backup', () =>
    forRandomSteps(4, async (room, steps) => {
      await takeSteps(room, steps);
      const elsewhere = await open();
      await elsewhere.restore(await room.backUp());
      expect(await elsewhere.belongings()).toEqual(await room.belongings());
    }));
});

test.each(BOTH_TABLES)(
  'the catalog on %s stays in order when hundreds of books arrive',
  async (_, open) => {
    const room = await open();
    for (const count of [10, 250, 350]) {
      await room.store.importBooks(listedBooks(count));
      for (const order of ORDERS) expectFreshOrder(room, order);
      room.clock.advanceDays(1);
    }
  },
);
