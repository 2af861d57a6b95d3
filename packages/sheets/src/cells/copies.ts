import { LIMITS } from '@bookcubby/records';
import type { Warn } from '../sheet';
import { isPlaceholder, withPlainDigits } from './text';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const THOUSANDS_MARK = /[,' ](?=\d{3}\b)/g;
/** One whole number, with any words around it: "3", "3.0", "x3", "set of 6". */
const COUNT = /^[^\d.,−(-]*(\d+)(?:[.,]0+)?\D*$/;

export function capCopies(copies: number, warn: Warn): number {
  if (copies <= LIMITS.copies) return copies;
  warn(`A book can have at most ${LIMITS.copies} copies, so this one gets ${LIMITS.copies}.`);
  return LIMITS.copies;
}

export function readCopies(cell: string, warn: Warn): number {
  if (isPlaceholder(cell)) return 1;
  const text = withPlainDigits(cell);
  const digits = COUNT.exec(text.replace(THOUSANDS_MARK, ''))?.[1];
  const copies = digits ? Number(digits) : NUMBER_WORDS.indexOf(text.toLowerCase());
  if (copies < 0) warn(`“${text}” is not a number of copies, so it counts as one.`);
  return capCopies(Math.max(1, copies), warn);
}
