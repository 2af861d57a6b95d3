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

const SAMPLE_BYTES = 16_384;
const CONTEXT_BYTES = 64;

/**
 * chardet takes ten seconds a megabyte without a JIT, so a large file is judged by a sample: its
 * start, then the stretches around bytes beyond ASCII, since only those tell encodings apart.
 */
function sampleOf(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= SAMPLE_BYTES) return bytes;
  const sample: number[] = [];
  let next = 0;
  for (let i = 0; i < bytes.length && sample.length < SAMPLE_BYTES; i++) {
    if (i >= SAMPLE_BYTES / 2 && bytes[i]! < 0x80) continue;
    const end = Math.min(i + CONTEXT_BYTES, bytes.length);
    for (next = Math.max(next, i - CONTEXT_BYTES); next < end; next++) sample.push(bytes[next]!);
  }
  return Uint8Array.from(sample);
}

export function decode(bytes: Uint8Array, chosen?: string): { text: string; encoding: string } {
  const name = chosen ?? detect(sampleOf(bytes)) ?? 'utf-8';
  try {
    return { text: legacyHookDecode(bytes, name), encoding: normalizeEncoding(name) ?? name };
  } catch (cause) {
    throw new SheetError(
      `This file’s text encoding (${name}) can’t be read. Save it as “CSV UTF-8” or .xlsx and try again.`,
      { cause },
    );
  }
}
