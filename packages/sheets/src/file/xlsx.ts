import { strFromU8, unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';
import { hasContent, type Sheet } from '../sheet';
import { SheetError } from '../SheetError';
import { checkRowCount, checkUnzippedSize } from './limits';
import { refuseOtherZip } from './otherFormats';

const XML_PART = /\.(?:xml|rels)$/;
const WORKSHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const TAIL_BYTES = 32_768;
const EXCEL_PRECISION = 15;

function listParts(bytes: Uint8Array): UnzipFileInfo[] {
  const parts: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(part) {
      parts.push(part);
      return false;
    },
  });
  return parts;
}

/** A glance at the end of a worksheet, so that an overlong one is refused before it is parsed. */
function lastFilledRow(xml: Uint8Array): number {
  const rows = strFromU8(xml.subarray(-TAIL_BYTES), true).split('<row ').slice(1);
  const last = rows.filter((row) => /<\/(?:v|is)>/.test(row)).pop();
  return Number(last?.match(/\br="(\d+)"/)?.[1] ?? 0);
}

/** read-excel-file inflates large parts in a Worker, which Hermes lacks. Stored parts need none. */
function withoutCompression(bytes: Uint8Array): Uint8Array {
  const listed = listParts(bytes);
  refuseOtherZip(listed.map(({ name }) => name));
  checkUnzippedSize(listed.reduce((sum, { originalSize }) => sum + originalSize, 0));
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
  for (const [name, xml] of Object.entries(parts)) {
    if (WORKSHEET.test(name)) checkRowCount(lastFilledRow(xml));
  }
  return zipSync(parts, { level: 0 });
}

function asText(value: CellValue | null): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  return String(value ?? '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(withoutCompression(bytes));
    return sheets.map(({ sheet: name, data }) => {
      const rows = data.map((row) => row.map(asText));
      checkRowCount(rows.filter(hasContent).length);
      return { name, rows };
    });
  } catch (cause) {
    if (cause instanceof SheetError) throw cause;
    throw new SheetError(
      'This workbook is damaged or incomplete. Open it, save a new copy as .xlsx or CSV, and choose that one.',
      { cause },
    );
  }
}
