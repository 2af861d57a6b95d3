import { LIMITS } from '@bookcubby/records';
import type { Choice, Warn } from '../sheet';
import { best, sample, share } from '../tally';
import { isPlaceholder, withPlainDigits } from './text';

export type LevelScale = 'ten' | 'letters' | 'lexile' | 'grade';

export const LEVEL_SCALES: Choice<LevelScale>[] = [
  { value: 'ten', label: '1–10' },
  { value: 'letters', label: 'Letters (A–Z)' },
  { value: 'lexile', label: 'Lexile' },
  { value: 'grade', label: 'Grade or AR' },
];

/** Where each level begins, from level 1 up. */
const FIRST_LETTERS = [...'AEKNQTWZ'].map((letter) => letter.charCodeAt(0));
const FIRST_LEXILES = [0, 200, 450, 600, 750, 850, 950, 1000, 1050, 1100];
const HIGHEST_LEXILE = 2000;
const HIGHEST_GRADE = 13;

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SCALE_NAME = /^(?:level|lexile|grades?|grl?|ar|atos)\b[.:]? ?| grade$/gi;
const RANGE = / ?(?:[-–—/]|\bTO\b) ?/;
const LEXILE = /^(?:AD|GN|HL|IG|NC)? ?(\d+)(?:[.,]0{1,2})? ?L?$/;
const GRADE = /^(\d+)(?:[.,]\d+)?(?:ST|ND|RD|TH)?\+?$/;
const KINDERGARTEN = /\b(?:PRE-? ?K|[PT]?K|KINDER(?:GARTEN)?|PRESCHOOL)\b/g;

/** A single value, or the middle of a range such as "3-5", rounded down. */
function middle(text: string, valueOf: (end: string) => number): number {
  const ends = text.split(RANGE).map(valueOf);
  return Math.floor(ends.reduce((sum, end) => sum + end) / ends.length);
}

function band(starts: readonly number[], value: number): number | null {
  return starts.filter((start) => start <= value).length || null;
}

const CONVERTERS: Record<LevelScale, (text: string) => number | null> = {
  ten(text) {
    const level = Number(/^(\d+)(?:[.,]0+)?$/.exec(text)?.[1]);
    return level >= 1 && level <= LIMITS.level ? level : null;
  },
  letters(text) {
    if (/^Z ?\+$/.test(text)) return LIMITS.level;
    const letter = middle(text, (run) =>
      ALPHABET.includes(run) ? run.charCodeAt(0) + (run.length - 1) / 2 : NaN,
    );
    return band(FIRST_LETTERS, letter);
  },
  lexile(text) {
    if (/^BR ?\d*L?$/.test(text)) return 1;
    const digits = text.replace(/[,. ](?=\d{3})/g, '');
    const measure = middle(digits, (end) => Number(LEXILE.exec(end)?.[1]));
    return measure <= HIGHEST_LEXILE ? band(FIRST_LEXILES, measure) : null;
  },
  grade(text) {
    const grade = middle(text.replace(KINDERGARTEN, '0'), (end) => Number(GRADE.exec(end)?.[1]));
    return grade <= HIGHEST_GRADE ? Math.min(grade + 1, LIMITS.level) : null;
  },
};

const HEADER_HINTS: [RegExp, LevelScale][] = [
  [/1\W10/, 'ten'],
  [/lexile/i, 'lexile'],
  [/grad[eo]|atos|accelerated|(?:^|[\W_])ar(?:$|[\W_]|level|book)/i, 'grade'],
];
/** A number that fits several scales belongs to the narrowest. */
const NARROWEST_FIRST: LevelScale[] = ['ten', 'letters', 'grade', 'lexile'];
/** How much more of a column a wider scale must read, so that one typo does not change it. */
const CLEAR_LEAD = 0.15;

function bareLevel(cell: string): string {
  return withPlainDigits(cell).replace(SCALE_NAME, '').toUpperCase();
}

/** The part of a column, from 0 to 1, that reads on a scale. */
export function readableShare(cells: readonly string[], scale: LevelScale): number {
  const levels = sample(cells).filter((cell) => !isPlaceholder(cell));
  return levels.length ? share(levels.map(bareLevel), CONVERTERS[scale]) : 1;
}

function hintedScale(header: string, cells: readonly string[]): LevelScale | undefined {
  const named = HEADER_HINTS.find(([hint]) => hint.test(header))?.[1];
  const has = (shape: RegExp): boolean => cells.some((cell) => shape.test(cell));
  // Among numbers, K is kindergarten and not a letter level.
  return named ?? (has(/^\s*\d/) && has(/\bk\b|\d(?:st|nd|rd|th)/i) ? 'grade' : undefined);
}

export function guessLevelScale(header: string, cells: readonly string[]): LevelScale {
  const hinted = hintedScale(header, cells);
  if (hinted && readableShare(cells, hinted) >= 0.5) return hinted;
  // Any small number is a possible Lexile measure, but no real column holds only those.
  const mayBeLexile = share(sample(cells), (cell) => /\d{3}|\dL|BR/i.test(cell)) >= 0.5;
  const fits = NARROWEST_FIRST.filter((scale) => mayBeLexile || scale !== 'lexile').map(
    (scale) => ({ scale, readable: readableShare(cells, scale) }),
  );
  const highest = best(fits, ({ readable }) => readable)?.readable ?? 0;
  return fits.find(({ readable }) => readable >= highest * (1 - CLEAR_LEAD))!.scale;
}

/** The level from 1 to 10, and a tag that keeps what the cell said if that was anything else. */
export function readLevel(
  cell: string,
  scale: LevelScale,
  warn: Warn,
): { level: number | null; tags: string[] } {
  if (isPlaceholder(cell)) return { level: null, tags: [] };
  const text = withPlainDigits(cell);
  const level = CONVERTERS[scale](bareLevel(text));
  if (level && scale === 'ten') return { level, tags: [] };
  if (!level) warn(`The level “${text}” is not on the chosen scale, so it is kept only as a tag.`);
  if (level && scale === 'lexile') return { level, tags: [`Lexile ${bareLevel(text)}`] };
  if (level && scale === 'letters') return { level, tags: [`Level ${bareLevel(text)}`] };
  return { level, tags: [/[a-z]{4}|^ar\b/i.test(text) ? text : `Level ${text}`] };
}
