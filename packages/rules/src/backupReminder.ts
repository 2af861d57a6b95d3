import { daysBetween, toCalendarDate } from './dates';

const QUIET_DAYS = 14;

/** A library that was never backed up counts from its first change. */
export function isBackupDue(
  lastBackupAt: string | null,
  unsavedSince: string | null,
  today: string,
): boolean {
  if (!unsavedSince) return false;
  return daysBetween(toCalendarDate(lastBackupAt ?? unsavedSince), today) >= QUIET_DAYS;
}
