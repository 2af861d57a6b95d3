import { fold } from './fold';

const PUNCTUATION = /[\s!-/:-@[-`{-~¡¿«»\u2010-\u2027]+/g;
const LEADING_ARTICLE = /^["'“‘([]?(?:the|an?) +(?=\S)/i;
const NAME_SUFFIX = /(?:[\s,]+(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|et al)\.?|\s*\(.*\))+$/i;
const SURNAME = /(?:^| )((?:(?:de|del|der|di|du|la|le|st\.?|van|von) )*\S+)$/i;
const THOUSANDS_COMMA = /(\d),(?=\d{3}\b)/g;
const AFTER_EVERY_NAME = '\uffff';

/** A number led by its length, so that plain string order is numeric order. */
function lengthPrefixed(digits: string): string {
  const number = digits.replace(/^0+(?=\d)/, '');
  return String(number.length).padStart(2, '0') + number;
}

/** A key whose plain string order is shelf order. Hermes's `localeCompare` is far too slow. */
export function sortKey(text: string): string {
  return fold(text)
    .replace(THOUSANDS_COMMA, '$1')
    .replace(PUNCTUATION, ' ')
    .trim()
    .replace(/\d+/g, lengthPrefixed);
}

export function withoutArticle(title: string): string {
  return title.replace(LEADING_ARTICLE, '');
}

export function titleKey(title: string): string {
  return sortKey(withoutArticle(title));
}

/** Sorts by the first author's surname. Books with no author come last. */
export function authorKey(authors: readonly string[]): string {
  const name = authors[0]?.replace(NAME_SUFFIX, '');
  if (!name) return AFTER_EVERY_NAME;
  if (name.includes(',')) return sortKey(name);
  const afterFirstName = name.slice(name.indexOf(' ') + 1);
  const surname = SURNAME.exec(afterFirstName)?.[1] ?? name;
  return sortKey(`${surname} ${name.slice(0, -surname.length)}`);
}

export function compareKeys(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** A new list in shelf order of each item's name. */
export function sortByName<Item>(items: Iterable<Item>, nameOf: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: sortKey(nameOf(item)) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ item }) => item);
}
