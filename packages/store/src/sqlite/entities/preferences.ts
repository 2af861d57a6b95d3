import { DEFAULT_DEVICE_STATE, DEFAULT_SETTINGS } from '@bookcubby/records';
import type { SqlDriver } from '../../ports';
import type { Preferences } from '../../tables';

/** A preference that was never set, or that a later release adds, has its default. */
export async function readPreferences(driver: SqlDriver): Promise<Preferences> {
  const [row] = await driver.execute(
    'SELECT json_group_object(name, json(value)) AS saved FROM preferences',
  );
  const saved = JSON.parse(String(row?.saved)) as Partial<Preferences>;
  return {
    settings: { ...DEFAULT_SETTINGS, ...saved.settings },
    device: { ...DEFAULT_DEVICE_STATE, ...saved.device },
  };
}

export async function writePreferences(
  driver: SqlDriver,
  { settings, device }: Partial<Preferences>,
): Promise<void> {
  if (!settings && !device) return;
  await driver.execute('REPLACE INTO preferences SELECT key, value FROM json_each(?)', [
    JSON.stringify({ settings, device }),
  ]);
}
