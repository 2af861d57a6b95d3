import { expect, test } from './support';

test.beforeEach(async ({ teacher }) => {
  await teacher.tap('Add Book');
  await teacher.type('Title', 'Holes');
});

async function saveWithCover(teacher) {
  await teacher.pickCover();
  await teacher.seesRow('Change cover');
  await teacher.tap('Save');
  await teacher.seesBooks(['Holes']);
}

test('a large photo is kept as a 400×600 JPEG, also after a restart', async ({ teacher }) => {
  await saveWithCover(teacher);
  await teacher.restart();
  await teacher.openBook('Holes');

  const photo = teacher.find('region', 'Book Detail').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 400);
  await expect(photo).toHaveJSProperty('naturalHeight', 600);
  const [file] = await teacher.storedFiles();
  expect(file.toString('hex', 0, 3)).toBe('ffd8ff');
});

test('a book is kept when only its cover meets a full disk', async ({ teacher }) => {
  await teacher.pickCover();
  await teacher.seesRow('Change cover');
  await teacher.set({ filesFull: true });
  await teacher.tap('Save');

  await teacher.sees('saved without its new cover, because storage is full');
  await teacher.seesBooks(['Holes']);
  expect(await teacher.storedFiles()).toEqual([]);
});

test('a removed cover leaves no file', async ({ teacher }) => {
  await saveWithCover(teacher);
  await teacher.tap('Edit');
  await teacher.tap('Change cover');
  await teacher.tap('Remove cover');
  await teacher.tap('Save');

  await expect.poll(() => teacher.storedFiles()).toEqual([]);
});

test('an unreadable picture and a refusal each say so, and leave the book whole', async ({
  teacher,
}) => {
  await teacher.tap('Add cover');
  await teacher.pickFile('Choose from photo library', 'photo.jpg', 'not a picture');
  await teacher.sees('That picture could not be read');

  await teacher.set({ photosDenied: true });
  await teacher.tap('Add cover');
  await teacher.tap('Take a photo');
  await teacher.sees('Camera access is off');
  await teacher.tap('Save');
  await teacher.seesBooks(['Holes']);
});
