import { formatIsbn } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, Notice, Stack, UnfoldingCard } from '@/components';
import { useCirculation } from '@/data';
import { showFailure } from '@/state/toast';
import { BookLine } from '@/widgets/books/BookLine';
import { lacksIsbn, type Returns } from './useReturns';

/** An unknown barcode may be on a book that was lent by search, since it has no ISBN yet. */
export function WhichBook({ isbn13, returns }: { isbn13: string; returns: Returns }): ReactNode {
  const { out } = useCirculation();
  return (
    <Stack gap="sm">
      <Notice
        icon="barcode"
        title="Is it one of these?"
        detail={`It will take the ISBN ${formatIsbn(isbn13)}, and scan next time.`}
      >
        <Button label="None of these" onPress={returns.dismissUnknown} />
      </Notice>
      <UnfoldingCard
        items={out.filter(lacksIsbn)}
        render={(details) => (
          <BookLine
            key={details.loan.id}
            book={details.book}
            detail={details.student.displayName}
            actions={
              <Button
                label="Return"
                spokenLabel={`Return ${details.book.title}, ${details.student.displayName}`}
                leaves
                onPress={() => returns.takeBackAs(details, isbn13).catch(showFailure)}
              />
            }
          />
        )}
      />
    </Stack>
  );
}
