import { tidy } from '@bookcubby/records';
import { unguardText } from '../cells/text';
import { bodyRows, headerCells, type Row, type Sheet } from '../sheet';
import { BOOK_FIELDS, type BookField, type BookLayout } from './fields';
import { isCatalogExport } from './writeCatalogCsv';

/** A sheet seen through a layout, so that cells are asked for by field. */
export interface Table {
  sheet: Sheet;
  layout: BookLayout;
  headers: Row;
  body: readonly Row[];
  /** In the app's own export every row is a book of its own, with its title as it should be. */
  isOwnExport: boolean;
  /** The row's cells for a field that several columns can hold. */
  cells: (row: Row, field: BookField) => string[];
  cell: (row: Row, field: BookField) => string;
  /** The different values of a field, tidied. */
  values: (field: BookField) => string[];
}

export function tableOf(sheet: Sheet, layout: BookLayout): Table {
  const headers = headerCells(sheet, layout.headerRow);
  const body = bodyRows(sheet, layout.headerRow);
  const indexes = new Map(BOOK_FIELDS.map(({ value }) => [value, [] as number[]]));
  layout.columns.forEach((field, index) => field && indexes.get(field)!.push(index));

  const cells: Table['cells'] = (row, field) =>
    indexes.get(field)!.map((index) => unguardText(row[index] ?? ''));
  const cell: Table['cell'] = (row, field) => cells(row, field)[0] ?? '';
  const values: Table['values'] = (field) =>
    [...new Set(body.map((row) => cell(row, field)))].map(tidy).filter(Boolean);

  const isOwnExport = isCatalogExport(headers);
  return { sheet, layout, headers, body, isOwnExport, cells, cell, values };
}
