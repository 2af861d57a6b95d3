import { tidy, wholeCharacters } from '@bookcubby/records';
import type { Warn } from '../sheet';

const PLACEHOLDER =
  /^(?:[-–—?.]*|#?n\/a|n\.a\.|none|null|unknown|tbd|#(?:ref|value|div\/0)!|rien|aucun|inconnu|ninguno|keine?|geen|nenhum)$/i;
/** Case matters here, because Na and Nan are names. */
const SHORT_PLACEHOLDER = /^(?:NA|na|NaN|nan)$/;
const TEXT_FORMULA = /^\s*="([^"]*)"\s*$/;
const FORMULA_LIKE = /^'*[=+\-@]/;
const NUMBER_LIKE = /^\d[\d .,/:%e+-]*$/i;
const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;

/** Whether a cell is blank or one of the ways in which people write "nothing". */
export function isPlaceholder(text: string): boolean {
  const bare = text.trim();
  return !bare || PLACEHOLDER.test(bare) || SHORT_PLACEHOLDER.test(bare);
}

/** Tidy text in which a number has ordinary digits and no exponent: `4.4E+00` is 4.4. */
export function withPlainDigits(cell: string): string {
  const text = tidy(cell.normalize('NFKC'));
  return /^\d(?:\.\d+)?e[+-]\d\d?$/i.test(text) ? String(Number(text)) : text;
}

export function quote(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** Keeps Excel from running text as a formula, or turning `007` into 7 and `1-2` into a date. */
export function guardText(text: string): string {
  if (FORMULA_LIKE.test(text)) return `'${text}`;
  return NUMBER_LIKE.test(text) && !PLAIN_NUMBER.test(text) ? `="${text}"` : text;
}

/** Undoes `guardText`. Other programs guard their cells in the same two ways. */
export function unguardText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_LIKE.test(cell)) return cell.slice(1);
  return TEXT_FORMULA.exec(cell)?.[1] ?? cell;
}

/** The start of a text, never ending in half of an emoji. */
export function cut(text: string, length: number): string {
  return wholeCharacters(text.slice(0, length)).trimEnd();
}

export function fit(text: string, limit: number, what: string, warn: Warn): string {
  if (text.length <= limit) return text;
  warn(`The ${what} is too long, and is cut to ${limit} characters.`);
  return cut(text, limit);
}
