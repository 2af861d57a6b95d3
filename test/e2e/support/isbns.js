import { parseIsbn } from '@bookcubby/rules';

export const CHARLOTTE = '9780064400558';
export const HOLES = '9780440414803';

export function madeUpIsbn(serial) {
  return [...'0123456789'].map((digit) => `9781999${20_000 + serial}${digit}`).find(parseIsbn);
}

/** Spreadsheet rows for "Book 1", "Book 2" and so on, each with its made-up ISBN. */
export function numberedBooks(count, more = {}) {
  return Array.from({ length: count }, (_, i) => ({
    Title: `Book ${i + 1}`,
    ISBN: madeUpIsbn(i + 1),
    ...more,
  }));
}
