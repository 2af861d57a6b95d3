import { noChanges } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';
import { furnish } from '../support/furnish';

describe.each(BOTH_TABLES)('the tables of %s', (_, open) => {
  test.each([
    ['a second open loan', 'UNIQUE', 'loans', ({ openLoan }) => ['x', { ...openLoan, id: 'x' }]],
    ['a repeated ISBN', 'UNIQUE', 'books', ({ web }) => ['x', { ...web, id: 'x' }]],
    [
      'the loss of a genre in use',
      'FOREIGN KEY',
      'genres',
      ({ mystery }) => [mystery.id, undefined],
    ],
    [
      'a shelf for a missing genre',
      'FOREIGN KEY',
      'shelves',
      ({ shelf }) => [shelf.id, { ...shelf, genreIds: ['x'] }],
    ],
  ])('refuse %s, and the rest of the commit with it', async (_, kind, table, badChange) => {
    const room = await open();
    const made = await furnish(room);
    const before = await room.saved();
    const changes = { ...noChanges(), settings: { loanDays: 3, lastBackupAt: null } };
    changes.genres.set('sound', { id: 'sound', name: 'Poetry' });
    changes[table].set(...badChange(made));

    await expect(room.tables.commit(changes)).rejects.toThrow(`${kind} constraint failed`);
    expect(await room.saved()).toEqual(before);
  });
});
