import { CHARLOTTE, expect, test } from './support';

const charlotte = (more) => ({
  Title: 'Charlotte’s Web',
  Author: 'E. B. White',
  ISBN: CHARLOTTE,
  ...more,
});

async function lendCharlotte(teacher) {
  await teacher.importBooks([charlotte()]);
  await teacher.enroll('Maya R.');
  await teacher.lend('Maya R.', CHARLOTTE);
}

test('acceptance 1: a new install is empty', async ({ teacher }) => {
  await teacher.sees('No books yet');
  await teacher.seesRow('Add Book');
  await teacher.seesRow('Scan ISBN');
  await teacher.goTo('Students');
  await teacher.sees('No students yet');
  await teacher.seesRow('Add Student');
  await teacher.goTo('Circulation');
  await teacher.sees('Nothing checked out');
});

test('acceptance 2: a book is added by scan, and is still there after a restart', async ({
  teacher,
  holdUp,
}) => {
  await holdUp(CHARLOTTE);
  await teacher.tap('Scan ISBN');
  await expect(teacher.find('textbox', 'Title')).toBeFocused();
  await expect(teacher.find('textbox', 'ISBN')).toHaveValue(CHARLOTTE);
  await teacher.type('Title', 'Charlotte’s Web');
  await teacher.type('Copies', '2');
  await teacher.tap('Save');
  await expect(teacher.find('region', 'Book Detail')).toContainText('978-0-06-440055-8');

  await teacher.restart();
  await teacher.type(/^Search/, 'charlottes');
  await teacher.seesRow('Charlotte’s Web, Unknown author, no shelf, 2 of 2 in');
});

test('acceptance 3: scanning a known ISBN adds a copy', async ({ teacher, holdUp }) => {
  await teacher.importBooks([charlotte({ Copies: 2 })]);
  await holdUp(CHARLOTTE);
  await teacher.tap('Scan ISBN');
  await teacher.seesRow('Open book');
  await teacher.tap('Add a copy');
  await teacher.sees('Copy 3 added');
  await teacher.tap('Done');

  await teacher.seesBooks(['Charlotte’s Web']);
  await teacher.seesRow(/3 of 3 in$/);
});

test('acceptance 4: a bad check digit opens no form, and scanning goes on', async ({ teacher }) => {
  await teacher.tap('Scan ISBN');
  await teacher.showCamera('9780064400559');
  await teacher.sees('Not a valid ISBN');
  await expect(teacher.find('textbox', 'Title')).toHaveCount(0);

  await teacher.showCamera(CHARLOTTE);
  await expect(teacher.find('textbox', 'ISBN')).toHaveValue(CHARLOTTE);
});

test('acceptance 5: a checkout marks the copy Out', async ({ teacher }) => {
  await teacher.importBooks([charlotte()]);
  await teacher.enroll('Maya R.');
  await teacher.openBook('Charlotte’s Web');
  await teacher.tap('Check out');
  await teacher.tap('Maya R.');
  await teacher.tap('Check out 1 book');
  await teacher.seesRow('Check out books');
  await teacher.tap('Done');

  await teacher.seesRow('Copy 1, Out, Maya R., due Mar 15');
  await teacher.seesRow(/0 of 1 in$/);
  await teacher.goTo('Circulation');
  await teacher.seesRow('Charlotte’s Web, Maya R., due Mar 15');
});

test('acceptance 6: a loan due yesterday is 1 day overdue', async ({ teacher }) => {
  await lendCharlotte(teacher);
  await teacher.tap(/^More for/);
  await teacher.tap('Edit due date');
  await teacher.tap('Previous month');
  await teacher.tap('February 28, 2027');

  await teacher.goTo('Overdue');
  await teacher.seesRow('Charlotte’s Web, Maya R., due Feb 28, 1 day overdue');
  await expect(teacher.find('tab', 'Circulation, 1 overdue')).toBeVisible();
});

test('acceptance 7: Quick Return takes a book back with one scan', async ({ teacher, holdUp }) => {
  await lendCharlotte(teacher);
  await holdUp(CHARLOTTE);
  await teacher.tap('Quick Return');
  await teacher.sees('From Maya R.');
  await teacher.tap('Done');

  await teacher.goTo('Returned today');
  await teacher.tap('Charlotte’s Web, Maya R., due Mar 15, Returned');
  await teacher.seesRow('Copy 1, Available');
  await teacher.tap(/^Checkout history/);
  await teacher.sees('Mar 1 · returned Mar 1');
});

test('acceptance 8: a perfect match scores 100, and a poor one is left out', async ({
  teacher,
}) => {
  await teacher.importBooks([
    { Title: 'Book A', Genre: 'Mystery', Level: 4, Tags: 'dogs' },
    { Title: 'Book B', Genre: 'Fantasy', Level: 9 },
  ]);
  await teacher.goTo('Students');
  await teacher.tap('Add Student');
  await teacher.type('Display name', 'Maya R.');
  await teacher.choose('Reading comfort level', '4');
  await teacher.tap('Mystery', 'checkbox');
  await teacher.type('Interests', 'dogs');
  await teacher.tap('Save');
  await teacher.tap('Find Books');

  await teacher.seesRow(/^Book A.*Genre: mystery, Likes dogs, Level fits$/);
  await teacher.seesNo('Book B');
  await teacher.tap(/^Score 100 for Book A/);
  await teacher.sees('80 of 80 points');
});

test('acceptance 9: a book with a copy out cannot be deleted', async ({ teacher }) => {
  await lendCharlotte(teacher);
  await teacher.openBook('Charlotte’s Web');
  await teacher.tap('Edit');
  await teacher.tap('Delete');
  await teacher.sees('1 copy is checked out to Maya R.');
  await teacher.tap('OK');
  await teacher.tap('Cancel');

  await teacher.seesBooks(['Charlotte’s Web']);
});

test('acceptance 10: applying a suggestion moves the book', async ({ teacher }) => {
  await teacher.importBooks([
    { Title: 'Holes', Genre: 'Mystery' },
    { Title: 'Inkheart', Genre: 'Fantasy' },
  ]);
  await teacher.addShelf('M', { genres: ['Mystery'] });
  await teacher.addShelf('F', { genres: ['Fantasy'] });
  await teacher.openBook('Holes');
  await teacher.tap('Move shelf');
  await teacher.tap('F', 'radio');
  await teacher.seesRow(/^Holes.*shelf F,/);

  await teacher.goTo('Shelves');
  await teacher.tap('Review');
  await teacher.sees('Mystery belongs on M.');
  await teacher.tap('Apply: move Holes to M');
  await teacher.goTo('Library');
  await teacher.seesRow(/^Holes.*shelf M,/);
});

test('acceptance 11: everything works offline, with no request made', async ({
  teacher,
  page,
  context,
}) => {
  await teacher.importBooks([charlotte()]);
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await context.setOffline(true);

  await teacher.goTo('Students');
  await teacher.tap('Add Student');
  await teacher.type('Display name', 'Maya R.');
  await teacher.tap('Save');
  await teacher.sees('Past loans · 0');
  await teacher.tap('Check out');
  await teacher.showCamera(CHARLOTTE);
  await teacher.tap('Check out 1 book');
  await teacher.seesRow('Check out books');
  await teacher.tap('Done');

  await teacher.sees('Current loans · 1');
  expect(requests).toEqual([]);
});

test('acceptance 12: a backup brings back every record and cover', async ({ teacher }) => {
  await teacher.importBooks([charlotte(), { Title: 'Holes' }, { Title: 'Él 🐶' }]);
  await teacher.enroll('Maya R.', 'Zoë M.');
  await teacher.lend('Zoë M.', CHARLOTTE);
  for (const [title, hue] of [
    ['Holes', 20],
    ['Charlotte’s Web', 200],
  ]) {
    await teacher.openBook(title);
    await teacher.tap('Edit');
    await teacher.pickCover(hue);
    await teacher.seesRow('Change cover');
    await teacher.tap('Save');
  }
  await teacher.goTo('Settings');
  const covers = await teacher.storedFiles();
  const backup = await teacher.receiveFile(/^Export a backup/);
  expect(backup.name).toBe('Bookcubby-backup-2027-03-01.json');
  await teacher.sees('Last backup: March 1, 2027');

  await teacher.tap(/^Reset the library/);
  await expect(teacher.find('button', 'Erase everything')).toBeDisabled();
  await teacher.type('Type RESET to confirm', 'RESET');
  await teacher.tap('Erase everything');
  await teacher.sees('The library has been reset');
  expect(await teacher.storedFiles()).toEqual([]);
  await teacher.goTo('Library');
  await teacher.sees('No books yet');

  await teacher.pickFile('Import a backup', backup.name, backup.content);
  await teacher.tap('Import this backup');
  await teacher.sees('Backup imported');
  await teacher.restart();
  await teacher.seesBooks(['Charlotte’s Web', 'Él 🐶', 'Holes']);
  expect(covers).toHaveLength(2);
  expect(await teacher.storedFiles()).toEqual(covers);
  await teacher.goTo('Students');
  await teacher.seesRow('Maya R.');
  await teacher.seesRow('Zoë M., 1 out');
});
