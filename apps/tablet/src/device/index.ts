import { randomUUID } from 'expo-crypto';
import type { Ports } from '@/ports';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { files } from './files';
import { photos } from './photos';
import { requestCameraAccess } from './requestCameraAccess';
import { ScannerCamera } from './ScannerCamera';
import { system } from './system';

export const devicePorts: Ports = {
  openDatabase,
  files,
  newId: randomUUID,
  scanner: { requestAccess: requestCameraAccess, Camera: ScannerCamera },
  photos,
  documents,
  DatePicker,
  system,
};
