import { searchList } from '@bookcubby/rules';
import { useState, type ReactNode } from 'react';
import { Columns, EmptyState, SearchField, Segmented } from '@/components';
import { useCirculation } from '@/data';
import { LoanTable } from './LoanTable';

const WHEN_EMPTY = {
  out: {
    icon: 'circulation',
    title: 'Nothing checked out',
    message:
      'Tap Check out, choose a name and scan a book. It will be listed here until it comes back.',
  },
  overdue: {
    icon: 'done',
    tone: 'good',
    title: 'Nothing overdue',
    message: 'Every book that is out is on time.',
  },
  returnedToday: {
    icon: 'return',
    title: 'Nothing returned today',
    message: 'With Quick Return, one scan brings a book back in.',
  },
} as const;

export function CirculationLists(): ReactNode {
  const lists = useCirculation();
  const [segment, setSegment] = useState<keyof typeof lists>('out');
  const [query, setQuery] = useState('');
  const found = searchList(lists[segment], query, ({ book, student }) =>
    [book.title, ...book.authors, student.displayName, student.classGroup].join(' '),
  );
  return (
    <>
      <Columns min={380}>
        <Segmented
          label="Loans to show"
          segments={[
            { value: 'out', label: 'Out', count: lists.out.length },
            { value: 'overdue', label: 'Overdue', count: lists.overdue.length, urgent: true },
            { value: 'returnedToday', label: 'Returned today', count: lists.returnedToday.length },
          ]}
          value={segment}
          onChange={setSegment}
        />
        <SearchField label="Search book or student" value={query} onChange={setQuery} />
      </Columns>
      {found.length ? (
        <LoanTable key={segment} loans={found} />
      ) : lists[segment].length ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No loans match"
          message="Try a word of the title, or a student’s name."
        />
      ) : (
        <EmptyState {...WHEN_EMPTY[segment]} />
      )}
    </>
  );
}
