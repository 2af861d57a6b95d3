import { RADIUS, SPACE } from '@bookcubby/design';
import { counted, daysOverdue } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import {
  Badge,
  Button,
  EmptyState,
  Inline,
  Section,
  Stack,
  Text,
  UnfoldingCard,
} from '@/components';
import { useShelf, useToday } from '@/data';
import { showFailure } from '@/state/toast';
import { themedStyles } from '@/theme';
import { BookLine } from '@/widgets/books/BookLine';
import { Cover } from '@/widgets/books/Cover';
import type { Returned, Returns } from './useReturns';
import { WhichBook } from './WhichBook';
import { WhoseCopy } from './WhoseCopy';

export function ReturnLog({ returns }: { returns: Returns }): ReactNode {
  const { undecided, unknownIsbn, returned } = returns;
  const [latest] = returned;
  if (!latest && !unknownIsbn && !undecided.bookIds.length) {
    return (
      <EmptyState
        icon="return"
        title="Scan a book to return it"
        message="There is nothing to tap. Each book is returned at once, and its shelf shows here."
      />
    );
  }
  return (
    <>
      {unknownIsbn && <WhichBook isbn13={unknownIsbn} returns={returns} />}
      {undecided.bookIds.map((bookId) => (
        <WhoseCopy key={bookId} bookId={bookId} returns={returns} />
      ))}
      {latest && <WhereItGoes {...latest} />}
      {latest && (
        <Section title={`Returned just now · ${returned.length}`}>
          <UnfoldingCard
            items={returned}
            render={(item) => <ReturnedLine key={item.details.loan.id} {...item} />}
          />
        </Section>
      )}
    </>
  );
}

/** Large enough for the child with the book to read from a step away. */
function WhereItGoes({ details: { book } }: Returned): ReactNode {
  const styles = useStyles();
  const shelf = useShelf(book.shelfId);
  return (
    <Inline gap="lg" style={styles.banner}>
      <Cover book={book} width={92} />
      <Stack gap="xs" grow>
        <Text type="overline" color="good">
          {shelf ? 'Put it on' : 'Returned'}
        </Text>
        <Text type="title">{shelf?.code ?? 'No shelf yet'}</Text>
        <Text type="lead" color="secondary" lines={2}>
          {shelf?.label}
        </Text>
      </Stack>
    </Inline>
  );
}

function ReturnedLine({ details: { book, student, loan }, undo }: Returned): ReactNode {
  const shelf = useShelf(book.shelfId);
  const late = daysOverdue(loan.dueDate, useToday());
  return (
    <BookLine
      book={book}
      detail={`From ${student.displayName}${late ? ` · ${counted(late, 'day')} late` : ''}`}
      actions={
        <Button
          label="Undo"
          leaves
          spokenLabel={`Undo ${book.title}`}
          variant="link"
          onPress={() => undo().catch(showFailure)}
        />
      }
    >
      {shelf && <Badge label={shelf.code} mono />}
    </BookLine>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { padding: SPACE.lg, borderRadius: RADIUS.lg, backgroundColor: colors.goodTint },
}));
