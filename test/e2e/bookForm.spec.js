import { CHARLOTTE, expect, PHONE, test } from './support';

test('every field is saved, with a genre and a shelf made on the way', async ({
  teacher,
  page,
}) => {
  await teacher.tap('Add Book');
  for (const [field, keys] of [
    ['Title', 'Bunnicula\n'],
    ['Authors', 'Deborah Howe\nJames Howe\n\n'],
    ['Tags', 'funny,dogs'],
  ]) {
    await expect(teacher.find('textbox', field)).toBeFocused();
    await page.keyboard.type(keys);
  }
  await teacher.tap('New genre');
  await teacher.type('Genre name', 'Mystery');
  await teacher.tap('Add genre');
  await teacher.tap('New shelf');
  await teacher.type('Code', 'MYS');
  await teacher.type('Label', 'Blue bin');
  await teacher.tap('Save shelf');
  await teacher.choose('Reading level', '4');
  await teacher.tap('More');
  await teacher.type('Notes', '<b>Signed</b>');
  await teacher.tap('Save');

  await teacher.seesRow('Bunnicula, Deborah Howe, James Howe, shelf MYS, 2 of 2 in');
  for (const fact of ['Mystery', 'MYS · Blue bin', '4 of 10', 'funny', 'dogs', '<b>Signed</b>']) {
    await expect(teacher.find('region', 'Book Detail')).toContainText(fact);
  }
});

test('each mistake is shown beside its field', async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Charlotte’s Web', ISBN: CHARLOTTE }]);
  await teacher.tap('Add Book');
  await teacher.type('ISBN', '078073003501');
  await teacher.tap('Save');
  await teacher.sees('Enter a title');
  await teacher.sees('Not a valid ISBN');

  await teacher.type('Title', 'Other');
  await teacher.type('ISBN', 'ISBN 0-06-440055-7');
  await teacher.tap('Save');
  await teacher.sees('“Charlotte’s Web” already has this ISBN');

  await teacher.type('ISBN', '');
  await teacher.type('Copies', '51');
  await teacher.tap('Save');
  await teacher.sees('Use a whole number from 1 to 50');
});

test('a double tap on Save makes one book', async ({ teacher }) => {
  await teacher.tap('Add Book');
  await teacher.type('Title', 'Holes');
  await teacher.find('button', 'Save').dblclick();

  await teacher.sees('1 book · 1 copy');
});

test('a full disk keeps what was typed, for another try', async ({ teacher }) => {
  await teacher.tap('Add Book');
  await teacher.type('Title', 'Holes');
  await teacher.set({ databaseFull: true });
  await teacher.tap('Save');
  await teacher.sees('storage is full');

  await teacher.set({ databaseFull: false });
  await teacher.tap('Save');
  await teacher.seesBooks(['Holes']);
});

test('typed text is not dropped without a question', async ({ teacher }) => {
  await teacher.tap('Add Book');
  await teacher.type('Tags', 'half a ta');
  await teacher.tap('Cancel');
  await teacher.tap('Keep editing');
  await expect(teacher.find('textbox', 'Tags')).toHaveValue('half a ta');

  await teacher.tap('Cancel');
  await teacher.tap('Discard');
  await teacher.sees('No books yet');
});

test('authors and tags complete from the catalog', async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Holes', Author: 'Louis Sachar', Tags: 'friendship' }]);
  await teacher.tap('Add Book');
  await teacher.type('Title', 'Small Steps');
  await teacher.type('Authors', 'sach');
  await teacher.tap('Louis Sachar 1');
  await teacher.type('Tags', 'fri');
  await teacher.tap('friendship 1');
  await teacher.tap('Save');

  await teacher.type(/^Search/, 'louis friendship');
  await teacher.seesBooks(['Holes', 'Small Steps']);
});

test('on a phone, saving shows the book, and deleting it goes back to the Library', async ({
  teacher,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await teacher.tap('Add Book');
  await teacher.type('Title', 'Hole');
  await teacher.tap('Save');
  await teacher.tap('Edit');
  await teacher.type('Title', 'Holes');
  await teacher.tap('Save');
  await expect(teacher.find('heading', 'Holes')).toBeVisible();

  await teacher.tap('Edit');
  await teacher.tap('Delete');
  await teacher.sees('Delete “Holes”?');
  await teacher.tap('Delete');
  await teacher.sees('No books yet');
});
