import type { Warn } from '../sheet';

const PLACEHOLDER =
  /^(?:[-–—?.]*|#?n\/a|n\.a\.|na|nan|none|null|unknown|tbd|#(?:ref|value)!|rien|aucun|inconnu|ninguno|keine?|geen|nenhum)$/i;
const TEXT_FORMULA = /^\s*="([^"]*)"\s*$/;
const FORMULA_LIKE = /^'*[=+\-@]/;
const NUMBER_LIKE = /^\d[\d .,/:%e+-]*$/i;
const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;

/** Whether a cell is blank or one of the ways in which people write "nothing". */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text.trim());
}

export function quote(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** Keeps Excel from running text as a formula, or from turning `007` into 7 and `1-2` into a date. */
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
  return text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}

export function fit(text: string, limit: number, what: string, warn: Warn): string {
  if (text.length <= limit) return text;
  warn(`The ${what} is too long, and is cut to ${limit} characters.`);
  return cut(text, limit);
}
