const THOUSANDS = /\B(?=(?:\d{3})+$)/g;

/** "1,200". Rows show many numbers, and on Hermes `toLocaleString` is a native call for each. */
export function formatCount(count: number): string {
  return String(count).replace(THOUSANDS, ',');
}

/** "1 book", "1,200 books". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

const LONGEST_QUOTE = 48;

/** A long title is cut short, so that the sentence around it still fits its dialog or toast. */
export function quoted(title: string): string {
  const letters = [...title];
  return letters.length > LONGEST_QUOTE
    ? `“${letters.slice(0, LONGEST_QUOTE).join('').trim()}…”`
    : `“${title}”`;
}

/** "A, B and C", or "A, B, C and 4 more" past `most`. */
export function listed(names: readonly string[], most = Infinity): string {
  const rest = names.length - most;
  const shown = rest > 0 ? [...names.slice(0, most), `${formatCount(rest)} more`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}
