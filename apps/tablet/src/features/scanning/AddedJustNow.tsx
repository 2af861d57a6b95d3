import type { ReactNode } from 'react';
import { Button, Section, UnfoldingCard } from '@/components';
import { useEntry } from '@/data';
import { showFailure } from '@/state/toast';
import type { Addition } from '@/widgets/books/additions';
import { BookLine } from '@/widgets/books/BookLine';
import { byline } from '@/widgets/books/wording';
import type { Box } from './useBox';

export function AddedJustNow({ box: { additions, forget } }: { box: Box }): ReactNode {
  if (!additions.length) return null;
  return (
    <Section title={`Added just now · ${additions.length}`}>
      <UnfoldingCard
        items={additions}
        render={(addition, index) => (
          <AdditionLine
            key={additions.length - index}
            addition={addition}
            onUndone={() => forget(addition)}
          />
        )}
      />
    </Section>
  );
}

function AdditionLine({
  addition,
  onUndone,
}: {
  addition: Addition;
  onUndone: () => void;
}): ReactNode {
  const book = useEntry(addition.bookId)?.book;
  if (!book) return null;
  return (
    <BookLine
      book={book}
      detail={addition.note ?? byline(book)}
      actions={
        <Button
          label="Undo"
          leaves
          spokenLabel={`Undo ${book.title}`}
          variant="link"
          onPress={() => addition.undo().then(onUndone, showFailure)}
        />
      }
    />
  );
}
