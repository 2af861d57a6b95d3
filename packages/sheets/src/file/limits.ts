import { SheetError } from '../SheetError';

const MEGABYTE = 1024 * 1024;
const MAX_ROWS_WITH_HEADER = 50_001;
const FIX = 'Split it into smaller files and import them one at a time.';

export function checkSheetSize(bytes: number): void {
  if (bytes > 25 * MEGABYTE) throw new SheetError(`This file is larger than 25 MB. ${FIX}`);
}

export function checkUnzippedSize(bytes: number): void {
  if (bytes > 200 * MEGABYTE) {
    throw new SheetError(`This workbook holds more than 200 MB once it is opened. ${FIX}`);
  }
}

export function checkRowCount(rows: number): void {
  if (rows > MAX_ROWS_WITH_HEADER) {
    throw new SheetError(`This list has more than 50,000 rows. ${FIX}`);
  }
}
