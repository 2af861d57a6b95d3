import type { ReactNode } from 'react';
import { Button, Card, Line, Section } from '@/components';
import { useEntry, useIsHandedOver, useLoansOfBook } from '@/data';
import { hasPile, removeFromPile, useCheckoutDraft } from '@/state/checkoutDraft';
import { AvailabilityBadge } from '@/widgets/books/AvailabilityBadge';
import { BookLine } from '@/widgets/books/BookLine';
import { byline } from '@/widgets/books/wording';
import { NoCopyIn } from './NoCopyIn';
import { UnknownLine } from './UnknownLine';
import type { Checkout } from './useCheckout';

/** The books about to be lent. One that can't be says why in its own row, and holds up no other. */
export function Pile({ checkout }: { checkout: Checkout }): ReactNode {
  const { bookIds, unknown } = useCheckoutDraft();
  const isEmpty = !useCheckoutDraft(hasPile);
  if (isEmpty && !checkout.student) return null;
  return (
    <Section title="Books to check out">
      <Card>
        {isEmpty && (
          <Line icon="scan" label="Scan a book" detail="Or find it by title or author." />
        )}
        {unknown.map((book) => (
          <UnknownLine key={book.isbn13} unknown={book} />
        ))}
        {bookIds.map((bookId) => (
          <PileLine key={bookId} bookId={bookId} checkout={checkout} />
        ))}
      </Card>
    </Section>
  );
}

function PileLine({ bookId, checkout }: { bookId: string; checkout: Checkout }): ReactNode {
  const entry = useEntry(bookId);
  const isHandedOver = useIsHandedOver();
  const held = useLoansOfBook(bookId, 'Open').find(
    ({ student }) => student.id === checkout.student?.id,
  );
  if (!entry) return null;
  const { book, available } = entry;
  return (
    <>
      <BookLine
        book={book}
        detail={
          held && !isHandedOver ? `${held.student.displayName} already has a copy` : byline(book)
        }
        actions={
          <Button
            label={`Remove ${book.title}`}
            icon="close"
            iconOnly
            variant="plain"
            leaves
            onPress={() => removeFromPile(bookId)}
          />
        }
      >
        <AvailabilityBadge entry={entry} />
      </BookLine>
      {!available && <NoCopyIn bookId={bookId} checkout={checkout} />}
    </>
  );
}
