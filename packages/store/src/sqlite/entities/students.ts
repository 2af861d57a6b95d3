import type { Student } from '@bookcubby/records';
import { entity } from '../entity';

export const students = entity<Student>('students', {
  id: 'plain',
  displayName: 'plain',
  classGroup: 'plain',
  comfortLevel: 'plain',
  favoriteGenreIds: { table: 'studentGenres', ownerColumn: 'studentId' },
  interests: 'json',
  notes: 'plain',
  active: 'boolean',
  deleted: 'boolean',
});
