import { expect, numberedBooks, test } from './support';

test('an imported list is shelved in three taps', async ({ teacher }) => {
  await teacher.importBooks([
    ...numberedBooks(3, { Genre: 'Mystery' }),
    { Title: 'Inkheart', Genre: 'Fantasy' },
  ]);
  await teacher.goTo('Shelves');
  await teacher.tap('Review');
  await teacher.sees('Create shelves first');
  await teacher.tap('Make a shelf for each');
  await teacher.sees('0 → 3 copies');
  await teacher.tap('Apply All');
  await teacher.sees('4 books moved');
  await teacher.sees('All tidy');

  await teacher.tap('Undo');
  await teacher.sees('4 suggestions');
});

test('a dismissed bin stays as it is for 30 days', async ({ teacher, page }) => {
  await teacher.importBooks(numberedBooks(2, { Genre: 'Mystery', Shelf: 'MIXED' }));
  await teacher.addShelf('MYS', { genres: ['Mystery'] });
  await teacher.tap('Review');
  await teacher.tap('Dismiss these from MIXED');
  await teacher.sees('All tidy');

  await page.clock.setSystemTime('2027-03-31T09:00:00-04:00');
  await page.clock.fastForward('01:00');
  await teacher.sees('2 suggestions');
});

test('a shelf that is too full gives up only as many books as it must', async ({ teacher }) => {
  await teacher.importBooks(numberedBooks(3, { Genre: 'Mystery', Shelf: 'A' }));
  await teacher.addShelf('B', { genres: ['Mystery'], capacity: 5 });
  await teacher.tap(/^A,/);
  await teacher.tap('Edit');
  await teacher.type('Capacity', '2');
  await teacher.tap('Mystery', 'checkbox');
  await teacher.tap('Save shelf');
  await teacher.sees('3 of 2 copies');
  await teacher.tap('Back');
  await teacher.tap('Review');

  await teacher.sees('A is too full');
  await teacher.sees('3 → 2 of 2 copies');
});

test('a shelf code must be short and its own', async ({ teacher }) => {
  await teacher.addShelf('MYS');
  await teacher.tap('Add Shelf');
  for (const [code, error] of [
    ['mys ', 'Another shelf has this code'],
    ['MYSTERIES', 'Use 8 characters or fewer'],
  ]) {
    await teacher.type('Code', code);
    await teacher.tap('Save shelf');
    await teacher.sees(error);
  }
});

test('a shelf with books is deleted only once they have somewhere to go', async ({ teacher }) => {
  await teacher.importBooks(numberedBooks(2, { Shelf: 'OLD' }));
  await teacher.addShelf('NEW');
  await teacher.tap(/^OLD,/);
  await teacher.tap('Delete');
  await expect(teacher.find('button', 'Move and delete')).toBeDisabled();
  await teacher.choose('Move its books to', 'NEW');
  await teacher.tap('Move and delete');

  await teacher.seesRow(/^NEW,.*2 books/);
  await teacher.sees('1 shelf');
});
