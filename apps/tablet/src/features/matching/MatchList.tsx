import type { Student } from '@bookcubby/records';
import { counted, MATCH_POINTS, type FoundBooks, type Match } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { CardList, EmptyState, Icon, Line, Notice, Stack, useOverlay } from '@/components';
import { useGo } from '@/widgets/useGo';
import { BreakdownSheet } from './BreakdownSheet';
import { MatchRow } from './MatchRow';
import { useMatchingAdvice } from './useMatchingAdvice';

export function MatchList({ student, found }: { student: Student; found: FoundBooks }): ReactNode {
  const { matches, readBefore, isFallback } = found;
  const go = useGo();
  const advice = useMatchingAdvice(student);
  const breakdown = useOverlay<Match>();
  const [showsRead, setShowsRead] = useState(false);

  if (!matches.length && !readBefore.length) {
    return (
      <EmptyState
        icon="book"
        tone="neutral"
        title="No books available"
        message="Suggestions come from books that are on the shelf now. Try another genre, take some returns, or add books."
      />
    );
  }

  const items: (Match | 'fold')[] = readBefore.length
    ? [...matches, 'fold', ...(showsRead ? readBefore : [])]
    : matches;
  return (
    <>
      <CardList
        items={items}
        getItemType={(item) => typeof item}
        header={
          (isFallback || advice.length > 0) && (
            <Stack gap="sm">
              {isFallback && (
                <Notice tone="warning" title="No strong matches — showing all available" />
              )}
              {advice}
            </Stack>
          )
        }
        render={(item) =>
          item === 'fold' ? (
            <Line
              icon="history"
              label="Read before"
              detail={`${counted(readBefore.length, 'book')}, with ${-MATCH_POINTS.readBefore} points off`}
              aria-expanded={showsRead}
              onPress={() => setShowsRead(!showsRead)}
            >
              <Icon name={showsRead ? 'collapse' : 'expand'} color="secondary" />
            </Line>
          ) : (
            <MatchRow
              match={item}
              onChoose={() =>
                go.toCheckout({ studentId: student.id, bookIds: [item.entry.book.id] })
              }
              onExplain={() => breakdown.show(item)}
            />
          )
        }
      />
      {breakdown.shown && (
        <BreakdownSheet match={breakdown.shown} student={student} onClose={breakdown.close} />
      )}
    </>
  );
}
