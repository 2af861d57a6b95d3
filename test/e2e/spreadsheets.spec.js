import { CHARLOTTE, expect, numberedBooks, PHONE, test } from './support';
import { toCsv } from './support/Librarian';

const UNTIDY = `Room 12 library

Title;Author;ISBN;Level
Holes;Sachar, Louis;9,78044E+12;V
Holes;Sachar, Louis;;V
;Nobody;;
Esperanza Rising;Muñoz Ryan, Pam;;M`;

const pick = (teacher, content, name = 'books.csv') =>
  teacher.pickFile(/^Import a spreadsheet/, name, content);

test('the preview accounts for every row, and a second import adds nothing', async ({
  teacher,
}) => {
  await pick(teacher, UNTIDY);
  await teacher.sees('2 new books · 3 copies');
  for (const [part, row] of [
    ['Extra copies 1', 'Row 5'],
    ['Skipped 1', 'Row 6'],
    ['Warnings 1', 'Row 4'],
  ]) {
    await teacher.tap(part, 'checkbox');
    await teacher.sees(new RegExp(`^${row}$`));
  }
  await teacher.tap('Import 2 books');
  await teacher.seesRow('Holes, Louis Sachar, no shelf, 2 of 2 in');

  await teacher.tap('Library menu');
  await pick(teacher, UNTIDY);
  await expect(teacher.find('checkbox', 'Already here 3')).toBeVisible();
  await expect(teacher.find('button', 'Import 0 books')).toBeDisabled();
});

test('an import can be undone, with the genres and shelves that it made', async ({ teacher }) => {
  await pick(teacher, toCsv([{ Title: 'Holes', Genre: 'Mystery', Shelf: 'M' }]));
  await teacher.tap('Import 1 book');
  await teacher.tap('Undo');

  await teacher.sees('No books yet');
  await teacher.goTo('Shelves');
  await teacher.sees('No shelves yet');
});

test('a long import can be cancelled, and leaves nothing', async ({ teacher, page }) => {
  await pick(teacher, toCsv(numberedBooks(20_000)));
  await teacher.seesRow('Import 20,000 books');
  // Taps Cancel the moment that the progress shows, however fast the machine is.
  await page.evaluate(() => {
    new MutationObserver(() => {
      if (document.querySelector('[role=progressbar]'))
        document.querySelector('[aria-label=Cancel]').click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await teacher.tap('Import 20,000 books');
  await teacher.seesRow('Import 20,000 books');

  await teacher.restart();
  await teacher.sees('No books yet');
});

test('on a phone, the encoding and the columns can be changed', async ({ teacher, page }) => {
  await page.setViewportSize(PHONE);
  await pick(teacher, Buffer.from('Blue,Caf\x8E Stories\nBlue,Holes\n', 'latin1'));
  await teacher.tap('Columns');
  await teacher.choose('Text encoding', 'Western (Mac)');
  await teacher.choose('Column A', 'Shelf');
  await teacher.choose('Column B', 'Title');
  await teacher.tap('Import 2 books');

  await teacher.seesRow('Café Stories, Unknown author, shelf Blue, 1 of 1 in');
});

test('an old .xls says how to resave it, and another file can be chosen', async ({ teacher }) => {
  await pick(teacher, Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'), 'books.xls');
  await teacher.sees('.xlsx');

  await teacher.pickFile('Choose another file', 'books.csv', UNTIDY);
  await teacher.seesRow('Import 2 books');
});

test('an export holds the results, keeps formulas as text, and names no student', async ({
  teacher,
}) => {
  await teacher.importBooks([{ Title: '=1+1', ISBN: CHARLOTTE }, { Title: 'Holes' }]);
  await teacher.enroll('Maya R.');
  await teacher.lend('Maya R.', CHARLOTTE);
  await teacher.goTo('Library');
  await teacher.type(/^Search/, '=1');
  await teacher.tap('Library menu');
  const { name, content } = await teacher.receiveFile(/^Export these results/);

  expect(name).toBe('Bookcubby-catalog-2027-03-01.csv');
  expect(String(content)).not.toMatch(/Holes|Maya|(^|,)"?=1\+1/m);
  await teacher.tap('Library menu');
  await pick(teacher, content);
  await expect(teacher.find('checkbox', 'Already here 1')).toBeVisible();
});
