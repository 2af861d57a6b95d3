import { CHARLOTTE, expect, HOLES, madeUpIsbn, numberedBooks, test } from './support';

test.beforeEach(async ({ teacher }) => {
  await teacher.importBooks([...numberedBooks(6), { Title: 'Holes', ISBN: HOLES }]);
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.lend('Theo K.', HOLES);
  await teacher.tap('Check out');
  await teacher.tap('Hand to student');
  await teacher.type('New PIN', '2468');
  await teacher.type('Repeat PIN', '2468');
  await teacher.tap('Save PIN');
  await teacher.sees('Tap your name');
});

test('a student can borrow, but sees no tabs, overrides or other children’s loans', async ({
  teacher,
  page,
}) => {
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
  await teacher.tap('Theo K.');
  await teacher.seesNo('Holes');
  await teacher.tap('Not me');

  await teacher.tap('Maya R.');
  await teacher.handScan(HOLES);
  await teacher.handScan(CHARLOTTE);
  await teacher.sees('All copies out');
  await teacher.seesNo(/Theo|Title of the new book/);

  for (let i = 1; i <= 6; i++) await teacher.handScan(madeUpIsbn(i));
  await expect(teacher.find('button', 'Check out 6 books')).toBeDisabled();
  await teacher.tap('Remove Book 6');
  await teacher.tap('Check out 5 books');
  await teacher.sees('The rest are yours. Due back Mar 15.');
  await teacher.seesNo('Undo');
});

test('the lock outlasts a restart, and only the PIN lifts it', async ({ teacher }) => {
  await teacher.restart();
  await teacher.tap('Teacher');
  await teacher.type('PIN', '1234');
  await teacher.sees('That’s not the PIN');
  await teacher.type('PIN', '2468');

  await teacher.goTo('Settings');
  const { content } = await teacher.receiveFile(/^Export a backup/);
  expect(String(content)).not.toMatch(/"pin"|"2468"/);
});

test('the lock lapses at midnight', async ({ teacher, page }) => {
  await page.clock.fastForward('15:00:01');

  await expect(teacher.find('tab', 'Settings')).toBeVisible();
});

test('a teacher called over to help finds the child’s books still there', async ({ teacher }) => {
  await teacher.tap('Maya R.');
  await teacher.handScan(HOLES);
  await teacher.tap('Teacher');
  await teacher.type('PIN', '2468');

  await teacher.seesRow('Return and lend, Theo K.');
});

test('five wrong PINs bring a minute’s pause', async ({ teacher, page }) => {
  await teacher.tap('Teacher');
  for (const guess of ['0000', '1111', '2222', '3333', '4444', '2468'])
    await teacher.type('PIN', guess);
  await teacher.sees('Too many tries');

  await page.clock.fastForward('01:00');
  await teacher.type('PIN', '2468');
  await expect(teacher.find('tab', 'Settings')).toBeVisible();
});
