import type { Files, IdSource, SqlDriver } from '@bookcubby/store';
import { createContext, use } from 'react';
import type { CoverPhotos } from './CoverPhotos';
import type { DatePicker } from './DatePicker';
import type { Documents } from './Documents';
import type { IsbnScanner } from './IsbnScanner';
import type { System } from './System';

export * from './CoverPhotos';
export type * from './DatePicker';
export type * from './Documents';
export type * from './IsbnScanner';
export type * from './System';

/** Everything the app needs from the machine it runs on. The entry point hands it in. */
export interface Ports {
  /** May be called again after a failure. */
  openDatabase(): Promise<SqlDriver>;
  files: Files;
  newId: IdSource;
  scanner: IsbnScanner;
  photos: CoverPhotos;
  documents: Documents;
  DatePicker: DatePicker;
  system: System;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts needs a PortsContext above it');
  return ports;
}
