import { formatIsbn } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { Button, CardBody, Inline, Line, Stack, TextField } from '@/components';
import { useIsHandedOver, useStore } from '@/data';
import { removeUnknown, titleUnknown, type UnknownBook } from '@/state/checkoutDraft';
import { showFailure } from '@/state/toast';
import { SimilarTitles } from '@/widgets/books/SimilarTitles';
import { identifyAs, identifyByTitle } from './identify';

export function UnknownLine({ unknown }: { unknown: UnknownBook }): ReactNode {
  const { isbn13, title } = unknown;
  const store = useStore();
  const isHandedOver = useIsHandedOver();
  const remove = (
    <Button
      label="Remove the new book"
      icon="close"
      iconOnly
      variant="plain"
      leaves
      onPress={() => removeUnknown(isbn13)}
    />
  );

  if (isHandedOver) {
    return (
      <Line
        icon="barcode"
        label={title || 'A book that isn’t in the catalog'}
        detail={title ? '' : 'Please ask your teacher.'}
      >
        {remove}
      </Line>
    );
  }
  return (
    <CardBody>
      <Inline>
        <Stack grow>
          <TextField
            label="Title of the new book"
            hint={`ISBN ${formatIsbn(isbn13)}. With a title, it is lent with the rest.`}
            autoFocus
            autoCapitalize="words"
            value={title}
            onChange={(typed) => titleUnknown(isbn13, typed)}
            onSubmit={() => identifyByTitle(store, unknown).catch(showFailure)}
          />
        </Stack>
        {remove}
      </Inline>
      <SimilarTitles
        title={title}
        actionsFor={(book) => (
          <Button
            label="It’s this one"
            spokenLabel={`It’s this one: ${book.title}`}
            onPress={() => identifyAs(store, isbn13, book).catch(showFailure)}
          />
        )}
      />
    </CardBody>
  );
}
