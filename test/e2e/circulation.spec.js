import { CHARLOTTE, expect, HOLES, madeUpIsbn, test } from './support';

test.beforeEach(async ({ teacher }) => {
  await teacher.importBooks([
    { Title: 'Holes', ISBN: HOLES, Copies: 2, Shelf: 'MYS' },
    { Title: 'Charlotte’s Web', ISBN: CHARLOTTE, Shelf: 'ANI' },
  ]);
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.lend('Maya R.', HOLES);
});

test('a loan is extended by the loan period, three times at most', async ({ teacher, page }) => {
  await teacher.goTo('Settings');
  await teacher.type('Loan period in days', '');
  await page.keyboard.type('61\n');
  await teacher.sees('14 days');
  await teacher.sees('Use a whole number from 1 to 60');
  await teacher.type('Loan period in days', '7');
  await page.keyboard.press('Enter');
  await teacher.sees('7 days');
  await teacher.goTo('Circulation');

  for (const day of ['Mar 22', 'Mar 29', 'Apr 5']) {
    await teacher.tap(/^More for/);
    await teacher.tap(new RegExp(`^Extend To ${day}`));
    await teacher.seesRow(`Holes, Maya R., due ${day}`);
  }
  await teacher.tap(/^More for/);
  await expect(teacher.find('button', 'Extend 3 of 3 extensions used')).toBeDisabled();
});

test('a return is undone without a trace', async ({ teacher }) => {
  await teacher.tap('Return Holes, Maya R.');
  await teacher.sees('“Holes” returned. It goes on MYS.');
  await teacher.tap('Undo');

  await teacher.sees('1 out · 0 overdue · 0 returned today');
});

test('a lost copy is found on Book Detail', async ({ teacher }) => {
  await teacher.tap(/^More for/);
  await teacher.tap('Mark lost');
  await teacher.openBook('Holes');
  await teacher.seesRow(/^Holes.*1 of 1 in$/);
  await teacher.tap('Copy 1, Lost, Maya R.');
  await teacher.tap(/^Found/);

  await teacher.seesRow(/^Holes.*2 of 2 in$/);
});

test('an app left open overnight updates Overdue and Returned today', async ({ teacher, page }) => {
  await teacher.lend('Theo K.', CHARLOTTE);
  await teacher.tap(/^Return Charlotte/);
  await teacher.tap(/^More for Holes/);
  await teacher.tap('Edit due date');
  await teacher.tap('March 1, 2027');
  await teacher.sees('Due today');
  await teacher.sees('1 out · 0 overdue · 1 returned today');

  await page.clock.fastForward('15:00:01');
  await teacher.sees('1 out · 1 overdue · 0 returned today');
});

test('Quick Return asks whose copy it is without holding up the line', async ({ teacher }) => {
  await teacher.lend('Theo K.', HOLES, CHARLOTTE);
  await teacher.tap('Quick Return');
  await teacher.enterIsbn(HOLES);
  await teacher.handScan(CHARLOTTE);
  await teacher.sees(/Put it on\s*ANI/);

  await teacher.tap('Return, Theo K.');
  await teacher.sees(/Put it on\s*MYS/);
  await teacher.handScan(CHARLOTTE);
  await teacher.sees('“Charlotte’s Web” isn’t checked out.');
  await teacher.handScan(madeUpIsbn(1));
  await teacher.sees('This barcode isn’t in the catalog.');

  await teacher.tap('Undo Charlotte’s Web');
  await teacher.tap('Done');
  await teacher.seesRow(/^Holes, Maya R./);
  await teacher.sees('2 out · 0 overdue · 1 returned today');
});

test('Quick Return offers Found for a lost book', async ({ teacher }) => {
  await teacher.tap(/^More for/);
  await teacher.tap('Mark lost');
  await teacher.sees('“Holes” marked lost');
  await teacher.tap('Quick Return');
  await teacher.enterIsbn(HOLES);
  await teacher.tap('Found, Maya R.');

  await teacher.sees('Returned just now · 1');
});

test('a double tap on Return does not also return the row that slides up', async ({ teacher }) => {
  await teacher.lend('Theo K.', CHARLOTTE);
  // With the clock stopped, two taps are a double tap however slow the machine.
  await teacher.page.clock.setFixedTime('2027-03-01T10:00:00-05:00');
  await teacher.find('button', /^Return Holes/).dblclick({ delay: 50 });
  await teacher.sees('“Holes” returned');

  await teacher.restart();
  await teacher.goTo('Circulation');
  await teacher.sees('1 out · 0 overdue · 1 returned today');
});

test('Quick Return counts each scan of a class set', async ({ teacher }) => {
  await teacher.lend('Theo K.', HOLES);
  await teacher.tap('Quick Return');
  await teacher.enterIsbn(HOLES);
  await teacher.handScan(HOLES);
  await teacher.sees('2 scans');
  await teacher.tap('Return, Theo K.');
  await teacher.tap('Return, Maya R.');

  await teacher.sees('Returned just now · 2');
});

test('Quick Return learns the ISBN of a book that was lent without one', async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Hoot' }]);
  await teacher.openBook('Hoot');
  await teacher.tap('Check out');
  await teacher.tap('Theo K.');
  await teacher.tap('Check out 1 book');
  await teacher.sees('checked out to Theo K.');
  await teacher.tap('Done');
  await teacher.goTo('Circulation');
  await teacher.tap('Quick Return');
  await teacher.enterIsbn(madeUpIsbn(1));
  await teacher.tap('Return Hoot, Theo K.');
  await teacher.sees('Returned just now · 1');

  await teacher.enterIsbn(madeUpIsbn(1));
  await teacher.sees('“Hoot” isn’t checked out.');
});
