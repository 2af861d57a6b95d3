import { expect, madeUpIsbn, numberedBooks, test } from './support';

async function selectAll(teacher) {
  await teacher.goTo('Library');
  await teacher.tap('Select', 'checkbox');
  await teacher.tap(/^Select all/);
}

async function manage(teacher, kind) {
  await teacher.goTo('Library');
  await teacher.tap('Library menu');
  await teacher.tap(/^Manage/);
  await teacher.goTo(kind);
}

test('200 books are moved in one action, and moved back by Undo', async ({ teacher }) => {
  await teacher.importBooks(numberedBooks(200, { Shelf: 'OLD' }));
  await selectAll(teacher);
  await teacher.tap('Set shelf');
  await teacher.tap('New shelf');
  await teacher.type('Code', 'NEW');
  await teacher.tap('Save shelf');
  await teacher.sees('200 books moved to NEW');
  await teacher.seesRow(/^Book 1,.*shelf NEW/);

  await teacher.tap('Undo');
  await teacher.goTo('Shelves');
  await teacher.seesRow(/^OLD,.*200 books/);
});

test('a level and tags are changed on the results of a search only', async ({ teacher }) => {
  await teacher.importBooks([
    ...numberedBooks(2, { Tags: 'old' }),
    { Title: 'Holes', Tags: 'old' },
  ]);
  await teacher.type(/^Search/, 'book');
  await selectAll(teacher);
  await teacher.tap('Set level');
  await teacher.tap('3', 'radio');
  await teacher.sees('Level changed on 2 books');
  await selectAll(teacher);
  await teacher.tap('Set tags');
  await teacher.type('Add tags', 'fresh');
  await teacher.tap('old 2', 'checkbox');
  await teacher.tap('Change tags');
  await teacher.sees('Tags changed on 2 books');

  await teacher.type(/^Search/, 'old');
  await teacher.seesBooks(['Holes']);
  await teacher.type(/^Search/, 'fresh');
  await teacher.tap(/^Book 2/);
  await teacher.sees('3 of 10');
});

test('deleting many keeps and names the books that are out', async ({ teacher }) => {
  await teacher.importBooks(numberedBooks(3));
  await teacher.enroll('Maya R.');
  await teacher.lend('Maya R.', madeUpIsbn(2));
  await selectAll(teacher);
  await teacher.tap('Delete selected');
  await teacher.sees('Kept because a copy is checked out: “Book 2”');
  await teacher.tap('Delete');

  await teacher.seesBooks(['Book 2']);
});

test('shelves and students follow a merged genre', async ({ teacher }) => {
  await teacher.importBooks([
    { Title: 'Ember', Genre: 'Science Ficiton' },
    { Title: 'Wrinkle', Genre: 'Science Fiction' },
  ]);
  await teacher.addShelf('SF', { genres: ['Science Ficiton'] });
  await teacher.goTo('Students');
  await teacher.tap('Add Student');
  await teacher.type('Display name', 'Maya R.');
  await teacher.tap('Science Ficiton', 'checkbox');
  await teacher.tap('Save');

  await manage(teacher, 'Genres');
  await teacher.tap('Science Ficiton 1 book');
  await teacher.tap(/^Merge/);
  await teacher.tap(/^Science Fiction/, 'radio');
  await teacher.seesRow('Science Fiction 2 books');

  await teacher.restart();
  await teacher.goTo('Shelves');
  await teacher.seesRow(/^SF, Science Fiction,/);
  await teacher.openStudent('Maya R.');
  await expect(teacher.find('region', 'Student Detail')).toContainText('Science Fiction');
});

test('an author is renamed and a tag is deleted', async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Holes', Author: 'Louis Sacher', Tags: 'misc' }]);
  await manage(teacher, 'Authors');
  await teacher.tap(/^Louis Sacher/);
  await teacher.tap('Rename');
  await teacher.type('New name', 'Louis Sachar');
  await teacher.tap('Rename');
  await teacher.seesRow('Louis Sachar 1 book');

  await teacher.goTo('Tags');
  await teacher.tap(/^misc/);
  await teacher.tap('Delete');
  await teacher.sees('It comes off 1 book');
  await teacher.tap('Delete');
  await teacher.sees('No tags yet');
});
