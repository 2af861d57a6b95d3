/** Cells as the file holds them, untrimmed. A row may be shorter or longer than its neighbors. */
export type Row = readonly string[];

export interface Sheet {
  name: string;
  /** Empty rows are kept, so `rows[0]` is what a spreadsheet program calls row 1. */
  rows: readonly Row[];
}

export interface Workbook {
  /** Never empty. */
  sheets: Sheet[];
  /** Null for xlsx, which has no encoding to choose. */
  encoding: string | null;
}

export interface RowNote {
  row: number;
  reason: string;
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

export type Warn = (reason: string) => void;

const HEADER_SEARCH_DEPTH = 30;
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

export function isFilled(cell: string | undefined): cell is string {
  return !!cell && VISIBLE.test(cell);
}

export function hasContent(row: Row | undefined): boolean {
  return !!row && row.some(isFilled);
}

export function filledCount(row: Row | undefined): number {
  return row ? row.filter(isFilled).length : 0;
}

export function columnIndexes(rows: readonly Row[]): number[] {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  return Array.from({ length: width }, (_, index) => index);
}

/** The filled cells of one column. */
export function columnValues(rows: readonly Row[], index: number): string[] {
  return rows.map((row) => row[index]).filter(isFilled);
}

export function headerCells(sheet: Sheet, headerRow: number | null): Row {
  return headerRow === null ? [] : (sheet.rows[headerRow] ?? []);
}

export function firstBodyRow(headerRow: number | null): number {
  return headerRow === null ? 0 : headerRow + 1;
}

export function bodyRows(sheet: Sheet, headerRow: number | null): Row[] {
  return sheet.rows.slice(firstBodyRow(headerRow)).filter(hasContent);
}

/** The indexes of the first rows with content, among which a header may be. */
export function topRows({ rows }: Sheet): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < rows.length && indexes.length < HEADER_SEARCH_DEPTH; index++) {
    if (hasContent(rows[index])) indexes.push(index);
  }
  return indexes;
}

/** The index of the table's first row, below any lone lines such as the list's own title. */
export function tableStart(sheet: Sheet): number {
  const top = topRows(sheet);
  const wide = top.filter((index) => filledCount(sheet.rows[index]) > 1);
  return (wide.length * 2 > top.length ? wide[0] : top[0]) ?? 0;
}
