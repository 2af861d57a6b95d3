import { expect, HOLES, PHONE, test } from './support';

test('a roster file is added, and same-named students are pointed out', async ({ teacher }) => {
  await teacher.goTo('Students');
  await teacher.tap('Add a class');
  await teacher.pickFile(
    'Import a roster file',
    'class.csv',
    'Last,First,Class\nRay,Maya,4A\nRay,Maya,4B\nKim,Theo,4B',
  );
  await expect(teacher.text('Same name')).toHaveCount(2);
  await teacher.tap('Add 3 students');
  await teacher.seesRow('Maya Ray, 4A, Same name');

  await teacher.tap('4B', 'checkbox');
  await teacher.type('Search by name', 'may');
  await expect(teacher.find('button', /^(Maya|Theo)/)).toHaveCount(1);
});

test('pasting a class again adds only the newcomer', async ({ teacher }) => {
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.tap('Add a class');
  await teacher.type('Names', 'Maya R.\ntheo k.\nIvy C.');
  await teacher.tap('Add 1 student');

  await teacher.sees('3 students');
});

test('the list can show who has no book', async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Holes', ISBN: HOLES }]);
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.lend('Maya R.', HOLES);
  await teacher.goTo('Students');
  await teacher.tap('No book 1', 'checkbox');

  await teacher.seesRow('Theo K.');
  await teacher.seesNo('Maya R.');
});

test('an inactive student cannot be lent to', async ({ teacher }) => {
  await teacher.enroll('Maya R.', 'Theo K.');
  await teacher.openStudent('Maya R.');
  await teacher.tap('Edit');
  await teacher.tap(/^Active/, 'switch');
  await teacher.tap('Save');
  await expect(teacher.find('button', 'Check out')).toBeDisabled();

  await teacher.goTo('Circulation');
  await teacher.tap('Check out');
  await teacher.seesRow('Theo K.');
  await teacher.seesNo('Maya R.');
});

test('a student is deleted only once their books are back, and leaves no name', async ({
  teacher,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await teacher.importBooks([{ Title: 'Holes', ISBN: HOLES }]);
  await teacher.enroll('Maya R.');
  await teacher.lend('Maya R.', HOLES);
  await teacher.openStudent('Maya R.');
  await teacher.tap('Edit');
  await teacher.tap('Delete');
  await teacher.sees('Maya R. still has “Holes”');
  await teacher.tap('OK');
  await teacher.tap('Cancel');

  await teacher.tap(/^Holes/);
  await teacher.tap('Return');
  await teacher.sees('Past loans · 1');
  await teacher.tap('Edit');
  await teacher.tap('Delete');
  await teacher.sees('Delete Maya R.?');
  await teacher.tap('Delete');
  await teacher.sees('No students yet');

  await teacher.openBook('Holes');
  await teacher.tap(/^Checkout history/);
  await teacher.sees('Former student');
});
