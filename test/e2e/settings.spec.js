import { expect, test } from './support';

test.beforeEach(async ({ teacher }) => {
  await teacher.importBooks([{ Title: 'Holes' }]);
  await teacher.goTo('Settings');
});

test('a backup is shown beside what it will replace, with "Back up first"', async ({ teacher }) => {
  const older = await teacher.receiveFile(/^Export a backup/);
  await teacher.importBooks([{ Title: 'Hoot' }]);
  await teacher.goTo('Settings');
  await teacher.pickFile(
    /^Import a backup/,
    older.name,
    JSON.stringify(JSON.parse(older.content), null, 2),
  );
  await expect(teacher.find('group', 'Books: 2 on this tablet, 1 in the backup')).toBeVisible();

  const newer = await teacher.receiveFile(/^Back up first/);
  expect(JSON.parse(newer.content).books).toHaveLength(2);
  await teacher.tap('Replace my library');
  await teacher.seesBooks(['Holes']);
});

test('a cut-off or foreign file changes nothing, and the cause is named', async ({ teacher }) => {
  const { name, content } = await teacher.receiveFile(/^Export a backup/);
  await teacher.pickFile(/^Import a backup/, name, content.subarray(0, -40));
  await teacher.sees('Backup could not be read');
  await teacher.sees('The file is cut off');

  await teacher.pickFile('Choose another file', 'list.csv', 'Title\nHoot');
  await teacher.sees('not a Bookcubby backup');
  await teacher.restart();
  await teacher.seesBooks(['Holes']);
});

test('a reminder comes after 14 days of unsaved changes, and goes with a backup', async ({
  teacher,
  page,
}) => {
  await page.clock.setSystemTime('2027-03-14T09:00:00-04:00');
  await teacher.restart();
  await teacher.seesNo('Time for a backup');

  await page.clock.fastForward('24:00:00');
  await teacher.receiveFile('Back up now');
  await teacher.seesNo('Time for a backup');
});

test('the chosen appearance outlasts a restart', async ({ teacher }) => {
  await teacher.goTo('Dark');
  await expect(teacher.find('tab', 'Dark')).toHaveAttribute('aria-selected', 'true');
  await teacher.restart();

  await expect(teacher.find('heading', 'Library')).toHaveCSS('color', 'rgb(242, 242, 242)');
});
