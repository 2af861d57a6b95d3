import { BLANK_STUDENT, studentInputSchema } from '@bookcubby/records';
import type { Student, StudentInput } from '@bookcubby/records';
import { listed, quoted } from '@bookcubby/rules';
import type { Draft } from '../Draft';
import { Refusal, validated } from '../errors';
import type { Library } from '../library/Library';

export function saveStudent(draft: Draft, input: StudentInput & { id?: string }): Student {
  const id = draft.idOf(input);
  if (draft.library.rows.students.get(id)) draft.existing('students', id);
  return draft.put('students', { id, ...validated(studentInputSchema, input), deleted: false });
}

export function addStudents(draft: Draft, inputs: readonly StudentInput[]): Student[] {
  return inputs.map((input) => saveStudent(draft, input));
}

/** Why a student cannot be deleted, or null if they can. */
export function whyStudentStays(library: Library, student: Student): string | null {
  const titles = library
    .openLoansOf(student.id)
    .map((loan) => quoted(library.detailsOf(loan).book.title));
  if (!titles.length) return null;
  return `${student.displayName} still has ${listed(titles, 4)}. A student can be deleted once every book is returned or marked lost.`;
}

/** The row stays, with nothing of the child in it, so that books keep their history. */
export function deleteStudent(draft: Draft, id: string): void {
  const reason = whyStudentStays(draft.library, draft.existing('students', id));
  if (reason) throw new Refusal(reason);
  const displayName = 'Former student';
  draft.put('students', { ...BLANK_STUDENT, id, displayName, active: false, deleted: true });
}
