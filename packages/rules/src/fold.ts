/** Letters that carry no accent for Unicode to strip. */
const PLAIN_SPELLING: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ＇]/g;

/** Text as search compares it: lower case, with no accents or apostrophes. */
export function fold(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  if (!BEYOND_ASCII.test(bare)) return bare.toLowerCase();
  return bare
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(RESPELLED, (letter) => PLAIN_SPELLING[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  return fold(text).split(/\s+/).filter(Boolean);
}

export function hasEveryWord(foldedText: string, words: readonly string[]): boolean {
  for (let i = 0; i < words.length; i++) if (!foldedText.includes(words[i]!)) return false;
  return true;
}

/** Narrows a short list to the items whose text holds every word typed, in any order. */
export function searchList<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const words = foldedWords(query);
  return words.length ? items.filter((item) => hasEveryWord(fold(textOf(item)), words)) : items;
}
