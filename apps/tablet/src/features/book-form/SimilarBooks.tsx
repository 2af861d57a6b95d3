import type { Book } from '@bookcubby/records';
import { parseIsbn, similarTitles } from '@bookcubby/rules';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Card, Section } from '@/components';
import { useLibrary, useStore } from '@/data';
import { showFailure } from '@/state/toast';
import { BookLine } from '@/widgets/books/BookLine';
import { addCopyOf, type Addition } from '@/widgets/books/additions';
import type { BookForm } from './useBookForm';

const MOST_SHOWN = 3;

interface Props extends Pick<BookForm, 'fields'> {
  onUsed: (addition: Addition) => void;
}

/** Books already in the catalog that the one being typed may be. */
export function SimilarBooks({ fields: { control }, onUsed }: Props): ReactNode {
  const store = useStore();
  const entries = useLibrary((library) => library.catalog());
  const title = useDeferredValue(useWatch({ control, name: 'title' }));
  const isbn13 = parseIsbn(useWatch({ control, name: 'isbn13' }));
  const similar = useMemo(
    () => similarTitles(entries, title).slice(0, MOST_SHOWN),
    [entries, title],
  );
  if (!similar.length) return null;

  async function attach({ id }: Book, isbn: string): Promise<Addition> {
    const { undo } = await store.attachIsbn(id, isbn);
    return { bookId: id, note: 'ISBN attached', undo };
  }

  return (
    <Section title="Already in the catalog">
      <Card>
        {similar.map(({ book }) => (
          <BookLine
            key={book.id}
            book={book}
            actionsWrap
            actions={
              <>
                <Button
                  label="Add a copy"
                  spokenLabel={`Add a copy of ${book.title}`}
                  variant="link"
                  onPress={() => addCopyOf(store, book.id).then(onUsed, showFailure)}
                />
                {isbn13 && !book.isbn13 && (
                  <Button
                    label="Attach ISBN"
                    spokenLabel={`Attach ISBN to ${book.title}`}
                    onPress={() => attach(book, isbn13).then(onUsed, showFailure)}
                  />
                )}
              </>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
