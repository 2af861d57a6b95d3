import { hyphenate } from 'isbn3';

const LABEL = /^\s*ISBN(?:[\s\p{Pd}]?1[03](?=[\s:]))?\s*:?/iu;
const SEPARATORS = /[\s.\p{Pd}\u2212]/gu;
/** Booksellers' pages put direction marks around the label and the number. */
const INVISIBLE = /\p{Cf}/gu;
const ISBN_10 = /^\d{9}[\dX]$/;
const ISBN_13_AND_PRICE = /^(97[89]\d{10})(?:\d{2}|\d{5})?$/;
const PLACEHOLDER = /^97[89]0{9}/;

function withCheckDigit(twelveDigits: string): string {
  let sum = 0;
  for (let i = 0; i < 12; i++) sum += Number(twelveDigits[i]) * (i % 2 ? 3 : 1);
  return twelveDigits + String((10 - (sum % 10)) % 10);
}

function fromIsbn10(code: string): string | null {
  let sum = 0;
  for (let i = 0; i < 10; i++) sum += (code[i] === 'X' ? 10 : Number(code[i])) * (10 - i);
  return sum % 11 === 0 ? withCheckDigit(`978${code.slice(0, 9)}`) : null;
}

function fromIsbn13(code: string): string | null {
  const isbn = ISBN_13_AND_PRICE.exec(code)?.[1];
  return isbn && withCheckDigit(isbn.slice(0, 12)) === isbn ? isbn : null;
}

/** The code alone, without the "ISBN" label and separators that people type around it. */
export function bareCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(LABEL, '')
    .replace(SEPARATORS, '')
    .toUpperCase();
}

/** The ISBN-13 that a typed or scanned code stands for, or null if it is not a book's. */
export function parseIsbn(text: string): string | null {
  const code = bareCode(text);
  const isbn = ISBN_10.test(code) ? fromIsbn10(code) : fromIsbn13(code);
  return isbn && !PLACEHOLDER.test(isbn) ? isbn : null;
}

/** The ten-character form printed in older books. ISBNs that begin 979 have none. */
export function toIsbn10(isbn13: string): string | null {
  if (!isbn13.startsWith('978')) return null;
  let sum = 0;
  for (let i = 1; i <= 9; i++) sum += Number(isbn13[i + 2]) * i;
  return isbn13.slice(3, 12) + '0123456789X'.charAt(sum % 11);
}

/** Hyphenated as on the back cover. A range assigned after this release stays plain digits. */
export function formatIsbn(isbn13: string): string {
  return hyphenate(isbn13) ?? isbn13;
}

/** Whether a code has the length of a shop barcode (EAN-8, UPC or EAN-13) but no book prefix. */
export function isShopBarcode(text: string): boolean {
  return /^(?!97[89])(?:\d{8}|\d{12,13}(?:\d{2}|\d{5})?)$/.test(bareCode(text));
}

/**
 * A hand scanner types into whichever field has the focus. This parts an ISBN at the end of a
 * field from what the teacher typed before it.
 */
export function splitTrailingIsbn(text: string): { typed: string; code: string } | null {
  for (const length of [13, 18, 15, 10]) {
    const code = text.slice(-length);
    if (code.length === length && /^\d+X?$/i.test(code) && parseIsbn(code)) {
      const typed = text.slice(0, -length);
      // One long number in eleven ends in a sound ISBN-10 by chance.
      if (length > 10 || !/\d$/.test(typed)) return { typed, code };
    }
  }
  return null;
}

/** The same for any barcode, so that a store's does not end up in a title. */
export function splitTrailingCode(text: string): ReturnType<typeof splitTrailingIsbn> {
  const other = /\d{12,}$/.exec(text);
  return (
    splitTrailingIsbn(text) ?? (other && { typed: text.slice(0, other.index), code: other[0] })
  );
}
