import { tidy } from '@bookcubby/records';
import { cut, unguardText } from '../cells/text';
import { bodyRows, headerCells, type Row, type Sheet } from '../sheet';
import type { BookLayout } from './fields';

export interface ColumnDescription {
  /** The header's text, or a name such as "Column A". */
  name: string;
  samples: string[];
}

const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;

function columnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetters(Math.floor(index / 26) - 1) + letter;
}

function firstValues(body: readonly Row[], index: number): string[] {
  const values: string[] = [];
  for (let i = 0; i < body.length && values.length < SAMPLE_COUNT; i++) {
    const cell = body[i]?.[index];
    const text = cell && cut(tidy(unguardText(cell)), SAMPLE_LENGTH);
    if (text) values.push(text);
  }
  return values;
}

/** One description for each of the layout's columns. */
export function describeColumns(sheet: Sheet, layout: BookLayout): ColumnDescription[] {
  const headers = headerCells(sheet, layout.headerRow);
  const body = bodyRows(sheet, layout.headerRow);
  return layout.columns.map((_, index) => ({
    name: tidy(headers[index] ?? '') || `Column ${columnLetters(index)}`,
    samples: firstValues(body, index),
  }));
}
