import { SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Stack } from '@/components';
import { useIsHandedOver, useLoansOfBook } from '@/data';
import { HolderLine } from '@/widgets/loans/HolderLine';
import type { Checkout } from './useCheckout';

const ACTIONS = {
  out: { alone: 'Return', andLend: 'Return and lend' },
  lost: { alone: 'Found', andLend: 'Found, lend it' },
};

/** The book is in a child's hand, so some record is behind. One tap puts it right. */
export function NoCopyIn({ bookId, checkout }: { bookId: string; checkout: Checkout }): ReactNode {
  const isHandedOver = useIsHandedOver();
  const out = useLoansOfBook(bookId, 'Open');
  const lost = useLoansOfBook(bookId, 'Lost');
  const loans = isHandedOver ? [] : [...out, ...lost];
  const advice = loans.length
    ? 'If you have it in hand, say whose copy it was.'
    : 'Every copy is retired. Bring one back on the book’s page.';

  return (
    <Stack>
      <Stack style={styles.notice}>
        <Notice
          tone="warning"
          title={out.length ? 'All copies out' : 'No copy to lend'}
          detail={isHandedOver ? 'Please ask your teacher.' : advice}
        />
      </Stack>
      {loans.map((details) => (
        <HolderLine
          key={details.loan.id}
          details={details}
          action={
            ACTIONS[details.loan.status === 'Lost' ? 'lost' : 'out'][
              checkout.canLendOneMore ? 'andLend' : 'alone'
            ]
          }
          onAction={() => checkout.passOn(details)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
