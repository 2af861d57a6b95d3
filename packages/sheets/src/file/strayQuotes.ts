import { quote } from '../cells/text';
import { tightCount, type Dialect } from './dialect';

function matchAt(pattern: RegExp, text: string, index: number): string | undefined {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
}

/** Whether the lines between two quotes are rows of the table rather than one cell's text. */
function spansRows(text: string, start: number, cell: string, dialect: Dialect): boolean {
  if (!cell.includes('\n')) return false;
  if (dialect.width === 1) return cell.split('\n').length > 2;
  const before = text.slice(text.lastIndexOf('\n', start) + 1, start);
  const lines = (before + cell + matchAt(/[^\n]*/y, text, start + cell.length)).split(/\n+/);
  const fullness = (line: string): number =>
    Math.min(1, tightCount(line, dialect.separator) / (dialect.width - 1));
  const wholeRows = lines.reduce((sum, line) => sum + fullness(line), 0);
  return wholeRows >= Math.max(2, lines.length / 2);
}

/**
 * Rewrites the cells that open with a quote so that each is sound CSV. Left alone, a quote that
 * never closes makes a parser swallow the rows after it.
 */
export function mendStrayQuotes(text: string, dialect: Dialect): string {
  const boundary = `${dialect.separator}\\n`;
  const cellEnd = ` *(?=[${boundary}]|$)`;
  const opening = new RegExp(`(^|[${boundary}]) *"`, 'g');
  const soundCell = new RegExp(`"[^"]*(?:""[^"]*)*"${cellEnd}`, 'y');
  const undoubledCell = new RegExp(`"(?:[^"\\n]* "[^"\\n]+")+[^"\\n]*"${cellEnd}`, 'y');
  const bareCell = new RegExp(`[^${boundary}]*`, 'y');
  // A program that quotes even its headers leaves no stray quotes.
  const trusted = /^"[^"\n]*"(?:."[^"\n]*")+\n/.test(text);

  function cellAt(start: number): { found: string; mended: string } {
    const sound = matchAt(soundCell, text, start);
    if (sound && (trusted || !spansRows(text, start, sound, dialect))) {
      return { found: sound, mended: sound.trimEnd() };
    }
    const undoubled = matchAt(undoubledCell, text, start);
    if (undoubled) return { found: undoubled, mended: quote(undoubled.trimEnd().slice(1, -1)) };
    const bare = matchAt(bareCell, text, start)!;
    return { found: bare, mended: quote(bare.includes('"', 1) ? bare : bare.slice(1)) };
  }

  const pieces: string[] = [];
  let done = 0;
  for (let match = opening.exec(text); match; match = opening.exec(text)) {
    const start = opening.lastIndex - 1;
    const { found, mended } = cellAt(start);
    pieces.push(text.slice(done, match.index), match[1]!, mended);
    done = opening.lastIndex = start + found.length;
  }
  return pieces.join('') + text.slice(done);
}
