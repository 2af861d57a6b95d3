import { MOST_BYTES } from './format';
import { UnreadableBackup } from './UnreadableBackup';

/** A member of the outer object. A list comes as its opening, then its items one by one. */
export interface Part {
  kind: 'value' | 'list' | 'item';
  key: string;
  json: string;
}

type Place =
  'start' | 'key' | 'afterKey' | 'value' | 'afterValue' | 'list' | 'item' | 'afterItem' | 'end';

/** Where each punctuation mark leads from each place, and where a whole JSON value does. */
const GRAMMAR: Record<Place, Partial<Record<string, Place>>> = {
  start: { '{': 'key' },
  key: { json: 'afterKey' },
  afterKey: { ':': 'value' },
  value: { '[': 'list', json: 'afterValue' },
  afterValue: { ',': 'key', '}': 'end' },
  list: { ']': 'afterValue', json: 'afterItem' },
  item: { json: 'afterItem' },
  afterItem: { ',': 'item', ']': 'afterValue' },
  end: {},
};

const WHITESPACE = ' \n\r\t';

/**
 * Cuts a JSON object that is too large to parse into parts that are not, however it is laid out.
 * It only finds where each part ends, and leaves what is inside to `JSON.parse`.
 */
export class JsonSplitter {
  private place: Place = 'start';
  private key = '';
  private unfinished = '';

  get isAtEnd(): boolean {
    return this.place === 'end';
  }

  /** Gives the parts that the next piece of text completes. */
  *split(piece: string): Generator<Part> {
    const text = this.unfinished + piece;
    let at = 0;
    while (at < text.length) {
      const mark = text[at]!;
      const { [mark]: afterMark, json: afterJson } = GRAMMAR[this.place];
      if (WHITESPACE.includes(mark)) {
        at++;
      } else if (afterMark) {
        if (afterMark === 'list') yield { kind: 'list', key: this.key, json: mark };
        this.place = afterMark;
        at++;
      } else if (afterJson) {
        const end = endOfValue(text, at);
        if ((end ?? text.length) - at > MOST_BYTES.value) throw new UnreadableBackup('tooLarge');
        if (end === null) break;
        const json = text.slice(at, end);
        if (this.place === 'key') this.key = keyFrom(json);
        else yield { kind: this.place === 'value' ? 'value' : 'item', key: this.key, json };
        this.place = afterJson;
        at = end;
      } else {
        throw new UnreadableBackup('damaged');
      }
    }
    this.unfinished = text.slice(at);
  }
}

export function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new UnreadableBackup('damaged');
  }
}

function keyFrom(json: string): string {
  const key = parseJson(json);
  if (typeof key !== 'string') throw new UnreadableBackup('damaged');
  return key;
}

/** The position of the mark that follows a value, or null if the text runs out first. */
function endOfValue(text: string, start: number): number | null {
  let depth = 0;
  for (let at = start; at < text.length; at++) {
    const mark = text[at];
    if (mark === '"') at = closingQuote(text, at);
    else if (mark === '{' || mark === '[') depth++;
    else if ((mark === '}' || mark === ']') && depth-- === 0) return at;
    else if ((mark === ',' || mark === ':') && depth === 0) return at;
  }
  return null;
}

/** Strings are nearly all of a backup, so they are crossed in native leaps. */
function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text[at - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}
