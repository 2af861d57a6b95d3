import { deviceStateSchema, settingsSchema, type DeviceState } from '@bookcubby/records';
import type { Draft } from '../Draft';
import { validated } from '../errors';

/** The part of the device state that is the teacher's to choose. */
export type DeviceChoices = Partial<Omit<DeviceState, 'coverFolder' | 'unsavedSince'>>;

export function setLoanDays(draft: Draft, loanDays: number): void {
  draft.changes.settings = validated(settingsSchema, { ...draft.library.settings, loanDays });
}

export function setDevice(draft: Draft, choices: DeviceChoices): void {
  draft.changes.device = validated(deviceStateSchema, { ...draft.library.device, ...choices });
}
