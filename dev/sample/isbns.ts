import { parseIsbn } from '@bookcubby/rules';
import { SAMPLE_BOOKS } from './books';

const EVERY_LINE = Object.values(SAMPLE_BOOKS).join('');

/** A sample book's ISBN. It is sound, but not the book's real number. */
export function sampleIsbn(title: string): string {
  const stem = `9781999${10_000 + EVERY_LINE.indexOf(`  ${title} |`)}`;
  return [...'0123456789'].map((digit) => stem + digit).find(parseIsbn)!;
}
