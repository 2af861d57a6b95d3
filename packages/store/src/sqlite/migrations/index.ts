import { Refusal } from '../../errors';
import type { SqlDriver } from '../../ports';
import { inTransaction } from '../inTransaction';
import { firstRelease } from './001-first-release';

/** A migration is a list of statements. A database's version is how many it has had. */
export const MIGRATIONS: readonly (readonly string[])[] = [firstRelease];

export async function migrate(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.execute('PRAGMA user_version');
  const version = Number(row?.user_version);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new Refusal('This library was saved by a newer Bookcubby. Update the app to open it.');
  }
  await inTransaction(driver, async () => {
    for (const statement of migrations.slice(version).flat()) await driver.execute(statement);
    await driver.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
