import { formatFullDay, isBackupDue, toCalendarDate } from '@bookcubby/rules';
import { useLibrary, useToday } from '@/data';

export interface LastBackup {
  summary: string;
  isDue: boolean;
}

export function useLastBackup(): LastBackup {
  const today = useToday();
  const at = useLibrary((library) => library.settings.lastBackupAt);
  const unsavedSince = useLibrary((library) => library.device.unsavedSince);
  const since = unsavedSince ? ', with changes since' : '';
  return {
    summary: at ? `Last backup: ${formatFullDay(toCalendarDate(at))}${since}` : 'No backup yet',
    isDue: isBackupDue(at, unsavedSince, today),
  };
}
