import type {
  Book,
  Copy,
  DeviceState,
  DismissedSuggestion,
  Genre,
  Loan,
  Settings,
  Shelf,
  Student,
} from '@bookcubby/records';

export interface Rows {
  genres: Genre;
  shelves: Shelf;
  books: Book;
  copies: Copy;
  students: Student;
  loans: Loan;
  dismissedSuggestions: DismissedSuggestion;
}
export type TableName = keyof Rows;

/** Each table refers only to tables before it. */
export const TABLE_NAMES = [
  'genres',
  'shelves',
  'books',
  'copies',
  'students',
  'loans',
  'dismissedSuggestions',
] as const satisfies readonly TableName[];

export type Records = { [Table in TableName]: readonly Rows[Table][] };

export function noRecords(): { [Table in TableName]: Rows[Table][] } {
  return {
    genres: [],
    shelves: [],
    books: [],
    copies: [],
    students: [],
    loans: [],
    dismissedSuggestions: [],
  };
}

export interface Preferences {
  settings: Settings;
  device: DeviceState;
}

export type Contents = Records & Preferences;

/** By table and id: the row as it is to be, or `undefined` if it is to go. */
export type RowChanges = { [Table in TableName]: Map<string, Rows[Table] | undefined> };

export type Changes = RowChanges & Partial<Preferences>;

export function noChanges(): RowChanges {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()])) as RowChanges;
}

export type LoanQuery = { copyIds: readonly string[] } | { studentId: string } | 'all';

/** Hears how far long work has come, from 0 to 1. If it throws, the work is abandoned whole. */
export type Checkpoint = (fraction: number) => void | Promise<void>;

/** All that the store asks of a database. Calls never overlap. */
export interface Tables {
  /** Everything but the loans returned before an instant, so that history costs no start-up time. */
  readCurrent(returnedSince: string): Promise<Contents>;
  readLoans(query: LoanQuery): Promise<Loan[]>;
  countLoans(): Promise<number>;
  /** Makes every change or none. */
  commit(changes: Changes, checkpoint?: Checkpoint): Promise<void>;
  /** Swaps in other contents, wholly or not at all. */
  replace(contents: Contents, checkpoint?: Checkpoint): Promise<void>;
  /** Rewrites the file so that nothing erased lingers in it. */
  scrub(): Promise<void>;
}
