import { Refusal } from '@bookcubby/store';
import { BOTH_TABLES } from '../support/Classroom';

describe.each(BOTH_TABLES)('lending on %s', (_, open) => {
  let room, book, sam;
  beforeEach(async () => {
    room = await open();
    book = await room.addBook('Holes');
    sam = await room.addStudent('Sam');
  });

  test('a checkout marks one copy Out, due after the loan period by the local calendar', async () => {
    room.clock.set('2026-10-26T23:30');
    expect(await room.lend(book, sam)).toMatchObject({ status: 'Open', dueDate: '2026-11-09' });
    expect(room.library.entry(book.id)).toMatchObject({ available: 0, circulating: 1 });
    expect(room.library.loansOfBook(book.id, 'Open')).toMatchObject([{ student: sam }]);
  });

  test('the loan period is a setting from 1 to 60', async () => {
    for (const days of [0, 61, 1.5])
      await expect(room.store.setLoanDays(days)).rejects.toThrow('1 to 60');
    await room.store.setLoanDays(1);
    await room.restart();
    expect((await room.lend(book, sam)).dueDate).toBe('2027-01-08');
  });

  test('a due date may be today, but not earlier or unreal', async () => {
    await expect(room.lend(book, sam, { dueDate: '2027-01-06' })).rejects.toThrow(
      'earlier than today',
    );
    await expect(room.lend(book, sam, { dueDate: '2027-02-30' })).rejects.toThrow(Refusal);
    expect((await room.lend(book, sam, { dueDate: '2027-01-07' })).dueDate).toBe('2027-01-07');
  });

  test('an open loan’s due date can be edited to any day', async () => {
    const loan = await room.lend(book, sam);
    await room.store.setDueDate(loan.id, '2026-12-01');
    expect(room.row('loans', loan)).toEqual({ ...loan, dueDate: '2026-12-01' });
  });

  test('an inactive student cannot check out', async () => {
    await room.store.saveStudent({ ...sam, active: false });
    await expect(room.lend(book, sam)).rejects.toThrow('inactive');
  });

  test('a sixth book needs the teacher’s override', async () => {
    await room.editBook(book, { copies: 6 });
    for (let i = 0; i < 5; i++) await room.lend(book, sam);
    await expect(room.lend(book, sam)).rejects.toThrow('The limit is 5');
    await room.lend(book, sam, { overrideLimit: true });
    expect(room.library.openLoansOf(sam.id)).toHaveLength(6);
  });

  test('several books are lent together or not at all, and no other child is named', async () => {
    const other = await room.addBook('Frindle');
    await room.lend(book, await room.addStudent('Zoë'));
    const checkout = room.store.checkOut({ studentId: sam.id, bookIds: [other.id, book.id] });
    await expect(checkout).rejects.toThrow(/^All copies out: “Holes”$/);
    expect(room.statusesOf(other)).toEqual(['Available']);
  });

  test('twenty simultaneous checkouts of a last copy make one loan', async () => {
    const tries = await Promise.allSettled(Array.from({ length: 20 }, () => room.lend(book, sam)));
    expect(tries.filter(({ reason }) => reason instanceof Refusal)).toHaveLength(19);
    expect((await room.saved()).loans).toHaveLength(1);
  });

  test('a return closes the loan today and frees the copy, once', async () => {
    const loan = await room.lend(book, sam);
    room.clock.advanceDays(3);
    await room.store.returnCopy(loan.id);
    await expect(room.store.returnCopy(loan.id)).rejects.toThrow('no longer checked out');
    expect(room.row('loans', loan)).toMatchObject({
      status: 'Returned',
      returnedAt: room.clock().toISOString(),
    });
    expect(room.statusesOf(book)).toEqual(['Available']);
  });

  test('a loan can be extended three times', async () => {
    const loan = await room.lend(book, sam);
    for (let i = 0; i < 3; i++) await room.store.extendLoan(loan.id);
    await expect(room.store.extendLoan(loan.id)).rejects.toThrow('3 times');
    expect(room.row('loans', loan)).toMatchObject({ dueDate: '2027-03-04', extensions: 3 });
  });

  test('Mark lost loses copy and loan, and Found returns both today', async () => {
    const loan = await room.lend(book, sam);
    await expect(room.store.markFound(loan.copyId)).rejects.toThrow('not lost');
    await room.store.markLost(loan.id);
    room.clock.advanceDays(40);
    await room.restart();
    expect([room.row('loans', loan).status, ...room.statusesOf(book)]).toEqual(['Lost', 'Lost']);
    await room.store.markFound(loan.copyId);
    expect(room.row('loans', loan)).toMatchObject({
      status: 'Returned',
      returnedAt: room.clock().toISOString(),
    });
    expect(room.statusesOf(book)).toEqual(['Available']);
  });

  test('history holds every loan, the latest first, though a start loads only today’s', async () => {
    room.clock.set('2027-01-07T23:59');
    const yesterdays = await room.lendAndReturn(book, sam);
    room.clock.set('2027-01-08T00:00');
    const todays = await room.lendAndReturn(book, sam);
    await room.restart();
    expect(room.inMemory().loans).toEqual([todays]);
    for (const query of [{ bookId: book.id }, { studentId: sam.id }]) {
      expect(await room.store.history(query)).toMatchObject([
        { loan: todays },
        { loan: yesterdays },
      ]);
    }
  });
});
