import Papa from 'papaparse';
import { hasContent, type Row } from '../sheet';
import { guessDialect, type Dialect } from './dialect';
import { checkRowCount } from './limits';
import { mendStrayQuotes } from './strayQuotes';

/** Excel obeys this line and hides it, so it counts as no row. */
const SEPARATOR_LINE = /^"?sep=([\t;,|:~])"?[\t;, ]*\n/i;
/** Without chunks, papaparse takes quadratic time on Hermes. */
const CHUNK_SIZE = 16_384;
/** papaparse recurses once for each chunk, so their number is kept within the call stack. */
const MAX_CHUNKS = 400;

/** Rejoins text such as `Bud, Not Buddy`, typed without quotes, where it makes a row too long. */
function rejoinProse(row: Row, { separator, width }: Dialect): Row {
  if (row.length <= width) return row;
  const joined: string[] = [];
  for (const cell of row) {
    const continues = joined.length > 0 && /^ +\S/.test(cell);
    joined.push(continues ? joined.pop()! + separator + cell : cell);
  }
  return joined.length >= width ? joined : row;
}

export function parseCsv(source: string): Row[] {
  const withSeparatorLine = source.replace(/\r\n?/g, '\n');
  const text = withSeparatorLine.replace(SEPARATOR_LINE, '');
  const dialect = guessDialect(text, SEPARATOR_LINE.exec(withSeparatorLine)?.[1]);
  const rows: Row[] = [];
  let rowsWithContent = 0;
  const config = {
    delimiter: dialect.separator,
    newline: '\n' as const,
    chunkSize: Math.max(CHUNK_SIZE, Math.ceil(text.length / MAX_CHUNKS)),
    chunk({ data }: Papa.ParseResult<string[]>) {
      for (const row of data) rows.push(rejoinProse(row, dialect));
      rowsWithContent += data.filter(hasContent).length;
      checkRowCount(rowsWithContent);
    },
  };
  Papa.parse(mendStrayQuotes(text, dialect), config);
  return rows;
}
