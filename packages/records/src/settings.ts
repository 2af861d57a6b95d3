import { z } from 'zod';
import * as field from './fields';
import { LIMITS } from './limits';

/** Settings belong to the library and travel in its backups. */
export const settingsSchema = z.object({
  loanDays: field.wholeNumber(1, LIMITS.loanDays),
  lastBackupAt: field.instant.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { loanDays: 14, lastBackupAt: null };

/** Device state belongs to this tablet and is never in a backup. */
export const deviceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  catalogView: z.enum(['list', 'grid']),
  catalogOrder: z.enum(['title', 'author', 'added']),
  cameraFacing: z.enum(['back', 'front']),
  /** Keeps a child inside Checkout. It guards the screen, not the files. */
  pin: z
    .string()
    .regex(/^\d{4}$/, 'Use four digits')
    .nullable(),
  /** The day the tablet was handed to students. The lock holds for that day only. */
  handedOverOn: field.calendarDate.nullable(),
  coverFolder: z.string(),
  /** When the oldest change that no backup holds was made. */
  unsavedSince: field.instant.nullable(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
export type CatalogOrder = DeviceState['catalogOrder'];

export const DEFAULT_DEVICE_STATE: DeviceState = {
  appearance: 'system',
  catalogView: 'list',
  catalogOrder: 'title',
  cameraFacing: 'back',
  pin: null,
  handedOverOn: null,
  coverFolder: 'first',
  unsavedSince: null,
};
