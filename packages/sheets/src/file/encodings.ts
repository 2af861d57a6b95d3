import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import type { Choice } from '../sheet';
import { SheetError } from '../SheetError';

export const ENCODINGS: Choice<string>[] = [
  { value: 'utf-8', label: 'Unicode (UTF-8)' },
  { value: 'utf-16le', label: 'Unicode (UTF-16)' },
  { value: 'windows-1252', label: 'Western (Windows)' },
  { value: 'macintosh', label: 'Western (Mac)' },
  { value: 'windows-1250', label: 'Central European (Windows)' },
  { value: 'iso-8859-2', label: 'Central European (ISO)' },
  { value: 'windows-1256', label: 'Arabic (Windows)' },
  { value: 'windows-1257', label: 'Baltic (Windows)' },
  { value: 'windows-1251', label: 'Cyrillic (Windows)' },
  { value: 'windows-1253', label: 'Greek (Windows)' },
  { value: 'windows-1255', label: 'Hebrew (Windows)' },
  { value: 'windows-1254', label: 'Turkish (Windows)' },
  { value: 'windows-1258', label: 'Vietnamese (Windows)' },
];

export function encodingLabel(value: string): string {
  return ENCODINGS.find((encoding) => encoding.value === value)?.label ?? value.toUpperCase();
}

export function decode(bytes: Uint8Array, chosen?: string): { text: string; encoding: string } {
  const name = chosen ?? detect(bytes) ?? 'utf-8';
  try {
    return { text: legacyHookDecode(bytes, name), encoding: normalizeEncoding(name) ?? name };
  } catch (cause) {
    throw new SheetError(
      `This file’s text encoding (${name}) can’t be read. Save it as “CSV UTF-8” or .xlsx and try again.`,
      { cause },
    );
  }
}
