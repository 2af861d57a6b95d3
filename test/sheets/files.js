import { guessBookLayout, readBooks, readWorkbook } from '@bookcubby/sheets';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function zip(parts) {
  const entries = Object.entries(parts).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

function cellXml(value, address) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

function worksheetXml(rows) {
  const xml = rows.map((row, index) => {
    const cells = row.map((value, column) => cellXml(value, `${'ABCDEFGH'[column]}${index + 1}`));
    return row.length ? `<row r="${index + 1}">${cells.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`;
}

/** The bytes of a workbook, from `{ sheetName: rows }`. */
export function xlsx(sheets) {
  const each = (xmlOf) => Object.keys(sheets).map((name, index) => xmlOf(name, index + 1));
  const listed = each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`);
  const linked = each(
    (_, n) =>
      `<Relationship Id="r${n}" Type="${RELATIONSHIP}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  );
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${linked.join('')}</Relationships>`,
    ...Object.fromEntries(
      each((name, n) => [`xl/worksheets/sheet${n}.xml`, worksheetXml(sheets[name])]),
    ),
  });
}

export async function firstSheet(file) {
  const { sheets } = await readWorkbook(typeof file === 'string' ? strToU8(file) : file);
  return sheets[0];
}

export function readRows(rows, catalog, shelves) {
  const sheet = { name: 'Books', rows };
  return readBooks(sheet, guessBookLayout(sheet), catalog, shelves);
}

/** Reads text or bytes as an import does when the teacher changes nothing. */
export async function readFile(file, catalog) {
  return readRows((await firstSheet(file)).rows, catalog);
}

/** Reads one book for each of a column's cells. */
export function readColumn(header, cells, shelves) {
  const rows = cells.map((cell, index) => [`Story ${index}`, cell, 'Paperback']);
  return readRows([['Title', header, 'Binding'], ...rows], [], shelves);
}

export const rowsOf = (notes) => notes.map(({ row }) => row);
export const titlesOf = ({ books }) => books.map(({ title }) => title);
