import { guessLevelScale, type LevelScale } from '../cells/level';
import { unguardText } from '../cells/text';
import { bodyRows, columnIndexes, columnValues, headerCells, tableStart } from '../sheet';
import type { Sheet, Workbook } from '../sheet';
import { best } from '../tally';
import { columnsByContent } from './columnsByContent';
import { columnsByHeader } from './columnsByHeader';
import { isRepeatable, type BookField, type BookLayout } from './fields';
import { findHeaderRow } from './findHeaderRow';
import { fieldOfHeader, matchMainHeader } from './headerNames';

function levelScaleOf(sheet: Sheet, headerRow: number | null, column: number): LevelScale {
  const header = headerCells(sheet, headerRow)[column] ?? '';
  const cells = columnValues(bodyRows(sheet, headerRow), column);
  return guessLevelScale(header, cells.map(unguardText));
}

function layoutUnder(sheet: Sheet, headerRow: number | null): BookLayout {
  const headers = headerCells(sheet, headerRow);
  const body = bodyRows(sheet, headerRow);
  const fields = headers.some(fieldOfHeader)
    ? columnsByHeader(headers, body)
    : columnsByContent(body);
  const columns = columnIndexes(sheet.rows).map((index) => fields[index] ?? null);
  const levelScale = levelScaleOf(sheet, headerRow, columns.indexOf('level'));
  return { headerRow, columns, levelScale };
}

export function guessBookLayout(sheet: Sheet): BookLayout {
  return layoutUnder(sheet, findHeaderRow(sheet));
}

/** The layout after the teacher says what one column holds. */
export function withColumn(
  sheet: Sheet,
  layout: BookLayout,
  index: number,
  field: BookField | null,
): BookLayout {
  const columns = layout.columns.map((held) =>
    held && held === field && !isRepeatable(held) ? null : held,
  );
  columns[index] = field;
  const isNewLevel = field === 'level' && layout.columns[index] !== 'level';
  const levelScale = isNewLevel ? levelScaleOf(sheet, layout.headerRow, index) : layout.levelScale;
  return { ...layout, columns, levelScale };
}

/** The layout after the teacher says whether the table has a header. Chosen columns stay. */
export function withHeader(sheet: Sheet, layout: BookLayout, hasHeader: boolean): BookLayout {
  const headerRow = hasHeader ? (findHeaderRow(sheet) ?? tableStart(sheet)) : null;
  return layout.columns.some(Boolean) ? { ...layout, headerRow } : layoutUnder(sheet, headerRow);
}

/** 2 for a sheet that is plainly about books, 1 for one that may be, as a list of names is. */
function bookishness(sheet: Sheet, { headerRow, columns }: BookLayout): number {
  if (!columns.includes('title')) return 0;
  if (headerRow === null) return columns.includes('isbn') ? 2 : 1;
  const titleHeader = sheet.rows[headerRow]?.[columns.indexOf('title')] ?? '';
  const isCalledTitle = matchMainHeader(titleHeader)?.rank === 0;
  return isCalledTitle || columns.includes('authors') || columns.includes('isbn') ? 2 : 1;
}

/** The index of the longest sheet among those that look most like a list of books. */
export function likeliestBookSheet({ sheets }: Workbook): number {
  if (sheets.length === 1) return 0;
  const likeliest = best(sheets, (sheet) => {
    const layout = guessBookLayout(sheet);
    const rows = bodyRows(sheet, layout.headerRow).length;
    return rows && bookishness(sheet, layout) + rows / (rows + 1);
  });
  return likeliest ? sheets.indexOf(likeliest) : 0;
}
