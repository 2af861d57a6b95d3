import type { Shelf } from '@bookcubby/records';
import { formatCount, type ShelfReview } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Inline, Section, Stack, Text } from '@/components';
import { useLibrary, useShelfLoad } from '@/data';
import { shelfName } from '@/widgets/books/wording';
import { copiesOver, fullness } from '@/widgets/shelves/fullness';
import { FullnessMeter } from '@/widgets/shelves/FullnessMeter';

export function ShelfOutlook({ review }: { review: ShelfReview }): ReactNode {
  const shelves = useLibrary((library) => library.shelves());
  return (
    <Section
      title={review.suggestions.length ? 'Now, and after these moves' : 'How full each shelf is'}
    >
      <Stack gap="lg">
        {shelves.map((shelf) => (
          <Outlook key={shelf.id} shelf={shelf} after={review.copiesAfter.get(shelf.id) ?? 0} />
        ))}
      </Stack>
    </Section>
  );
}

function Outlook({ shelf, after }: { shelf: Shelf; after: number }): ReactNode {
  const now = useShelfLoad(shelf.id).copies;
  return (
    <Stack gap="xs">
      <Inline>
        <Text type="label" lines={1} grow>
          {shelfName(shelf)}
        </Text>
        <Text type="count" color={copiesOver(shelf, after) ? 'danger' : 'secondary'}>
          {now === after ? '' : `${formatCount(now)} → `}
          {fullness(shelf, after)}
        </Text>
      </Inline>
      <FullnessMeter shelf={shelf} copies={after} />
    </Stack>
  );
}
