import type { Loan } from '@bookcubby/records';
import { entity } from '../entity';

export const loans = entity<Loan>('loans', {
  id: 'plain',
  copyId: 'plain',
  studentId: 'plain',
  checkedOutAt: 'plain',
  dueDate: 'plain',
  returnedAt: 'plain',
  status: 'plain',
  extensions: 'plain',
});

export const selectLoanCount = 'SELECT count(*) AS count FROM loans';
export const selectCurrentLoans = `${loans.select} WHERE returnedAt IS NULL OR returnedAt >= ?`;
export const selectLoansOfStudent = `${loans.select} WHERE studentId = ?`;
export const selectLoansOfCopies = `${loans.select} WHERE copyId IN (SELECT value FROM json_each(?))`;
