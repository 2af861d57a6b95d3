import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { SheetError } from '../SheetError';

// Files are told apart by content, because names and types are often wrong.

const CHOOSE_ANOTHER = 'Choose a list saved as .xlsx or CSV.';
const ZIP = 'PK\x03\x04';
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const ENCRYPTED_PART = [...'EncryptedPackage'].join('\0');
const CONTROL_CHARACTERS = /[^\P{Cc}\s\x80-\x9f]/gu;

const BINARY_FORMATS: [RegExp, string][] = [
  [/^%PDF/, 'a PDF'],
  [/^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/, 'a picture or a video'],
];
const TEXT_FORMATS: [RegExp, string][] = [
  [/^\s*<(?:[?!]|html|table|meta)/i, 'a web page or an XML file'],
  [/^\{\\rtf/, 'a text document'],
  [/^\s*(?:\[\s*)?\{\s*"/, 'a backup or another app’s data'],
];

function refuseFormats(formats: [RegExp, string][], start: string): void {
  const kind = formats.find(([signature]) => signature.test(start))?.[1];
  if (kind) throw new SheetError(`This is ${kind}, not a spreadsheet. ${CHOOSE_ANOTHER}`);
}

function notASpreadsheet(): SheetError {
  return new SheetError(`This file is not a spreadsheet. ${CHOOSE_ANOTHER}`);
}

function signatureOf(bytes: Uint8Array): string {
  return isomorphicDecode(bytes.subarray(0, 16));
}

export function isZip(bytes: Uint8Array): boolean {
  return signatureOf(bytes).startsWith(ZIP);
}

export function refuseOtherBinary(bytes: Uint8Array): void {
  const signature = signatureOf(bytes);
  refuseFormats(BINARY_FORMATS, signature);
  if (!signature.startsWith(OLD_OFFICE)) return;
  // Excel wraps a workbook that has a password in its old container.
  throw new SheetError(
    isomorphicDecode(bytes).includes(ENCRYPTED_PART)
      ? 'This workbook has a password. Save a copy without the password and choose that one.'
      : 'This is an older Excel file (.xls). Open it, choose Save As, pick .xlsx or CSV, and choose the new file.',
  );
}

export function refuseOtherText(text: string): void {
  const start = text.slice(0, 2000);
  refuseFormats(TEXT_FORMATS, start);
  const controls = start.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (controls > Math.max(2, start.length / 25)) throw notASpreadsheet();
}

export function refuseOtherZip(paths: readonly string[]): void {
  if (paths.some((path) => path.startsWith('xl/') && /workbook\d*\.xml$/.test(path))) return;
  if (paths.some((path) => /\.iwa$|Index\.zip$/.test(path))) {
    throw new SheetError(
      'This is a Numbers file. In Numbers, choose Export, pick Excel or CSV, and choose the new file.',
    );
  }
  if (paths.includes('content.xml')) {
    throw new SheetError(
      'This is an OpenDocument file (.ods). Open it, choose Save As, pick .xlsx or CSV, and choose the new file.',
    );
  }
  throw notASpreadsheet();
}
