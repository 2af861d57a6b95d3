import { commaParts, isOneWord, separatePeople } from '../cells/personName';
import { parseCsv } from '../file/csv';
import { readRoster, type RosterReading } from './readRoster';

const AND = /,? (?:and|&) /i;

function namesOnOneLine(line: string): string[] {
  if (line.includes(';')) return line.split(';');
  const names = separatePeople(commaParts(line.replace(AND, ',')));
  const isLastThenFirst = names.length === 2 && names.some(isOneWord) && !AND.test(line);
  return isLastThenFirst ? [line] : names;
}

/**
 * The students in pasted text: a name a line, columns from a spreadsheet, or one line of names,
 * whose rows count the names. Throws a SheetError if it is unclear where the names are.
 */
export function readPastedNames(text: string): RosterReading {
  const line = text.trim();
  const rows = /[\r\n\t]/.test(line) ? parseCsv(text) : namesOnOneLine(line).map((name) => [name]);
  return readRoster({ name: 'Pasted names', rows });
}
