import { nameKey } from '@bookcubby/records';
import { fold } from './fold';

const NOT_A_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;

/** A short code for a new shelf: "MYS" for Mystery, or "MYS-2" if that is taken. */
export function suggestShelfCode(label: string, takenKeys: ReadonlySet<string>): string {
  const letters = [...fold(label).replace(NOT_A_LETTER_OR_DIGIT, '').toUpperCase()];
  const stem = letters.slice(0, 3).join('') || 'BIN';
  let code = stem;
  for (let number = 2; takenKeys.has(nameKey(code)); number++) code = `${stem}-${number}`;
  return code;
}
