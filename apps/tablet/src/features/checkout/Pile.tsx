import { formatIsbn } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, Card, CardBody, Inline, Line, Section, Stack, TextField } from '@/components';
import { useEntry, useIsHandedOver, useLoansOfBook } from '@/data';
import {
  removeFromPile,
  removeUnknown,
  titleUnknown,
  useCheckoutDraft,
  type UnknownBook,
} from '@/state/checkoutDraft';
import { AvailabilityBadge } from '@/widgets/books/AvailabilityBadge';
import { BookLine } from '@/widgets/books/BookLine';
import { byline } from '@/widgets/books/wording';
import { NoCopyIn } from './NoCopyIn';
import type { Checkout } from './useCheckout';

/** The books about to be lent. One that can't be says why in its own row, and holds up no other. */
export function Pile({ checkout }: { checkout: Checkout }): ReactNode {
  const { bookIds, unknown, studentId } = useCheckoutDraft();
  const isEmpty = !bookIds.length && !unknown.length;
  if (isEmpty && !studentId) return null;
  return (
    <Section title="Books to check out">
      <Card>
        {isEmpty && (
          <Line icon="scan" label="Scan a book" detail="Or find it by title or author." />
        )}
        {unknown.map((book) => (
          <UnknownLine key={book.isbn13} book={book} onAdd={() => checkout.catalogUnknown(book)} />
        ))}
        {bookIds.map((bookId) => (
          <PileLine key={bookId} bookId={bookId} studentId={studentId} />
        ))}
      </Card>
    </Section>
  );
}

function PileLine({ bookId, studentId }: { bookId: string; studentId: string | null }): ReactNode {
  const entry = useEntry(bookId);
  const isHandedOver = useIsHandedOver();
  const held = useLoansOfBook(bookId, 'Open').find(({ student }) => student.id === studentId);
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
            onPress={() => removeFromPile(bookId)}
          />
        }
      >
        <AvailabilityBadge entry={entry} />
      </BookLine>
      {!available && <NoCopyIn bookId={bookId} />}
    </>
  );
}

function UnknownLine({
  book: { isbn13, title },
  onAdd,
}: {
  book: UnknownBook;
  onAdd: () => unknown;
}): ReactNode {
  return (
    <CardBody>
      <Inline>
        <Stack grow>
          <TextField
            label="Title of the new book"
            hint={`ISBN ${formatIsbn(isbn13)}. With a title, it joins the catalog and is lent with the rest.`}
            autoFocus
            autoCapitalize="words"
            value={title}
            onChange={(typed) => titleUnknown(isbn13, typed)}
            onSubmit={onAdd}
          />
        </Stack>
        <Button
          label="Remove the new book"
          icon="close"
          iconOnly
          variant="plain"
          onPress={() => removeUnknown(isbn13)}
        />
      </Inline>
    </CardBody>
  );
}
