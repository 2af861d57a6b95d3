import type { Loan } from '@bookcubby/records';
import type { SqlDriver, SqlValue } from '../ports';
import { TABLE_NAMES } from '../tables';
import type { Changes, Checkpoint, Contents, LoanQuery, TableName, Tables } from '../tables';
import { books } from './entities/books';
import { copies } from './entities/copies';
import { dismissedSuggestions } from './entities/dismissedSuggestions';
import { genres } from './entities/genres';
import {
  loans,
  selectCurrentLoans,
  selectLoanCount,
  selectLoansOfCopies,
  selectLoansOfStudent,
} from './entities/loans';
import { readPreferences, writePreferences } from './entities/preferences';
import { shelves } from './entities/shelves';
import { students } from './entities/students';
import type { Entity } from './entity';
import { inTransaction } from './inTransaction';
import { migrate } from './migrations';

const ENTITIES: Record<TableName, Entity> = {
  genres,
  shelves,
  books,
  copies,
  students,
  loans,
  dismissedSuggestions,
};

const ROWS_PER_CALL = 500;

/** Statements that each take the same list, as JSON. */
interface Job {
  statements: string[];
  items: readonly unknown[];
}

export class SqliteTables implements Tables {
  private constructor(private readonly driver: SqlDriver) {}

  static async open(driver: SqlDriver): Promise<SqliteTables> {
    await driver.execute('PRAGMA foreign_keys = ON');
    await driver.execute('PRAGMA secure_delete = ON');
    // Android gives an app no folder where SQLite would look to put temporary files.
    await driver.execute('PRAGMA temp_store = MEMORY');
    // Up to 16 MB. In the default 2 MB, a bulk edit writes the same pages out again and again.
    await driver.execute('PRAGMA cache_size = -16000');
    await migrate(driver);
    return new SqliteTables(driver);
  }

  async readCurrent(returnedSince: string): Promise<Contents> {
    return {
      genres: await this.select(genres.select),
      shelves: await this.select(shelves.select),
      books: await this.select(books.select),
      copies: await this.select(copies.select),
      students: await this.select(students.select),
      loans: await this.select(selectCurrentLoans, returnedSince),
      dismissedSuggestions: await this.select(dismissedSuggestions.select),
      ...(await readPreferences(this.driver)),
    };
  }

  readLoans(query: LoanQuery): Promise<Loan[]> {
    if (query === 'all') return this.select(loans.select);
    if ('studentId' in query) return this.select(selectLoansOfStudent, query.studentId);
    return this.select(selectLoansOfCopies, JSON.stringify(query.copyIds));
  }

  async countLoans(): Promise<number> {
    const [row] = await this.driver.execute(selectLoanCount);
    return Number(row?.count);
  }

  commit(changes: Changes, checkpoint?: Checkpoint): Promise<void> {
    // Removals go first, to free unique names. Foreign keys are checked at the end.
    const jobs = TABLE_NAMES.flatMap((table): Job[] => {
      const rows = changes[table];
      const { remove, upsert } = ENTITIES[table];
      return [
        { statements: [remove], items: [...rows.keys()].filter((id) => !rows.get(id)) },
        { statements: upsert, items: [...rows.values()].filter(Boolean) },
      ];
    });
    return inTransaction(this.driver, async () => {
      await this.run(jobs, checkpoint);
      await writePreferences(this.driver, changes);
    });
  }

  replace(contents: Contents, checkpoint?: Checkpoint): Promise<void> {
    const jobs = TABLE_NAMES.map((table) => ({
      statements: ENTITIES[table].upsert,
      items: contents[table],
    }));
    return inTransaction(this.driver, async () => {
      for (const table of [...TABLE_NAMES].reverse()) {
        await this.driver.execute(ENTITIES[table].removeAll);
      }
      await this.run(jobs, checkpoint);
      await writePreferences(this.driver, contents);
    });
  }

  async scrub(): Promise<void> {
    await this.driver.execute('VACUUM');
  }

  private async select<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]> {
    const [row] = await this.driver.execute(sql, parameters);
    return JSON.parse(String(row?.records)) as Row[];
  }

  private async run(jobs: readonly Job[], checkpoint?: Checkpoint): Promise<void> {
    const total = jobs.reduce((sum, { items }) => sum + items.length, 0);
    let done = 0;
    for (const { statements, items } of jobs) {
      for (let start = 0; start < items.length; start += ROWS_PER_CALL) {
        const batch = items.slice(start, start + ROWS_PER_CALL);
        const json = JSON.stringify(batch);
        for (const statement of statements) await this.driver.execute(statement, [json]);
        done += batch.length;
        await checkpoint?.(done / total);
      }
    }
  }
}
