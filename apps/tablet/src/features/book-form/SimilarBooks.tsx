import type { Book } from '@bookcubby/records';
import { parseIsbn } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components';
import { useStore } from '@/data';
import { showFailure } from '@/state/toast';
import { addCopyOf, type Addition } from '@/widgets/books/additions';
import { SimilarTitles } from '@/widgets/books/SimilarTitles';
import type { BookForm } from './useBookForm';

interface Props extends Pick<BookForm, 'fields'> {
  onUsed: (addition: Addition) => void;
}

export function SimilarBooks({ fields: { control }, onUsed }: Props): ReactNode {
  const store = useStore();
  const [title, typedIsbn] = useWatch({ control, name: ['title', 'isbn13'] });
  const isbnFor = (book: Book): string | null => (book.isbn13 ? null : parseIsbn(typedIsbn));

  async function attach(book: Book): Promise<Addition> {
    const { undo } = await store.attachIsbn(book.id, isbnFor(book)!);
    return { bookId: book.id, note: 'ISBN attached', undo };
  }

  /** The copy in hand should scan next time, so its ISBN goes with it where it can. */
  async function addCopy(book: Book): Promise<Addition> {
    const attached = isbnFor(book) ? await attach(book) : undefined;
    const added = await addCopyOf(store, book.id);
    return { ...added, undo: () => added.undo().then(attached?.undo) };
  }

  return (
    <SimilarTitles
      title={title}
      actionsFor={(book) => (
        <>
          <Button
            label="Add a copy"
            spokenLabel={`Add a copy of ${book.title}`}
            variant="link"
            onPress={() => addCopy(book).then(onUsed, showFailure)}
          />
          {isbnFor(book) && (
            <Button
              label="Attach ISBN"
              spokenLabel={`Attach ISBN to ${book.title}`}
              onPress={() => attach(book).then(onUsed, showFailure)}
            />
          )}
        </>
      )}
    />
  );
}
