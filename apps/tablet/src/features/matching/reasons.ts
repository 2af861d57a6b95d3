import type { Tone } from '@bookcubby/design';
import type { Genre } from '@bookcubby/records';
import { MATCH_POINTS, type Match } from '@bookcubby/rules';

export interface Reason {
  label: string;
  tone?: Tone;
}

function levelReason({ levelGap, parts }: Match): Reason {
  if (levelGap === null) return { label: 'No level' };
  if (parts.level === MATCH_POINTS.levelFits) return { label: 'Level fits', tone: 'good' };
  if (parts.level === MATCH_POINTS.levelNear) {
    return { label: levelGap > 0 ? 'A stretch' : 'An easy read', tone: 'warning' };
  }
  return { label: levelGap > 0 ? 'Much harder' : 'Much easier', tone: 'danger' };
}

export function reasonsFor(match: Match, genre: Genre | undefined): Reason[] {
  const { parts, sharedInterests, wasRead } = match;
  const reasons: (Reason | false)[] = [
    parts.genre > 0 && { label: `Genre: ${genre?.name.toLowerCase()}`, tone: 'accent' },
    sharedInterests.length > 0 && { label: `Likes ${sharedInterests.join(', ')}` },
    levelReason(match),
    wasRead && { label: 'Read before' },
  ];
  return reasons.filter((reason) => reason !== false);
}
