import { filledCount, tableStart, topRows, type Row, type Sheet } from '../sheet';
import { best } from '../tally';
import { vocabulary } from '../vocabulary';

export interface RosterLayout {
  headerRow: number | null;
  /** The column of the whole name, or of the first name when there is a `last`. */
  name: number;
  last: number | null;
  classGroup: number | null;
  /** Whether the comma in "Chen, Ava" was taken for a separator, so that names run on. */
  namesRunOn: boolean;
}

type Meaning = 'whole' | 'either' | 'first' | 'last' | 'classGroup' | 'other';

const matchHeader = vocabulary<Meaning>({
  whole: `student name, student full name, students name, student names, full name, display name,
    name of student, last first, student, students, pupil, pupil name, pupils, child, child name,
    childs name, learner, reader, nombre completo, alumno, alumnos, estudiante, élève, élèves,
    nom complet, schüler, leerling, nome completo, aluno`,
  either: 'name, names, nombre, nombres, nom, naam, nome, preferred name, nickname',
  first: `first name, student first name, student first, first, given name, forename, fname,
    legal first name, prénom, vorname, voornaam, roepnaam, primeiro nome`,
  last: `last name, student last name, student last, last, surname, family name, lname,
    legal last name, last initial, apellido, apellidos, nom de famille, nachname, familienname,
    achternaam, sobrenome, apelido`,
  classGroup: `class group, class, class name, homeroom, classroom, section, period, group, room,
    form, clase, grupo, curso, classe, klasse, klas, groep, turma, homeroom teacher, teacher,
    grade, grade level, grado`,
  other: `id, student id, student number, email, email address, student email, gender, dob,
    date of birth, birthday, phone, parent, parent name, guardian, title, author, isbn`,
});

export function knownHeaderCount(row: Row = []): number {
  return row.filter((cell) => matchHeader(cell)).length;
}

function layoutAt(sheet: Sheet, headerRow: number): RosterLayout | null {
  const headers = sheet.rows[headerRow] ?? [];
  const matches = headers.map((header, index) => ({ index, match: matchHeader(header) }));
  const find = (meaning: Meaning): number | null =>
    best(matches, ({ match }) => (match?.meaning === meaning ? 1 / (1 + match.rank) : 0))?.index ??
    null;

  const [whole, either, first, last] = [find('whole'), find('either'), find('first'), find('last')];
  const rest = { headerRow, classGroup: find('classGroup'), namesRunOn: headers.length === 1 };
  if (first !== null && last !== null) return { ...rest, name: first, last };
  if (whole !== null) return { ...rest, name: whole, last: null };
  // A plain "Name" is whichever part the other column is not: Nom and Prénom, Nombre and Apellido.
  if (first !== null) return { ...rest, name: first, last: either };
  return either === null ? null : { ...rest, name: either, last };
}

export function layoutByHeader(sheet: Sheet): RosterLayout | null {
  const start = tableStart(sheet);
  const layouts = topRows(sheet).flatMap((index) => {
    const row = sheet.rows[index];
    const known = knownHeaderCount(row);
    // Below the first row, a lone "Child" beside other cells is somebody's surname.
    const isHeader = known > 1 || index <= start || known === filledCount(row);
    return (isHeader && layoutAt(sheet, index)) || [];
  });
  return best(layouts, ({ headerRow }) => {
    const row = sheet.rows[headerRow!];
    return knownHeaderCount(row) + filledCount(row);
  });
}
