import { SPACE } from '@bookcubby/design';
import { formatDay } from '@bookcubby/rules';
import type { LoanDetails } from '@bookcubby/store';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Button, CardList, Inline, Text } from '@/components';
import { useStore, useToday } from '@/data';
import { useWindowShape } from '@/responsive';
import { BookLine } from '@/widgets/books/BookLine';
import { returnLoan } from '@/widgets/loans/returnLoan';
import { standingOf } from '@/widgets/loans/standing';
import { useLoanActions, type LoanActions } from '@/widgets/loans/useLoanActions';
import { useGo } from '@/widgets/useGo';

export function LoanTable({ loans }: { loans: readonly LoanDetails[] }): ReactNode {
  const { isWide } = useWindowShape();
  const actions = useLoanActions();
  return (
    <>
      <CardList<LoanDetails | 'headings'>
        items={isWide ? ['headings', ...loans] : loans}
        getItemType={(item) => typeof item}
        render={(item) =>
          item === 'headings' ? <Headings /> : <LoanRow details={item} onMore={actions.open} />
        }
      />
      {actions.overlay}
    </>
  );
}

function Headings(): ReactNode {
  return (
    <Inline aria-hidden gap="md" style={styles.headings}>
      <Text type="overline" color="secondary" grow>
        Book
      </Text>
      <Text type="overline" color="secondary" style={styles.student}>
        Student
      </Text>
      <Text type="overline" color="secondary" style={styles.due}>
        Due
      </Text>
    </Inline>
  );
}

function LoanRow({
  details,
  onMore,
}: {
  details: LoanDetails;
  onMore: LoanActions['open'];
}): ReactNode {
  const { loan, book, student } = details;
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const { isWide, isPhone } = useWindowShape();
  const isOpen = loan.status === 'Open';
  const due = formatDay(loan.dueDate, today);
  const standing = standingOf(loan, today);
  const which = `${book.title}, ${student.displayName}`;

  const dueFacts = (
    <Inline wrap style={isWide ? styles.due : styles.dueBelow}>
      <Text type="code">{isWide ? due : `Due ${due}`}</Text>
      {standing && <Badge {...standing} />}
    </Inline>
  );
  const buttons = isOpen && (
    <>
      <Button
        label="Return"
        leaves
        spokenLabel={`Return ${which}`}
        icon={isPhone ? 'return' : undefined}
        iconOnly={isPhone}
        onPress={() => returnLoan(store, details)}
      />
      {!isPhone && (
        <Button
          label={`More for ${which}`}
          icon="more"
          iconOnly
          variant="plain"
          onPress={() => onMore(loan)}
        />
      )}
    </>
  );
  const openBook = book.deleted ? undefined : () => go.toBook(book.id);

  return (
    <BookLine
      book={book}
      spokenLabel={[which, `due ${due}`, standing?.label].filter(Boolean).join(', ')}
      onPress={isOpen ? () => onMore(loan) : openBook}
      actions={<Inline style={isWide && styles.buttons}>{buttons}</Inline>}
      {...(!isWide && { detail: student.displayName, extra: dueFacts })}
    >
      {isWide && (
        <>
          <Inline style={styles.student}>
            <Avatar name={student.displayName} />
            <Text lines={1}>{student.displayName}</Text>
          </Inline>
          {dueFacts}
        </>
      )}
    </BookLine>
  );
}

const BUTTONS_WIDTH = 148;

const styles = StyleSheet.create({
  headings: {
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: BUTTONS_WIDTH + SPACE.lg,
  },
  student: { width: '24%', flexShrink: 0 },
  due: { width: 204, flexShrink: 0, rowGap: 0 },
  dueBelow: { marginTop: 2, rowGap: 0 },
  buttons: { minWidth: BUTTONS_WIDTH, justifyContent: 'flex-end' },
});
