/** A book as a spreadsheet gives it. */
export function listedBook(title, details) {
  const blank = { isbn13: null, authors: [], tags: [], readingLevel: null, notes: '', copies: 1 };
  return { ...blank, title, genre: null, shelf: null, ...details };
}

export function listedBooks(count, details) {
  return Array.from({ length: count }, (_, i) => listedBook(`Book ${i + 1}`, details));
}
