import { readList } from './list';
import {
  commaParts,
  firstNameFirst,
  isLastThenFirst,
  isOneWord,
  isSuffix,
  separatePeople,
} from './personName';

const ROLE =
  '(?:(?:goodreads )?author|editors?|illustrator|translator|narrator|photographer|compiler|contributor|adapter|foreword|introduction|(?:eds?|ill|illus|trans)\\.)';
const ASIDES = [
  new RegExp(` ?[([]${ROLE}[^)\\]]*[)\\]]`, 'gi'),
  new RegExp(`, ${ROLE}\\.?(?=,|$)`, 'g'),
  /(?:, ?| \()(?:[bd]\. |ca\. )?\d{4}\??(?:[-–](?:\d{4})?)?\)?\.?/g,
  /,? (?:et al\.?|and others)$/gi,
  /^(?:(?:written|edited|retold|illustrated|translated|pictures)(?: and illustrated)? )?by /gi,
];
const CREDIT = /,? (?:and )?(?:illustrated|illus\.|pictures|translated) by | with | ?\/ ?/i;
const AND = /,? (?:and|&) /i;
/** These words are also found inside names, as in "Ortega y Gasset". */
const AND_ABROAD = /^(\S+ [^,]+) (?:y|et|und|en|e) (\S+ [^,]+)$/;
const FIRST_NAME_IN_BRACKETS = /^([^,()]+) \(([^,()]+)\)$/;
const SPELLED_OUT_INITIALS = /\. \([^()]*\)/;
const CLOSING_PERIOD = /([a-z]{3})\.$/;
const KNOWN_BY_ONE_NAME = /^(?:aesop|aliki|avi|demi|disney|hergé|homer)$/i;
const ENOUGH_EVIDENCE = 20;

function isOnePerson(parts: readonly string[]): boolean {
  const [last, first, ...more] = parts.filter((part) => !isSuffix(part));
  return !!last && !!first && !more.length && isLastThenFirst(last, first);
}

/** "Dillon, Leo, Dillon, Diane" as two people, or null if the parts are not such pairs. */
function invertedPairs(parts: readonly string[]): string[] | null {
  const pairs = parts.flatMap((_, index) => (index % 2 ? [] : [parts.slice(index, index + 2)]));
  return pairs.every(isOnePerson) ? pairs.map(firstNameFirst) : null;
}

function splitAtCommas(text: string, commasPartPeople: boolean): string[] {
  const [, last, first] = FIRST_NAME_IN_BRACKETS.exec(text) ?? [];
  if (last && first && isLastThenFirst(last, first)) return [`${first} ${last}`];
  if (!text.includes(',')) return text ? [text] : [];

  const parts = commaParts(text.replace(SPELLED_OUT_INITIALS, '.'));
  if (parts.every((part) => FIRST_NAME_IN_BRACKETS.test(part))) {
    return parts.flatMap((part) => splitAtCommas(part, commasPartPeople));
  }
  if (commasPartPeople) return separatePeople(parts);
  if (!isOnePerson(parts)) return invertedPairs(parts) ?? separatePeople(parts);
  return [
    firstNameFirst(
      parts.map((part) => (isSuffix(part) ? part : part.replace(CLOSING_PERIOD, '$1'))),
    ),
  ];
}

/** Completes the lone first name in "Stan and Jan Berenstain" or "Berenstain, Stan and Jan". */
function withSharedSurname(sides: string[]): string[] {
  const [left, right] = sides;
  if (!left || !right || sides.length > 2) return sides;
  const isFirstName = (side: string): boolean => isOneWord(side) && !KNOWN_BY_ONE_NAME.test(side);
  if (isFirstName(right) && isOnePerson(commaParts(left))) {
    return [left, `${right} ${commaParts(left)[0]}`];
  }
  if (isFirstName(left) && !isOneWord(right) && !right.includes(',')) {
    return [`${left} ${right.split(' ').pop()}`, right];
  }
  return sides;
}

/**
 * Whether a column so plainly lists people with commas that "Homer, Robert Fagles" must be two of
 * them, though it has the shape of "Brown, Margaret Wise".
 */
export function listsPeopleWithCommas(cells: readonly string[]): boolean {
  const pairs = cells.map(commaParts).filter((parts) => parts.length === 2);
  return pairs.length >= ENOUGH_EVIDENCE && pairs.filter(isOnePerson).length < pairs.length / 8;
}

/** The people in a cell, each with the first name first and without roles or life dates. */
export function readAuthors(cell: string, commasPartPeople = false): string[] {
  return readList(cell, (part) =>
    ASIDES.reduce((text, aside) => text.replace(aside, ''), part)
      .split(CREDIT)
      .flatMap((credit) => withSharedSurname(credit.replace(AND_ABROAD, '$1 & $2').split(AND)))
      .flatMap((side) => splitAtCommas(side.trim(), commasPartPeople)),
  );
}
