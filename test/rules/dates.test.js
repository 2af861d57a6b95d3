import {
  daysAfter,
  daysOverdue,
  extendedDueDate,
  formatDay,
  formatFullDay,
  isBackupDue,
  isOverdue,
  passesLoanLimit,
  toCalendarDate,
} from '@bookcubby/rules';

test('today is the local day, not the UTC one', () => {
  expect(toCalendarDate('2027-01-08T04:59:59.999Z')).toBe('2027-01-07');
  expect(toCalendarDate(new Date('2027-01-08T05:00:00.000Z'))).toBe('2027-01-08');
});

test.each([
  ['2026-10-26', 14, '2026-11-09'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-12-25', 14, '2027-01-08'],
])('%s plus %i days is %s', (day, count, later) => {
  expect(daysAfter(day, count)).toBe(later);
});

test.each([
  ['2027-03-12', '2027-03-15', 3],
  ['2026-10-31', '2026-11-02', 2],
  ['2027-01-06', '2027-01-07', 1],
  ['2027-01-07', '2027-01-07', 0],
  ['2027-01-08', '2027-01-07', 0],
])('a loan due %s is, on %s, %i days overdue', (dueDate, today, days) => {
  expect(daysOverdue(dueDate, today)).toBe(days);
  expect(isOverdue({ status: 'Open', dueDate }, today)).toBe(days > 0);
});

test.each(['Returned', 'Lost'])('a %s loan is never overdue', (status) => {
  expect(isOverdue({ status, dueDate: '2026-01-01' }, '2027-01-07')).toBe(false);
});

test.each([
  ['2026-09-28', '2026-10-15'],
  ['2026-10-15', '2026-10-15'],
  ['2026-10-16', '2026-10-30'],
  ['2026-10-21', '2026-11-04'],
])('due October 1 and extended by 14 days on %s is due %s', (today, dueDate) => {
  expect(extendedDueDate('2026-10-01', today, 14)).toBe(dueDate);
});

test.each([
  [4, 1, false],
  [5, 1, true],
  [0, 6, true],
  [7, 0, false],
])('holding %i books and taking %i passes the limit: %s', (held, wanted, passes) => {
  expect(passesLoanLimit(held, wanted)).toBe(passes);
});

test('a day shows its year only when it is far off, or in full', () => {
  expect(formatDay('2026-12-28', '2027-01-07')).toBe('Dec 28');
  expect(formatDay('2026-01-14', '2027-01-07')).toBe('Jan 14, 2026');
  expect(formatFullDay('2027-01-01')).toBe('January 1, 2027');
});

describe('the backup reminder', () => {
  const [january1, january10] = ['2027-01-02T03:00:00.000Z', '2027-01-10T15:00:00.000Z'];

  test('appears when there are changes and no backup for 14 days', () => {
    expect(isBackupDue(january1, january10, '2027-01-14')).toBe(false);
    expect(isBackupDue(january1, january10, '2027-01-15')).toBe(true);
  });

  test('stays away while nothing has changed', () => {
    expect(isBackupDue(january1, null, '2028-01-01')).toBe(false);
  });

  test('counts from the first change if there has never been a backup', () => {
    expect(isBackupDue(null, january10, '2027-01-23')).toBe(false);
    expect(isBackupDue(null, january10, '2027-01-24')).toBe(true);
  });
});
