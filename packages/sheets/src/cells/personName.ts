const SUFFIX = /^(?:jr|sr|ii|iii|iv|ph\.? ?d|inc|ltd|llc)\.?$/i;
const PARTICLES = /^(?:(?:da|de|del|den|der|di|dos|du|el|la|le|saint|st\.?|ten|van|von) )+/i;
const TRAILING_INITIALS = /(?: (?:\S\.|[a-z]\b(?!\S))+| de| van| von)+$/i;

export function isSuffix(text: string): boolean {
  return SUFFIX.test(text.trim());
}

export function isOneWord(text: string): boolean {
  return !text.includes(' ');
}

export function commaParts(text: string): string[] {
  return text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Whether two parts are one person's "Last, First", because one is too short for a whole name. */
export function isLastThenFirst(last: string, first: string): boolean {
  return isOneWord(last.replace(PARTICLES, '')) || isOneWord(first.replace(TRAILING_INITIALS, ''));
}

/** One person's name from its comma-separated parts: "King, Martin, Jr." is "Martin King Jr.". */
export function firstNameFirst(parts: readonly string[]): string {
  const [last, ...given] = parts.filter((part) => !isSuffix(part));
  return given.length ? [...given, last, ...parts.filter(isSuffix)].join(' ') : parts.join(', ');
}

/** A person for each comma-separated part, except that "Jr." stays with the name before it. */
export function separatePeople(parts: readonly string[]): string[] {
  const names: string[] = [];
  for (const part of parts) {
    names.push(isSuffix(part) && names.length ? `${names.pop()}, ${part}` : part);
  }
  return names;
}
