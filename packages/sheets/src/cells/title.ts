import { share } from '../tally';

const CATALOG_SLASH = / \/\s*$/;
const CLOSING_MARKS = /[ /:;,]+$/;
const ABBREVIATION = /(?:\b(?:[a-z]|jr|sr|dr|mrs?|st|inc|co|etc)|\.)\.$/i;

/** Library catalogs close a title with " /", or in older records with a period or semicolon. */
export function hasCatalogPunctuation(titles: readonly string[]): boolean {
  return share(titles, (title) => CATALOG_SLASH.test(title)) >= 0.2;
}

export function withoutCatalogSlash(title: string): string {
  return title.replace(CATALOG_SLASH, '');
}

export function withoutCatalogPunctuation(title: string): string {
  const bare = title.replace(CLOSING_MARKS, '').replace(/ ([:;]) /g, '$1 ');
  return (ABBREVIATION.test(bare) ? bare : bare.replace(/ ?\.$/, '')) || title;
}
