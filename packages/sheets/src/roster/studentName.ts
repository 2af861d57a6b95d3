import { tidy } from '@bookcubby/records';

const LIST_MARK = /^(?:[-–—*•◦▪●○·☐✓>]+|[(#]?\d+(?:[.):]+| ?[-–] | ))\s*/;
/** An email, a link, or a word with the digits of an id, a date or a phone number. */
const PRIVATE_WORD = /@|:\/\/|\d\D?\d\D?\d/;
const LOOSE_ENDS = /^[\s,;:|–—-]+|[\s,;:|–—-]+$/g;
const HEADING =
  /\b(?:roster|class list|students|homeroom|school|total)\b|\b(?:room|grade|period|class|group|year) (?:\d|of\b|.$)|(?:['’]s?|my|our|\d(?:st|nd|rd|th)) (?:class|grade|period)\b|:$/i;

/** A cell without its number or bullet, and without any email or id beside the name. */
export function nameIn(cell: string): string {
  const words = tidy(cell).replace(LIST_MARK, '').split(' ');
  const name = words.filter((word) => !PRIVATE_WORD.test(word)).join(' ');
  return /\p{L}/u.test(name) ? name.replace(LOOSE_ENDS, '').replace(/^"([^"]+)"$/, '$1') : '';
}

export function isRosterHeading(cell: string): boolean {
  const words = tidy(cell).split(' ');
  return HEADING.test(words.filter((word) => !word.includes('@')).join(' '));
}
