import type { SqlDriver } from '../ports';

export async function inTransaction(driver: SqlDriver, work: () => Promise<void>): Promise<void> {
  try {
    await driver.execute('BEGIN IMMEDIATE');
    await work();
    await driver.execute('COMMIT');
  } catch (error) {
    // On a full disk SQLite rolls back by itself, and "no transaction" would hide the real cause.
    await driver.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}
