import { tidy } from '@bookcubby/records';
import { isOneWord, isSuffix } from '../cells/personName';
import { columnIndexes, columnValues, tableStart, type Sheet } from '../sheet';
import { SheetError } from '../SheetError';
import { most, variety } from '../tally';
import { knownHeaderCount, type RosterLayout } from './layoutByHeader';
import { nameIn } from './studentName';

const CLASS_NAME =
  /^(?:(?:\d{1,2}|k)[ -]?[a-z]|\d+(?:st|nd|rd|th)\b.*|(?:room|rm|grade|class|period|group|year|mrs?|ms|miss)\b.+)$/i;
const YES_NO_OR_GENDER = /^(?:[mfxyn]|male|female|boy|girl|yes|no|true|false|active|inactive)$/i;
const FIX =
  'Put one student on each line, under the header “Name”, or “First name” and “Last name”.';

const holdsWholeNames = (values: readonly string[]): boolean =>
  most(values, (value) => !isOneWord(nameIn(value)));

/** Finds the names in a list with no header, and refuses if they could be in several places. */
export function layoutByContent(sheet: Sheet): RosterLayout {
  const rows = sheet.rows.slice(tableStart(sheet));
  const noNames = `No column of student names was found. ${FIX}`;
  if (knownHeaderCount(rows[0]) > 1) throw new SheetError(noNames);

  const columns = columnIndexes(rows)
    .map((index) => ({ index, values: columnValues(rows, index) }))
    .filter(({ values }) => !values.every((value) => YES_NO_OR_GENDER.test(tidy(value))));
  const namedClass = columns.find(({ values }) => most(values, (v) => CLASS_NAME.test(tidy(v))));
  const [names, ...wordy] = columns.filter(
    (column) => column !== namedClass && most(column.values, nameIn),
  );
  if (!names) throw new SheetError(noNames);

  const isWhole = holdsWholeNames(names.values);
  const repeating = columns.find((column) => {
    const { values } = column;
    if (column === names || !most(values, (v) => nameIn(v) || tidy(v).length <= 3)) return false;
    // Beside first names, a few repeats are siblings rather than a class.
    return isWhole ? variety(values) < 0.7 : values.length > 3 && variety(values) <= 0.5;
  });
  const classGroup = (namedClass ?? repeating)?.index ?? null;
  const layout = { headerRow: null, name: names.index, last: null, classGroup, namesRunOn: false };

  const [next, ...others] = wordy.filter(
    (column) => column !== repeating && !column.values.every(isSuffix),
  );
  if (!next) return layout;
  const isBeside = next.index === names.index + 1 && !others.length;
  const followsComma = next.values.every((value) => value.startsWith(' '));
  if (isBeside && followsComma && !(isWhole && holdsWholeNames(next.values))) {
    return { ...layout, namesRunOn: true };
  }
  if (isBeside && !isWhole) return { ...layout, last: next.index };
  throw new SheetError(`More than one column could hold the students’ names. ${FIX}`);
}
