import { Classroom } from '../support/Classroom';
import { furnish } from '../support/furnish';

const SECRETS = ['Wilhelmina', 'Billie', 'speech therapy', 'Room-Q7', 'axolotls'];

let room, student;
beforeEach(async () => {
  room = await Classroom.onSqlite();
  const { holes } = await furnish(room);
  student = await room.addStudent('Wilhelmina', {
    classGroup: 'Room-Q7',
    interests: ['axolotls'],
    notes: 'Has speech therapy. '.repeat(199),
  });
  for (let i = 0; i < 60; i++) await room.addStudent(`Classmate ${i}`, { notes: 'x'.repeat(300) });
  await room.store.saveStudent({ ...student, displayName: 'Billie' });
  await room.lendAndReturn(holes, student);
});

function foundInFile(texts) {
  const bytes = room.database.bytes();
  return texts.filter((text) => bytes.includes(text));
}

function failVacuum(sql) {
  if (sql === 'VACUUM') throw new Error('database or disk is full');
}

describe.each([
  ['with room to rewrite the file', () => {}],
  ['with no room to rewrite the file', failVacuum],
])('%s', (_, beforeCall) => {
  beforeEach(() => {
    room.database.beforeCall = beforeCall;
  });

  test('a deleted student’s names and notes are nowhere in the database’s bytes', async () => {
    await room.store.deleteStudent(student.id);
    expect(foundInFile([...SECRETS, 'Classmate'])).toEqual(['Classmate']);
  });

  test('after a reset no record and no PIN is in the database’s bytes', async () => {
    await room.store.reset();
    expect(foundInFile([...SECRETS, 'Classmate', 'Holes', 'Mystery', '7391', student.id])).toEqual(
      [],
    );
  });

  test('after a restore the replaced library is nowhere in the database’s bytes', async () => {
    await room.restore(await (await Classroom.onFake()).backUp());
    expect(foundInFile([...SECRETS, 'Classmate', 'Holes'])).toEqual([]);
  });
});
