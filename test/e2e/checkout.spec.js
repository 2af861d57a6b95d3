import { CHARLOTTE, expect, HOLES, madeUpIsbn, numberedBooks, PORTRAIT, test } from './support';

test.beforeEach(async ({ teacher }) => {
  await teacher.importBooks([...numberedBooks(6), { Title: 'Holes', ISBN: HOLES, Copies: 3 }]);
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.goTo('Circulation');
});

for (const [shape, viewport] of [['wide'], ['narrow', PORTRAIT]]) {
  test(`on a ${shape} window, each child costs a name, the scans and one tap`, async ({
    teacher,
    page,
  }) => {
    if (viewport) await page.setViewportSize(viewport);
    await teacher.tap('Check out');
    await teacher.tap('Maya R.');
    await teacher.handScan(madeUpIsbn(1));
    await teacher.handScan(HOLES);
    await teacher.tap('Check out 2 books');
    await teacher.tap('Theo K.');
    await teacher.handScan(HOLES);
    await teacher.tap('Check out 1 book');
    await teacher.seesRow('Check out books');
    await teacher.tap('Done');

    await teacher.sees('3 out');
  });
}

test('a book held up for three seconds takes one copy', async ({ teacher, page, holdUp }) => {
  await holdUp(HOLES);
  await teacher.tap('Check out');
  await teacher.seesRow('Check out 1 book');
  await teacher.tap('Maya R.');
  await page.waitForTimeout(3000);
  await teacher.tap('Check out 1 book');
  await teacher.seesRow('Check out books');
  await teacher.tap('Done');

  await teacher.sees('1 out');
});

test('a book is found by search and lent until a chosen day, and Undo leaves no history', async ({
  teacher,
}) => {
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.type('Search by title or author', 'hol');
  await teacher.tap(/^Holes,/);
  await teacher.tap('Due Mar 15');
  await teacher.tap('Previous month');
  await expect(teacher.find('button', 'February 28, 2027')).toBeDisabled();
  await teacher.tap('Next month');
  await teacher.tap('March 4, 2027');
  await teacher.tap('Check out 1 book');
  await teacher.sees('“Holes” checked out to Maya R., due Mar 4');

  await teacher.tap('Undo');
  await teacher.tap('Remove Holes');
  await teacher.tap('Done');
  await teacher.openBook('Holes');
  await teacher.seesRow('Checkout history 0');
});

test('a sixth book brings a warning that the teacher can override', async ({ teacher }) => {
  await teacher.lend('Maya R.', ...[1, 2, 3, 4, 5].map(madeUpIsbn));
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.enterIsbn(HOLES);
  await teacher.sees('Maya R. would have 6 books out.');
  await teacher.tap('Check out anyway');

  await teacher.sees('“Holes” checked out to Maya R.');
});

test('"All copies out" names the holder, and one tap passes the book on', async ({ teacher }) => {
  await teacher.lend('Theo K.', madeUpIsbn(1));
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.enterIsbn(madeUpIsbn(1));
  await teacher.sees('All copies out');
  await expect(teacher.find('button', 'Check out books')).toBeDisabled();
  await teacher.tap('Return and lend, Theo K.');
  await teacher.sees('“Book 1” checked out to Maya R.');
  await teacher.tap('Done');

  await teacher.seesRow('Book 1, Maya R., due Mar 15');
  await teacher.sees('1 out · 0 overdue · 1 returned today');
});

test('an unknown ISBN is added with just a title and lent at once', async ({ teacher, page }) => {
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.handScan(CHARLOTTE);
  await page.keyboard.type('Charlotte’s Web');
  await teacher.handScan(HOLES);
  await teacher.tap('Check out 2 books');
  await teacher.sees('2 books checked out');
  await teacher.tap('Done');

  await teacher.seesRow('Charlotte’s Web, Maya R., due Mar 15');
});

test('an unknown ISBN goes to the imported book of that title, and makes no second one', async ({
  teacher,
  page,
}) => {
  await teacher.importBooks([{ Title: 'Charlotte’s Web', Copies: 2 }, { Title: 'Hoot' }]);
  await teacher.goTo('Circulation');
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.handScan(madeUpIsbn(99));
  await page.keyboard.type('hoo');
  await teacher.tap('It’s this one: Hoot');
  await teacher.seesRow('Remove Hoot');
  await teacher.handScan(CHARLOTTE);
  await page.keyboard.type('charlottes web');
  await teacher.tap('Check out 2 books');
  await teacher.sees('2 books checked out');
  await teacher.tap('Done');

  await teacher.goTo('Library');
  await teacher.type(/^Search/, CHARLOTTE);
  await teacher.seesRow(/^Charlotte’s Web.*1 of 2 in$/);
  await teacher.sees('1 of 9 books');
});

test('no scanned book leaves the screen unrecorded without a word', async ({ teacher }) => {
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.handScan(HOLES);
  await teacher.handScan(CHARLOTTE);
  await teacher.tap('Done');
  await teacher.tap('Keep editing');
  await teacher.tap('Check out 1 book');

  await teacher.sees('Already has · 1');
  await expect(teacher.find('textbox', 'Title of the new book')).toBeVisible();
});

test('the hand scanner is heard again after a tap on blank space', async ({ teacher, page }) => {
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await page.mouse.click(800, 600);

  await expect(teacher.find('textbox', 'Type an ISBN')).toBeFocused();
});
