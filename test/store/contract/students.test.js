import { BLANK_STUDENT } from '@bookcubby/records';
import { BOTH_TABLES } from '../support/Classroom';
import { furnish } from '../support/furnish';

const roster = (...names) => names.map((displayName) => ({ ...BLANK_STUDENT, displayName }));

describe.each(BOTH_TABLES)('students on %s', (_, open) => {
  let room;
  beforeEach(async () => {
    room = await open();
  });
  const names = () => room.library.students().map((student) => student.displayName);

  test('a class is added at once, namesakes too, and listed by name', async () => {
    await room.store.addStudents(roster('Zoë', 'sam', 'Émile', 'Zoë'));
    expect(names()).toEqual(['Émile', 'sam', 'Zoë', 'Zoë']);
  });

  test('a roster with a blank name adds nobody', async () => {
    await expect(room.store.addStudents(roster('Sam', ' '))).rejects.toThrow('Enter a name');
    expect(names()).toEqual([]);
  });

  test('a student with a book out cannot be deleted, but one who lost a book can', async () => {
    const { zoe, sam } = await furnish(room);
    await expect(room.store.deleteStudent(zoe.id)).rejects.toThrow('still has “Charlotte’s Web”');
    await room.store.deleteStudent(sam.id);
    expect(names()).toEqual([zoe.displayName]);
  });

  test('deleting erases the whole profile and keeps the loans under Former student', async () => {
    const { zoe, web, openLoan } = await furnish(room);
    await room.store.returnCopy(openLoan.id);
    await room.store.deleteStudent(zoe.id);
    const history = await room.store.history({ bookId: web.id });
    expect(history.find(({ loan }) => loan.id === openLoan.id).student).toEqual({
      ...BLANK_STUDENT,
      id: zoe.id,
      displayName: 'Former student',
      active: false,
      deleted: true,
    });
  });

  test('neither a form left open nor an Undo brings a deleted student back', async () => {
    const sam = await room.addStudent('Sam');
    const { undo } = await room.store.saveStudent({ ...sam, notes: 'Shy' });
    await room.store.deleteStudent(sam.id);
    await expect(room.store.saveStudent(sam)).rejects.toThrow('no longer in the library');
    await expect(undo()).rejects.toThrow('can’t be undone');
  });

  test('there is no PIN until the teacher chooses four digits, and the lock survives a restart', async () => {
    expect(room.library.device.pin).toBeNull();
    await expect(room.store.setDevice({ pin: '123' })).rejects.toThrow('four digits');
    await room.store.setDevice({ pin: '0042', handedOverOn: '2027-01-07' });
    await room.restart();
    expect(room.library.device).toMatchObject({ pin: '0042', handedOverOn: '2027-01-07' });
  });
});
