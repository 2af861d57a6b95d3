import { tidy } from '@bookcubby/records';
import { bareCode, parseIsbn } from '@bookcubby/rules';
import type { Warn } from '../sheet';
import { isPlaceholder } from './text';

const WRAPPING = /^[=['"\s]+|[\]'"\s]+$/g;
const SCIENTIFIC = /^(\d)[.,](\d+)e\+?(\d+)$/i;
const ZERO_FRACTION = /^(\d+)[.,]0+$/;
const THOUSANDS = /^\d{1,3}(?:[,.'’ ]\d{3})+$/;
/** A rounded number passes the check digit one time in ten. */
const ROUNDED_OFF = /^97[89]\d{5}0{5}$/;
const ZEROS_LOST = /^[1-9]\d{5,7}[\dx]$/i;
const MAGAZINE = /^(?:issn\b.*|\d{4}[-–. ]\d{3}[\dx]|977\d{10})$/i;

/** Undoes a spreadsheet's number formats. Null if rounding has destroyed digits. */
function unformatted(text: string): string | null {
  const [, unit, fraction, exponent] = SCIENTIFIC.exec(text) ?? [];
  if (fraction && fraction.length < Number(exponent)) return null;
  let digits = text.replace(ZERO_FRACTION, '$1');
  if (fraction) digits = unit + fraction.slice(0, Number(exponent));
  else if (THOUSANDS.test(text)) digits = text.replace(/\D/g, '');
  return ROUNDED_OFF.test(digits) ? null : digits;
}

function unwrap(cell: string): string {
  return tidy(cell).replace(WRAPPING, '');
}

/** The ISBN-13 in a cell, which may also hold a second ISBN or a remark such as "(pbk.)". */
export function findIsbn(cell: string): string | null {
  const text = unformatted(unwrap(cell));
  if (!text) return null;
  const whole = parseIsbn(ZEROS_LOST.test(text) ? text.padStart(10, '0') : text);
  if (whole) return whole;
  const words = text.split(/[\s,;:/|()[\]]+/).filter((word) => !ROUNDED_OFF.test(bareCode(word)));
  return words.map(parseIsbn).find(Boolean) ?? null;
}

/** The first sound ISBN among a row's ISBN cells. */
export function readIsbn(cells: readonly string[], warn: Warn): string | null {
  for (const cell of cells) {
    const isbn = findIsbn(cell);
    if (isbn) return isbn;
  }
  const faulty = cells.map(unwrap).find((text) => !isPlaceholder(text) && !MAGAZINE.test(text));
  if (faulty) {
    const fault = unformatted(faulty) ? 'not a valid ISBN' : 'an ISBN that a spreadsheet rounded';
    warn(`“${faulty}” is ${fault}, so it is left out.`);
  }
  return null;
}
