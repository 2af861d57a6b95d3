import { bookSchema, type Book, type Loan } from '@bookcubby/records';
import { toCalendarDate, type CatalogEntry } from '@bookcubby/rules';
import { Refusal, validated } from './errors';
import type { Library } from './library/Library';
import type { IdSource } from './ports';
import { noChanges, type Changes, type Rows, type TableName, type Tables } from './tables';

/**
 * The changes that one operation proposes. They reach the database together or not at all, and
 * `library` shows none of them until they have.
 */
export class Draft {
  readonly changes: Changes = noChanges();
  readonly now: string;

  constructor(
    readonly library: Library,
    private readonly tables: Tables,
    readonly newId: IdSource,
    time: Date,
  ) {
    this.now = time.toISOString();
  }

  get today(): string {
    return toCalendarDate(this.now);
  }

  put<Table extends TableName>(table: Table, row: Rows[Table]): Rows[Table] {
    this.rowChanges(table).set(row.id, row);
    return row;
  }

  remove(table: TableName, id: string): void {
    this.rowChanges(table).set(id, undefined);
  }

  editBook(book: Book, edit: Partial<Book>): Book {
    return this.put('books', { ...book, ...edit, updatedAt: this.now });
  }

  /** The id that a form chose for its record, or a new one. A backup holds only UUIDs. */
  idOf(form: { id?: string }): string {
    return validated(bookSchema.shape.id, form.id ?? this.newId());
  }

  /** For ids that come from a screen, which may be a moment out of date. */
  existing<Table extends TableName>(table: Table, id: string): Rows[Table] {
    const row = this.library.rows[table].get(id);
    if (!row || ('deleted' in row && row.deleted)) throw gone(table);
    return row;
  }

  entry(bookId: string): CatalogEntry {
    return this.library.entry(this.existing('books', bookId).id)!;
  }

  /** Which of these copies were ever lent, and so are named in someone's history. */
  async everLent(copies: readonly { id: string }[]): Promise<Set<Loan['copyId']>> {
    const loans = await this.tables.readLoans({ copyIds: copies.map((copy) => copy.id) });
    return new Set(loans.map((loan) => loan.copyId));
  }

  private rowChanges<Table extends TableName>(table: Table): Map<string, Rows[Table] | undefined> {
    return this.changes[table] as Map<string, Rows[Table] | undefined>;
  }
}

const NOUNS: Record<TableName, string> = {
  genres: 'genre',
  shelves: 'shelf',
  books: 'book',
  copies: 'copy',
  students: 'student',
  loans: 'loan',
  dismissedSuggestions: 'suggestion',
};

export function gone(table: TableName): Refusal {
  return new Refusal(`That ${NOUNS[table]} is no longer in the library.`);
}
