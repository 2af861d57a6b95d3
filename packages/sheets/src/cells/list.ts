import { tidy } from '@bookcubby/records';
import { remembered } from '../remembered';
import { isPlaceholder, quote } from './text';

export type ListReader = (cell: string) => string[];

const QUOTED_ITEM = /(?:^|;) *"((?:[^"]|"")+)"(?=;|$)/;
const READING_STATUS = /^(?:to-read|currently-reading|read)$/i;

function items(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map(tidy)
    .filter((item) => !isPlaceholder(item));
}

/**
 * Splits a cell at semicolons, bars and line breaks, and lets `readPart` split each part further.
 * A part in double quotes is one item, exactly as written.
 */
export function readList(cell: string, readPart: ListReader): string[] {
  if (!cell) return [];
  return cell.split(QUOTED_ITEM).flatMap((piece, index) => {
    const wasQuoted = index % 2 === 1;
    if (!wasQuoted) return items(piece, /[;|\n]/).flatMap(readPart);
    return tidy(piece.replaceAll('""', '"')) || [];
  });
}

/** Writes items so that `read` gives them back, quoting those that it would split or change. */
export function listWriter(read: ListReader): (list: readonly string[]) => string {
  const survives = (item: string): boolean => !item.startsWith('"') && read(item)[0] === item;
  const write = remembered((item) => (survives(item) ? item : quote(item)));
  return (list) => list.map(write).join('; ');
}

export function readGenres(cell: string): string[] {
  return readList(cell, (part) => items(part, /[/,>]/));
}

/** Goodreads lists a reader's progress among the tags, and it says nothing about the book. */
export function readTags(cell: string): string[] {
  return readList(cell, (part) => items(part, /,/).filter((tag) => !READING_STATUS.test(tag)));
}
