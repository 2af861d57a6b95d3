import { DEFAULT_DEVICE_STATE, DEFAULT_SETTINGS } from '@bookcubby/records';
import { noRecords } from '../tables';
import { sweepFiles, type Workings } from '../workings';

/** The rows go first. If the app stops after that, its next start sweeps the files. */
export function reset(workings: Workings): Promise<void> {
  const { ledger, covers } = workings;
  return covers.hold(async () => {
    await ledger.replace(() => ({
      ...noRecords(),
      settings: DEFAULT_SETTINGS,
      device: DEFAULT_DEVICE_STATE,
    }));
    await sweepFiles(workings);
    await ledger.scrub();
  });
}
