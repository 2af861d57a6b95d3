import type { Student } from '@bookcubby/records';
import { listed, MATCH_POINTS, mostPoints, type Match } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Line, MenuSheet, Text, type LineProps } from '@/components';
import { useGenre } from '@/data';
import { ScoreRing } from './ScoreRing';

interface Props {
  match: Match;
  student: Student;
  onClose: () => void;
}

export function BreakdownSheet({ match, student, onClose }: Props): ReactNode {
  const { entry, parts, sharedInterests, points, score } = match;
  const { title, genreId, readingLevel } = entry.book;
  const genre = useGenre(genreId);
  return (
    <MenuSheet title={title} detail={`How it suits ${student.displayName}`} onClose={onClose}>
      <Part
        icon="book"
        label="Genre"
        detail={
          genre
            ? `${genre.name} is ${parts.genre ? 'a' : 'not a'} favorite`
            : 'This book has no genre'
        }
        points={parts.genre}
      />
      <Part
        icon="tag"
        label="Interests"
        detail={
          sharedInterests.length
            ? `Tagged ${listed(sharedInterests)}: ${MATCH_POINTS.perInterest} each, up to ${MATCH_POINTS.allInterests}`
            : 'No interest is among its tags'
        }
        points={parts.interests}
      />
      <Part
        icon="level"
        label="Level"
        detail={
          readingLevel
            ? `Level ${readingLevel}, for a reader at ${student.comfortLevel}`
            : 'This book has no level'
        }
        points={parts.level}
      />
      {parts.readBefore !== 0 && (
        <Part icon="history" label="Read before" points={parts.readBefore} />
      )}
      <Line
        icon="match"
        label={`${points} of ${mostPoints(student)} points`}
        detail="The score is that share of the most any book could get for this reader."
      >
        <ScoreRing score={score} />
      </Line>
    </MenuSheet>
  );
}

function Part({ points, ...line }: LineProps & { points: number }): ReactNode {
  return (
    <Line {...line}>
      <Text type="lead" color={points > 0 ? 'good' : points < 0 ? 'danger' : 'secondary'}>
        {points < 0 ? `−${-points}` : `+${points}`}
      </Text>
    </Line>
  );
}
