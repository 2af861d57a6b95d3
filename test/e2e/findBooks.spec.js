import { expect, HOLES, test } from './support';

const matches = (teacher) => teacher.titlesOf(teacher.find('button', / in, /));

test.beforeEach(async ({ teacher }) => {
  await teacher.importBooks([
    { Title: 'Holes', ISBN: HOLES, Genre: 'Mystery', Level: 5, Tags: 'dogs' },
    { Title: 'Hoot', Genre: 'Mystery', Level: 9, Tags: 'dogs' },
    { Title: 'Inkheart', Genre: 'Fantasy', Level: 6 },
  ]);
  await teacher.enroll('Maya R.');
  await teacher.openStudent('Maya R.');
  await teacher.tap('Find Books');
});

async function likeMysteriesAndDogs(teacher) {
  await teacher.tap('Edit profile');
  await teacher.tap('Mystery', 'checkbox');
  await teacher.type('Interests', 'dog');
  await teacher.tap('dogs 2');
  await teacher.tap('Save');
}

test('a thin profile leads to the form, and a match leads to Checkout', async ({ teacher }) => {
  await teacher.sees('Add favorite genres and interests');
  await likeMysteriesAndDogs(teacher);
  await expect.poll(() => matches(teacher)).toEqual(['Holes', 'Hoot', 'Inkheart']);
  await teacher.seesRow(/^Hoot.*Much harder$/);

  await teacher.tap('Genre');
  await teacher.tap('Fantasy', 'checkbox');
  await teacher.tap('Done');
  await expect.poll(() => matches(teacher)).toEqual(['Inkheart']);
  await teacher.tap(/^Inkheart/);
  await teacher.tap('Check out 1 book');
  await teacher.sees('“Inkheart” checked out to Maya R.');
  await teacher.tap('Done');
  await teacher.sees('No books available');
});

test('a book read before is folded away with 20 points off, unless the filter is off', async ({
  teacher,
}) => {
  await likeMysteriesAndDogs(teacher);
  await teacher.lend('Maya R.', HOLES);
  await teacher.tap(/^Return Holes/);
  await teacher.goTo('Students');
  await expect.poll(() => matches(teacher)).toEqual(['Hoot', 'Inkheart']);
  await teacher.tap(/^Read before/);
  await teacher.seesRow(/^Score 75 for Holes/);

  await teacher.tap('Exclude already read', 'checkbox');
  await teacher.seesRow(/^Score 100 for Holes/);
  await teacher.seesRow(/^Holes.*Read before$/);
});

test('with no strong match every available book is shown, nearest level first', async ({
  teacher,
}) => {
  await teacher.tap('Edit profile');
  await teacher.choose('Reading comfort level', '1');
  await teacher.type('Interests', 'trains,');
  await teacher.sees('No book is tagged “trains” yet.');
  await teacher.tap('Save');

  await teacher.sees('No strong matches — showing all available');
  await expect.poll(() => matches(teacher)).toEqual(['Holes', 'Inkheart', 'Hoot']);
});

test('Book Detail names the readers that a book would suit', async ({ teacher }) => {
  await likeMysteriesAndDogs(teacher);
  await teacher.openBook('Holes');
  await teacher.tap('Lend to Maya R., score 100');
  await teacher.tap('Check out 1 book');
  await teacher.seesRow('Check out books');
  await teacher.tap('Done');

  await teacher.seesRow(/^Copy 1, Out/);
  await teacher.seesNo('Good fit for');
});
