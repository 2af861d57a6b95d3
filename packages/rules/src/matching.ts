import { LIMITS, nameKey, type Student } from '@bookcubby/records';
import type { CatalogEntry } from './catalogEntry';
import { sortByRank } from './ordering';

export const MATCH_POINTS = {
  genre: 40,
  perInterest: 10,
  allInterests: 30,
  levelFits: 30,
  levelNear: 15,
  noLevel: 10,
  readBefore: -20,
} as const;
const STRONG_POINTS = 30;

export interface Match {
  entry: CatalogEntry;
  /** The sum of `parts`, never below zero. It decides the order and what counts as strong. */
  points: number;
  /** The points as a share, out of 100, of the most that this reader can get. */
  score: number;
  parts: { genre: number; interests: number; level: number; readBefore: number };
  sharedInterests: readonly string[];
  /** Above zero when the book is harder than the reader's level. */
  levelGap: number | null;
  wasRead: boolean;
}

function interestPoints(count: number): number {
  return Math.min(count * MATCH_POINTS.perInterest, MATCH_POINTS.allInterests);
}

function levelPoints(gap: number | null): number {
  if (gap === null) return MATCH_POINTS.noLevel;
  const distance = Math.abs(gap);
  return distance <= 1 ? MATCH_POINTS.levelFits : distance === 2 ? MATCH_POINTS.levelNear : 0;
}

export function mostPoints(student: Student): number {
  return MATCH_POINTS.genre + MATCH_POINTS.levelFits + interestPoints(student.interests.length);
}

type Scorer = (entry: CatalogEntry, wasRead?: boolean) => Match;

function scorerFor(student: Student, penalizeRead = false): Scorer {
  const interestKeys = student.interests.map(nameKey);
  const most = mostPoints(student);
  return (entry, wasRead = false) => {
    const { genreId, readingLevel } = entry.book;
    const levelGap = readingLevel === null ? null : readingLevel - student.comfortLevel;
    const sharedInterests = student.interests.filter((_, i) =>
      entry.tagKeys.includes(interestKeys[i]!),
    );
    const parts = {
      genre: genreId && student.favoriteGenreIds.includes(genreId) ? MATCH_POINTS.genre : 0,
      interests: interestPoints(sharedInterests.length),
      level: levelPoints(levelGap),
      readBefore: wasRead && penalizeRead ? MATCH_POINTS.readBefore : 0,
    };
    const points = Math.max(0, parts.genre + parts.interests + parts.level + parts.readBefore);
    const score = Math.round((100 * points) / most);
    return { entry, points, score, parts, sharedInterests, levelGap, wasRead };
  };
}

const isStrong = (match: Match): boolean => match.points >= STRONG_POINTS;
const byPoints = (match: Match): number => 100 - match.points;

/** Nearest level first, the easier before the harder, and books with no level last. */
function byLevelFit({ levelGap }: Match): number {
  return levelGap === null ? 2 * LIMITS.level : 2 * Math.abs(levelGap) + Number(levelGap > 0);
}

export interface ReadingRecord {
  readBookIds: ReadonlySet<string>;
  heldBookIds: ReadonlySet<string>;
}

export interface FoundBooks {
  matches: Match[];
  /** Books set aside by `excludeRead`. */
  readBefore: Match[];
  /** No match was strong, so the lists hold every available book. */
  isFallback: boolean;
}

/** Ranks available books for a reader. Ties keep the order of `byTitle`. */
export function findBooks(
  byTitle: readonly CatalogEntry[],
  student: Student,
  { readBookIds, heldBookIds }: ReadingRecord,
  excludeRead: boolean,
): FoundBooks {
  const score = scorerFor(student, excludeRead);
  const candidates = byTitle
    .filter(({ book, available }) => available > 0 && !heldBookIds.has(book.id))
    .map((entry) => score(entry, readBookIds.has(entry.book.id)));
  const isSetAside = (match: Match): boolean => excludeRead && match.wasRead;
  const strong = candidates.filter(isStrong);
  const isFallback = strong.every(isSetAside);
  const ranked = isFallback ? sortByRank(candidates, byLevelFit) : sortByRank(strong, byPoints);
  return {
    matches: ranked.filter((match) => !isSetAside(match)),
    readBefore: ranked.filter(isSetAside),
    isFallback,
  };
}

/** Active students for whom a book is a strong match and new, the highest score first. */
export function findReaders(
  entry: CatalogEntry,
  students: readonly Student[],
  borrowerIds: ReadonlySet<string>,
): { student: Student; match: Match }[] {
  const readers = students
    .filter((student) => student.active && !borrowerIds.has(student.id))
    .map((student) => ({ student, match: scorerFor(student)(entry) }))
    .filter(({ match }) => isStrong(match));
  return sortByRank(readers, ({ match }) => 100 - match.score);
}
