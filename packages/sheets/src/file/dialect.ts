import { best, most } from '../tally';

export interface Dialect {
  separator: string;
  /** How many cells a whole row has. */
  width: number;
}

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 65_536;
const QUOTED_CELL = /(^|[\t;,|]) *"[^"]*(?:""[^"]*)*"(?= *(?:[\t;,|]|$))/gm;

function count(line: string, text: string): number {
  return line.split(text).length - 1;
}

/** Separators with no space after them. In prose, a comma or semicolon has one. */
export function tightCount(line: string, separator: string): number {
  return count(line, separator) - count(line, `${separator} `);
}

/** papaparse's own guess is thrown by a title above the header and by "Last, First" names. */
function guessSeparator(lines: readonly string[]): string {
  const winner = best(SEPARATORS, (separator) => {
    const holding = lines.filter((line) => line.includes(separator));
    const tight = holding.filter((line) => tightCount(line, separator));
    if (!tight.length && !most(lines, (line) => line.includes(separator))) return 0;
    const tieBreak = count(holding.join(''), separator) / SAMPLE_LENGTH;
    return holding.length + tight.length + tieBreak;
  });
  // A plain list has no separator, and a tab leaves its commas alone.
  return winner ?? '\t';
}

function usualWidth(lines: readonly string[], separator: string): number {
  const widths = lines.map((line) => count(line, separator) + 1);
  const commonest = best([...new Set(widths)], (width) => widths.filter((w) => w === width).length);
  const headerWidth = widths.find((width) => width > 1);
  return Math.max(commonest ?? 1, headerWidth ?? 1);
}

export function guessDialect(text: string, declaredSeparator?: string): Dialect {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(QUOTED_CELL, '$1_')
    .split('\n')
    .filter((line) => line.trim());
  const separator = declaredSeparator ?? guessSeparator(lines);
  return { separator, width: usualWidth(lines, separator) };
}
