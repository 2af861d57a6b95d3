import { Classroom } from '../support/Classroom';
import { furnish, ISBN } from '../support/furnish';

let room;
beforeAll(async () => {
  room = await Classroom.onSqlite();
  await furnish(room);
});

test.each([
  [
    'a second open loan of a copy',
    `INSERT INTO loans SELECT 'x', copyId, studentId, checkedOutAt, dueDate, NULL, 'Open', 0
     FROM loans WHERE status = 'Open'`,
    'UNIQUE',
  ],
  ['two books with one ISBN', `UPDATE books SET isbn13 = '${ISBN.web}'`, 'UNIQUE'],
  ['a genre repeated in another case', `INSERT INTO genres VALUES ('x', 'MYSTERY')`, 'UNIQUE'],
  ['a repeated shelf code', `INSERT INTO shelves VALUES ('x', 'm', '', NULL)`, 'UNIQUE'],
  ['two copies with one number', 'UPDATE copies SET copyNumber = 1', 'UNIQUE'],
  ['a book with no title', `UPDATE books SET title = ''`, 'CHECK'],
  ['level 11', 'UPDATE books SET readingLevel = 11', 'CHECK'],
  ['comfort level 0', 'UPDATE students SET comfortLevel = 0', 'CHECK'],
  ['a shelf code of nine characters', `UPDATE shelves SET code = '123456789'`, 'CHECK'],
  ['an unknown status', `UPDATE copies SET status = 'Borrowed'`, 'CHECK'],
  ['a fourth extension', 'UPDATE loans SET extensions = 4', 'CHECK'],
  ['a due date that is no date', `UPDATE loans SET dueDate = '2027-02-30'`, 'CHECK'],
  ['a return with no time', `UPDATE loans SET status = 'Returned'`, 'CHECK'],
  ...['genres', 'shelves', 'books', 'copies', 'students'].map((table) => [
    `deleting ${table} that are in use`,
    `DELETE FROM ${table}`,
    'FOREIGN KEY',
  ]),
])('the database itself refuses %s', async (_, sql, kind) => {
  await expect(room.database.execute(sql)).rejects.toThrow(`${kind} constraint failed`);
});
