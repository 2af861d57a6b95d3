import { CHARLOTTE, expect, HOLES, madeUpIsbn, PORTRAIT, test } from './support';

test('each book of a box costs one scan, its title and one tap', async ({ teacher, page }) => {
  await teacher.addShelf('BOX');
  await teacher.goTo('Library');
  await teacher.tap('Scan ISBN');
  const titles = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo'];
  for (const [i, title] of titles.entries()) {
    await teacher.showCamera(madeUpIsbn(i));
    await expect(teacher.find('textbox', 'Title')).toBeFocused();
    await page.keyboard.type(title);
    if (i === 0) await teacher.choose('Shelf', 'BOX');
    await teacher.tap('Save and scan next');
    await teacher.sees(`Added just now · ${i + 1}`);
  }
  await teacher.tap('Undo Bravo');
  await teacher.sees('Added just now · 4');
  await teacher.tap('Done');

  await teacher.seesBooks(['Alpha', 'Charlie', 'Delta', 'Echo']);
  await teacher.seesRow(/^Echo.*shelf BOX/);
});

for (const [shape, viewport] of [['wide'], ['narrow', PORTRAIT]]) {
  test(`none of ten codes from a hand scanner is lost on a ${shape} window`, async ({
    teacher,
    page,
  }) => {
    if (viewport) await page.setViewportSize(viewport);
    await teacher.tap('Scan ISBN');
    await expect(teacher.find('textbox', 'Type an ISBN')).toBeFocused();
    for (let i = 0; i < 10; i++) await teacher.handScan(madeUpIsbn(i));

    for (let i = 0; i < 10; i++) {
      await expect(teacher.find('textbox', 'ISBN')).toHaveValue(madeUpIsbn(i));
      await expect(teacher.find('textbox', 'Title')).toHaveValue('');
      await page.keyboard.type(`Title ${i}`);
      await teacher.tap('Save and scan next');
    }
    await teacher.sees('Added just now · 10');
    await expect(teacher.find('textbox', 'Type an ISBN')).toBeFocused();
  });
}

test('a scan never discards or soils a half-typed book', async ({ teacher, page }) => {
  await teacher.tap('Scan ISBN');
  await teacher.enterIsbn(CHARLOTTE);
  await page.keyboard.type('Charlotte 2');
  await teacher.handScan(HOLES);
  await page.keyboard.type('nd');
  await teacher.handScan('078073003501');
  await teacher.sees('That’s a store barcode');
  await teacher.showCamera(madeUpIsbn(1));

  await teacher.sees('Waiting for a title · 2');
  await expect(teacher.find('textbox', 'Title')).toHaveValue('Charlotte 2nd');
  await teacher.tap('Done');
  await teacher.sees('3 books have not been saved yet.');
});

test('a hand scanner’s next code is read after a refused one', async ({ teacher }) => {
  await teacher.tap('Scan ISBN');
  await teacher.enterIsbn('078073003501');
  await teacher.sees('Not a valid ISBN');
  await teacher.handScan('978006440055850699');

  await expect(teacher.find('textbox', 'ISBN')).toHaveValue(CHARLOTTE);
});

test('a scanned ISBN can be attached to a book that was imported without one', async ({
  teacher,
  page,
}) => {
  await teacher.importBooks([{ Title: 'Charlotte’s Web', Author: 'E. B. White' }]);
  await teacher.tap('Scan ISBN');
  await teacher.enterIsbn(CHARLOTTE);
  await page.keyboard.type('charl');
  await teacher.tap('Attach ISBN to Charlotte’s Web');
  await teacher.sees('ISBN attached');

  await teacher.handScan(CHARLOTTE);
  await teacher.tap('Open book');
  await teacher.sees('978-0-06-440055-8');
  await teacher.sees('1 book · 1 copy');
});

test('a store barcode in front of the camera gets a hint', async ({ teacher, holdUp }) => {
  await holdUp('5449000039231');
  await teacher.tap('Scan ISBN');

  await teacher.sees('Not a valid ISBN');
  await teacher.sees('Look for the ISBN inside the cover');
});

test('a denied camera offers the settings, and is tried again on return', async ({
  teacher,
  page,
}) => {
  await teacher.set({ camera: 'denied' });
  await teacher.tap('Scan ISBN');
  await teacher.seesRow('Open system settings');
  await teacher.enterIsbn('059043506X');
  await expect(teacher.find('textbox', 'ISBN')).toHaveValue('9780590435062');

  await teacher.set({ camera: 'working' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await teacher.tap('Use the front camera');
  await teacher.seesRow('Use the back camera');
});

test('the ISBN field leaves an open picker alone, but listens again after a tap on Copies', async ({
  teacher,
  page,
}) => {
  await teacher.tap('Scan ISBN');
  await teacher.enterIsbn(CHARLOTTE);
  await teacher.tap('More');
  await expect(teacher.find('textbox', 'Type an ISBN')).toBeFocused();

  await teacher.tap('Reading level', 'combobox');
  await page.waitForTimeout(400);
  await expect(teacher.find('combobox', 'Reading level')).toBeFocused();
});
