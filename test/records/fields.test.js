import {
  BLANK_BOOK,
  BLANK_STUDENT,
  bookInputSchema,
  settingsSchema,
  shelfInputSchema,
  studentInputSchema,
} from '@bookcubby/records';
import fc from 'fast-check';

const FORMS = {
  book: (edit) => bookInputSchema.safeParse({ ...BLANK_BOOK, title: 'Holes', ...edit }),
  student: (edit) =>
    studentInputSchema.safeParse({ ...BLANK_STUDENT, displayName: 'Sam', ...edit }),
  shelf: (edit) =>
    shelfInputSchema.safeParse({ code: 'A', label: '', genreIds: [], capacity: null, ...edit }),
  library: (edit) => settingsSchema.safeParse({ loanDays: 14, lastBackupAt: null, ...edit }),
};

test.each([
  ['book', 'title', ['x', 'x'.repeat(300)], ['', ' \n', 'x'.repeat(301)]],
  ['book', 'isbn13', [null, '9780064400558'], ['', '0064400557', '4006381333931']],
  ['book', 'readingLevel', [null, 1, 10], [0, 11, 2.5, NaN]],
  ['book', 'copies', [1, 50], [0, 51, null]],
  ['book', 'notes', ['', 'x'.repeat(4000)], ['x'.repeat(4001)]],
  ['student', 'displayName', ['Zoë'], ['', '\t']],
  ['student', 'comfortLevel', [1, 10], [0, 11, null]],
  ['shelf', 'code', [' 12345678 '], ['', '123456789']],
  ['shelf', 'capacity', [null, 1], [0, -1]],
  ['library', 'loanDays', [1, 60], [0, 61, '14']],
  [
    'library',
    'lastBackupAt',
    [null],
    ['2027-01-07', '2027-02-30T00:00:00Z', '9999-12-31T23:00:00-05:00'],
  ],
])('a %s’s %s keeps to its limits', (form, field, sound, unsound) => {
  const isTaken = (value) => FORMS[form]({ [field]: value }).success;
  expect([...sound, ...unsound].filter(isTaken)).toEqual(sound);
});

test('a pasted title becomes one tidy line, while notes keep their line breaks', () => {
  const { data } = FORMS.book({ title: ' Cafe\u0301\r\n\tStories\0', notes: ' One\n\nTwo\0 ' });
  expect(data).toMatchObject({ title: 'Café Stories', notes: 'One\n\nTwo' });
});

test('tags that differ only in case or spaces are one tag, and blanks are none', () => {
  expect(FORMS.book({ tags: ['Dogs', ' dogs ', '', 'cats'] }).data.tags).toEqual(['Dogs', 'cats']);
});

test('a blank class group is no class group', () => {
  expect(FORMS.student({ classGroup: '  ' }).data.classGroup).toBeNull();
});

test.each(['2027-01-07T14:00:00Z', '2027-01-07T09:00:00-05:00', '2027-01-07T14:00:00.0000001Z'])(
  'the instant %s is kept in the one form that sorts by time',
  (lastBackupAt) => {
    expect(FORMS.library({ lastBackupAt }).data.lastBackupAt).toBe('2027-01-07T14:00:00.000Z');
  },
);

test('checking a record a second time changes nothing', () => {
  const unit = fc.constantFrom(...'eE \n\0\u0301\ufeff\u2000', '\ud83d', '\udc15');
  const property = fc.property(fc.string({ unit }), (text) => {
    const { data } = FORMS.book({ title: `x${text}`, tags: [text, text], notes: text });
    expect(bookInputSchema.parse(data)).toEqual(data);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
