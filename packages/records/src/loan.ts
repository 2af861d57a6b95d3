import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

export const loanSchema = z.object({
  id: field.id,
  copyId: field.id,
  studentId: field.id,
  checkedOutAt: field.instant,
  dueDate: field.calendarDate,
  returnedAt: field.instant.nullable(),
  status: z.enum(['Open', 'Returned', 'Lost']),
  extensions: field.wholeNumber(0, LIMITS.extensions),
});
export type Loan = z.infer<typeof loanSchema>;
