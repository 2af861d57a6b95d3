import { buildBundle } from '../../dev/preview/withPreview';
import { sampleIsbn } from '../../dev/sample/isbns';
import { test } from './support';
import { Librarian } from './support/Librarian';

const DEVELOPMENT = `${process.env.PREVIEW_ORIGIN}/`;

// React and React Native warn only in a development build, and the page fixture fails on a warning.
test('the development preview runs with a clean console, and keeps the sample apart', async ({
  page,
}) => {
  test.slow();
  await buildBundle(DEVELOPMENT);
  const teacher = new Librarian(page);
  await teacher.open(`${DEVELOPMENT}?sample`);
  for (const tab of ['Students', 'Circulation', 'Shelves', 'Settings']) await teacher.goTo(tab);
  await teacher.openBook('Because of Winn-Dixie');
  await teacher.tap('Move shelf');
  await teacher.tap(/^ADV/, 'radio');
  await teacher.tap('Edit');
  await teacher.pickCover();
  await teacher.seesRow('Change cover');
  await teacher.tap('Save');
  await teacher.tap('Scan ISBN');
  await teacher.showCamera(sampleIsbn('Holes'));
  await teacher.seesRow('Add a copy');

  await teacher.open(DEVELOPMENT);
  await teacher.sees('No books yet');
});
