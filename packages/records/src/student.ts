import { z } from 'zod';
import * as field from './fields';

export const studentSchema = z.object({
  id: field.id,
  displayName: field.name.min(1, 'Enter a name'),
  classGroup: field.name.nullable().overwrite((group) => group || null),
  comfortLevel: field.level,
  favoriteGenreIds: field.ids,
  interests: field.names,
  notes: field.notes,
  active: z.boolean(),
  deleted: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

export const studentInputSchema = studentSchema.omit({ id: true, deleted: true });
export type StudentInput = z.infer<typeof studentInputSchema>;

export const BLANK_STUDENT: StudentInput = {
  displayName: '',
  classGroup: null,
  comfortLevel: 5,
  favoriteGenreIds: [],
  interests: [],
  notes: '',
  active: true,
};
