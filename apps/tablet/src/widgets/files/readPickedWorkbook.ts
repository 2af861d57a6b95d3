import { checkSheetSize, readWorkbook, type Workbook } from '@bookcubby/sheets';
import type { Files } from '@bookcubby/store';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type { PickedFile } from '@/ports';

export async function readPickedWorkbook(
  files: Files,
  file: PickedFile,
  encoding?: string,
): Promise<Workbook> {
  checkSheetSize(file.size);
  return readWorkbook(fromBase64(await files.readBase64(file.path)), encoding);
}
