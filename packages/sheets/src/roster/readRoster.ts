import { LIMITS, nameKey, tidy } from '@bookcubby/records';
import { commaParts, firstNameFirst, isSuffix } from '../cells/personName';
import { cut, isPlaceholder, unguardText } from '../cells/text';
import { filledCount, firstBodyRow, hasContent, headerCells } from '../sheet';
import type { Row, RowNote, Sheet } from '../sheet';
import { layoutByContent } from './layoutByContent';
import { layoutByHeader, type RosterLayout } from './layoutByHeader';
import { isRosterHeading, nameIn } from './studentName';

export interface RosterReading {
  students: { row: number; displayName: string; classGroup: string | null }[];
  skipped: RowNote[];
}

function cellAt(row: Row, index: number | null): string {
  return index === null ? '' : unguardText(row[index] ?? '');
}

/** The name's cell, with those after it that an unquoted comma split off. */
function wholeNameCell(row: Row, { name, namesRunOn }: RosterLayout): string {
  let end = name + (namesRunOn ? 2 : 1);
  if (isSuffix(cellAt(row, end)) || (namesRunOn && isSuffix(cellAt(row, end - 1)))) end++;
  return row.slice(name, end).map(unguardText).join(', ');
}

/** The name's comma-separated parts: one for "Ava Chen" and two for "Chen, Ava". */
function nameParts(row: Row, layout: RosterLayout): string[] {
  if (layout.last === null) return commaParts(nameIn(wholeNameCell(row, layout)));
  const first = nameIn(cellAt(row, layout.name));
  const last = nameIn(cellAt(row, layout.last));
  // A column called "Name" may hold the whole name, though another holds a part of it.
  if (last.startsWith(`${first} `) || last.endsWith(`, ${first}`)) return commaParts(last);
  if (first.endsWith(` ${last}`) || first.startsWith(`${last}, `)) return commaParts(first);
  return [`${first} ${last}`.trim()];
}

function reasonToSkip(row: Row, parts: readonly string[], headers: Row): string | null {
  const name = parts.join(', ');
  if (headers.length && headers.every((header, i) => nameKey(header) === nameKey(row[i] ?? ''))) {
    return 'This row repeats the header.';
  }
  if (filledCount(row) === 1 && isRosterHeading(row.join(''))) {
    return `“${tidy(row.join(''))}” looks like a heading, not a name.`;
  }
  if (/^(?:#?n\/a|tbd|totals?|)$/i.test(name)) return 'This row has no name.';
  if (parts.filter((part) => !isSuffix(part)).length > 2) {
    return `“${name}” looks like several names. Put each on a line of its own.`;
  }
  return name.length > LIMITS.name ? `A name can have at most ${LIMITS.name} characters.` : null;
}

/** The students in a class list. Throws a SheetError if it is unclear where the names are. */
export function readRoster(sheet: Sheet): RosterReading {
  const reading: RosterReading = { students: [], skipped: [] };
  if (!sheet.rows.some(hasContent)) return reading;
  const layout = layoutByHeader(sheet) ?? layoutByContent(sheet);
  const headers = headerCells(sheet, layout.headerRow);

  sheet.rows.forEach((cells, index) => {
    if (index < firstBodyRow(layout.headerRow) || !hasContent(cells)) return;
    const row = index + 1;
    const parts = nameParts(cells, layout);
    const reason = reasonToSkip(cells, parts, headers);
    const group = cut(tidy(cellAt(cells, layout.classGroup)), LIMITS.name);
    const classGroup = isPlaceholder(group) ? null : group;
    if (reason) reading.skipped.push({ row, reason });
    else reading.students.push({ row, displayName: firstNameFirst(parts), classGroup });
  });
  return reading;
}
