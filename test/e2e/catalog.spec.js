import { CHARLOTTE, expect, LANDSCAPE, numberedBooks, PHONE, PORTRAIT, test } from './support';

const BOOKS = [
  {
    Title: 'The Borrowers',
    Author: 'Mary Norton',
    Genre: 'Fantasy',
    Tags: 'classic',
    Shelf: 'F',
    Level: 5,
  },
  { Title: 'Book 10', Author: 'Søren Young', Genre: 'Fantasy' },
  { Title: 'Book 2', Author: 'Gabriel García Márquez', Genre: 'Mystery', Shelf: 'M' },
  { Title: 'Charlotte’s Web', Author: 'E. B. White', Tags: 'classic', ISBN: CHARLOTTE },
  { Title: '100% Wolf', Author: 'Jayne Lyons' },
];

test.beforeEach(({ teacher }) => teacher.importBooks(BOOKS));

test('search follows each keystroke across titles, authors, tags and ISBNs', async ({
  teacher,
}) => {
  for (const [query, titles] of [
    ['marquez garcia', ['Book 2']],
    ['SOREN', ['Book 10']],
    ['lassi', ['The Borrowers', 'Charlotte’s Web']],
    ['0-06-440055-7', ['Charlotte’s Web']],
    ['%', ['100% Wolf']],
  ]) {
    await teacher.type(/^Search/, query);
    await teacher.seesBooks(titles);
  }
  await teacher.type(/^Search/, 'zzz');
  await teacher.tap('Show all books');
  await teacher.seesBooks(['100% Wolf', 'Book 2', 'Book 10', 'The Borrowers', 'Charlotte’s Web']);
});

test('filters combine, and each counts what the others leave', async ({ teacher }) => {
  await teacher.tap('Genre');
  await teacher.tap('Fantasy 2', 'checkbox');
  await teacher.tap('Done');
  await teacher.tap('Tag');
  await teacher.tap('classic 1', 'checkbox');
  await teacher.tap('Done');
  await teacher.seesBooks(['The Borrowers']);

  await teacher.tap('Clear filters');
  await teacher.tap('Needs details 4');
  await teacher.tap('No genre 2', 'checkbox');
  await teacher.tap('Done');
  await teacher.seesBooks(['100% Wolf', 'Charlotte’s Web']);
});

test('the sort and the view are remembered', async ({ teacher }) => {
  await teacher.tap('Sort: Title');
  await teacher.tap('Author', 'radio');
  await teacher.tap('Show as grid');
  await teacher.seesRow('Show as list');
  await teacher.restart();

  await teacher.seesRow('Show as list');
  await teacher.seesBooks(['100% Wolf', 'Book 2', 'The Borrowers', 'Charlotte’s Web', 'Book 10']);
});

test('the letter index jumps, an edit keeps the place, and a search goes to the top', async ({
  teacher,
}) => {
  await teacher.importBooks([...numberedBooks(300, { Author: 'Anon' }), { Title: 'Wonder' }]);
  await teacher.tap('Jump to W');
  await teacher.tap(/^Wonder/);
  await teacher.tap('Edit');
  await teacher.tap('More');
  await teacher.tap('Save');
  await expect(teacher.find('button', /^Wonder/)).toBeInViewport();

  await teacher.type(/^Search/, 'o');
  await expect(teacher.find('button', /^100% Wolf/)).toBeInViewport();
});

test('on a phone, a book’s author, genre, tag and shelf lead to their books', async ({
  teacher,
  page,
}) => {
  await page.setViewportSize(PHONE);
  for (const [link, titles] of [
    ['Mary Norton', ['The Borrowers']],
    ['Fantasy', ['Book 10', 'The Borrowers']],
    ['classic', ['The Borrowers', 'Charlotte’s Web']],
    ['F', ['The Borrowers']],
  ]) {
    await teacher.tap(/^The Borrowers/);
    await teacher.tap(link);
    await teacher.seesBooks(titles);
  }
});

test('copies can be added, retired and brought back', async ({ teacher }) => {
  await teacher.openBook('Book 2');
  await teacher.tap('Add a copy');
  await teacher.tap('Copy 2, Available');
  await teacher.tap(/^Retire/);
  await teacher.seesRow(/^Book 2.*1 of 1 in$/);

  await teacher.tap('Copy 2, Retired');
  await teacher.tap(/^Bring back/);
  await teacher.seesRow(/^Book 2.*2 of 2 in$/);
});

test('turning the tablet keeps the open book and a half-typed form', async ({ teacher, page }) => {
  await teacher.openBook('Book 2');
  await page.setViewportSize(PORTRAIT);
  await expect(teacher.find('heading', 'Book 2')).toBeVisible();
  await page.setViewportSize(LANDSCAPE);
  await expect(teacher.find('heading', 'Book 2')).toBeVisible();

  await teacher.tap('Scan ISBN');
  await teacher.enterIsbn('0-590-43506-x');
  await teacher.type('Title', 'Half a tit');
  await page.setViewportSize(PORTRAIT);
  await expect(teacher.find('textbox', 'Title')).toHaveValue('Half a tit');
  await expect(teacher.find('textbox', 'ISBN')).toHaveValue('9780590435062');
});

test('a tapped cover stays in view as the detail pane narrows the grid', async ({ teacher }) => {
  await teacher.importBooks([
    ...numberedBooks(200),
    { Title: 'Hoot' },
    ...numberedBooks(60).map(({ Title }) => ({ Title: `Zoo ${Title}` })),
  ]);
  await teacher.tap('Show as grid');
  await teacher.seesRow('Show as list');
  await teacher.tap('Jump to H');
  await teacher.tap(/^Hoot/);

  await teacher.seesRow('Close details');
  await teacher.page.waitForTimeout(500);
  await expect(teacher.find('button', /^Hoot/)).toBeInViewport();
});
