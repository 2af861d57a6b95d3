import { hasContent, type Workbook } from '../sheet';
import { SheetError } from '../SheetError';
import { parseCsv } from './csv';
import { decode } from './encodings';
import { checkSheetSize } from './limits';
import { isZip, refuseOtherBinary, refuseOtherText } from './otherFormats';
import { readXlsx } from './xlsx';

function readTextFile(bytes: Uint8Array, chosenEncoding?: string): Workbook {
  const { text, encoding } = decode(bytes, chosenEncoding);
  refuseOtherText(text);
  return { sheets: [{ name: 'Sheet 1', rows: parseCsv(text) }], encoding };
}

/** Reads a CSV, TSV or xlsx file, or rejects with a SheetError. */
export async function readWorkbook(bytes: Uint8Array, encoding?: string): Promise<Workbook> {
  checkSheetSize(bytes.length);
  refuseOtherBinary(bytes);
  const workbook = isZip(bytes)
    ? { sheets: await readXlsx(bytes), encoding: null }
    : readTextFile(bytes, encoding);
  const sheets = workbook.sheets.filter(({ rows }) => rows.some(hasContent));
  if (!sheets.length) throw new SheetError('This file is empty. Choose one that holds your list.');
  return { ...workbook, sheets };
}
