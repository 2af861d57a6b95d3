import { SPACE } from '@bookcubby/design';
import { formatCount } from '@bookcubby/rules';
import type { LibraryCounts } from '@bookcubby/store';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text } from '@/components';
import { useStore } from '@/data';

const LABELS: Record<keyof LibraryCounts, string> = {
  books: 'Books',
  copies: 'Copies',
  covers: 'Covers',
  shelves: 'Shelves',
  students: 'Students',
  loans: 'Loans',
};
const KINDS = Object.keys(LABELS) as (keyof LibraryCounts)[];

export function CountsComparison({ incoming }: { incoming: LibraryCounts }): ReactNode {
  const store = useStore();
  const { data: current } = useQuery({
    queryKey: ['library', 'counts'],
    queryFn: () => store.counts(),
  });
  return (
    <Card>
      <Inline aria-hidden style={styles.line}>
        <Text type="overline" color="secondary" style={styles.figure}>
          This tablet
        </Text>
        <Text type="overline" color="accent" style={styles.figure}>
          Backup
        </Text>
      </Inline>
      {KINDS.map((kind) => (
        <Inline
          key={kind}
          accessible
          role="group"
          aria-label={`${LABELS[kind]}: ${current?.[kind] ?? 'unknown'} on this tablet, ${incoming[kind]} in the backup`}
          style={styles.line}
        >
          <Text type="strong" grow>
            {LABELS[kind]}
          </Text>
          <Text type="code" color="secondary" style={styles.figure}>
            {current && formatCount(current[kind])}
          </Text>
          <Text type="code" style={styles.figure}>
            {formatCount(incoming[kind])}
          </Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  figure: { width: '32%', textAlign: 'right' },
});
