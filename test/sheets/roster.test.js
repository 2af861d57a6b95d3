import { readPastedNames, readRoster, SheetError } from '@bookcubby/sheets';
import { firstSheet, rowsOf, xlsx } from './files';

const read = async (file) => readRoster(await firstSheet(file));
const namesOf = ({ students }) => students.map(({ displayName }) => displayName);
const NAMES = ['Ava Chen', 'José Muñoz'];

describe('a roster file', () => {
  test.each([
    'Name\nAva Chen\nJosé Muñoz',
    'Name\nChen, Ava\nMuñoz, José',
    'Students\n\nID,STUDENT NAME,Parent name,Email\n1001,"Chen, Ava",Li Chen,a@example.org\n1002,"Muñoz, José",Ana Muñoz,',
    'Last Name;First Name\nChen;Ava\nMuñoz;José',
    'Nom,Prénom\nChen,Ava\nMuñoz,José',
    'Nombre,Apellido\nAva,Chen\nJosé,Muñoz',
    'Name,First name\nAva Chen,Ava\nJosé Muñoz,José',
    'Name,Preferred name\nAva Chen,Evie\nJosé Muñoz,Pepe',
    'Last Name, First Name\nChen, Ava\nMuñoz, José',
    'Mrs. Lee’s Class\nAva Chen\nJosé Muñoz',
    '1001,Ava,Chen,F,a@example.org\n1002,José,Muñoz,M,j@example.org',
  ])('gives the names in %j', async (text) => {
    const reading = await read(text);
    expect(reading.students).toMatchObject(
      NAMES.map((displayName) => ({ displayName, classGroup: null })),
    );
  });

  test.each([
    ['a header', 'First,Last,Grade,Homeroom\nAva,Chen,3,3B\nJosé,Muñoz,3,3A'],
    ['no header', '3B,Ava Chen\n3A,José Muñoz'],
    [
      'a workbook',
      xlsx({
        Class: [
          ['Student', 'Class'],
          [NAMES[0], '3B'],
          [NAMES[1], '3A'],
        ],
      }),
    ],
  ])('gives the class group with %s', async (_, file) => {
    expect((await read(file)).students).toMatchObject([
      { displayName: NAMES[0], classGroup: '3B' },
      { displayName: NAMES[1], classGroup: '3A' },
    ]);
  });

  test('keeps namesakes and accounts for the other rows', async () => {
    const reading = await read(
      'Name,Class\nAva,3B\nAva,3B\n,3B\nRoom 12\nName,Class\nb@example.org,3A',
    );
    expect(namesOf(reading)).toEqual(['Ava', 'Ava']);
    expect(rowsOf(reading.skipped)).toEqual([4, 5, 6, 7]);
  });

  test.each([
    ['Ava Chen,Li Chen\nJosé Muñoz,Ana Muñoz', /More than one column/],
    ['Ava, Ben, Cy\nDee, Eli, Flo', /one student on each line/],
    ['1001,a@example.org\n1002,j@example.org', /No column of student names/],
    ['Title,Author\nHoles,Louis Sachar', /No column of student names/],
  ])('is refused when unclear: %j', async (text, message) => {
    await expect(read(text)).rejects.toThrow(SheetError);
    await expect(read(text)).rejects.toThrow(message);
  });
});

describe('pasted names', () => {
  test.each([
    'Ava Chen\r\n\r\n  José   Muñoz\n',
    '1. Ava Chen\n2) José Muñoz',
    '1.\tAva Chen\n2.\tJosé Muñoz',
    '• Chen, Ava\n- Muñoz, José',
    'Ava Chen\nMuñoz, José',
    'Ava\tChen\ta@example.org\nJosé\tMuñoz\tj@example.org',
    'Ava Chen, José Muñoz',
    'Ava Chen,\nJosé Muñoz,',
    'Chen, Ava; Muñoz, José',
    '"Chen, Ava" <a@example.org>; "Muñoz, José" <j@example.org>',
    'Ava Chen <a@example.org>, José Muñoz <j@example.org>',
    'Ava Chen (100234)\nJosé Muñoz - j@example.org',
  ])('are found in %j', (text) => {
    expect(namesOf(readPastedNames(text))).toEqual(NAMES);
  });

  test.each([
    ['', []],
    ['Chen, Ava', ['Ava Chen']],
    ['Ava, Ben and Cy', ['Ava', 'Ben', 'Cy']],
    ['King, Martin, Jr.\nDe La Cruz, Ana', ['Martin King Jr.', 'Ana De La Cruz']],
    ['Emma B.\nEmma 2\nNa', ['Emma B.', 'Emma 2', 'Na']],
  ])('%j', (text, names) => {
    expect(namesOf(readPastedNames(text))).toEqual(names);
  });
});
