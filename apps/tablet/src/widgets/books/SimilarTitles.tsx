import type { Book } from '@bookcubby/records';
import { similarTitles } from '@bookcubby/rules';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Card, Section } from '@/components';
import { useLibrary } from '@/data';
import { BookLine } from './BookLine';

const MOST_SHOWN = 3;

interface Props {
  title: string;
  actionsFor: (book: Book) => ReactNode;
}

/** Books already in the catalog that the one being typed may be. */
export function SimilarTitles({ title, actionsFor }: Props): ReactNode {
  const entries = useLibrary((library) => library.catalog());
  const typed = useDeferredValue(title);
  const similar = useMemo(
    () => similarTitles(entries, typed).slice(0, MOST_SHOWN),
    [entries, typed],
  );
  if (!similar.length) return null;
  return (
    <Section title="Already in the catalog">
      <Card>
        {similar.map(({ book }) => (
          <BookLine key={book.id} book={book} actionsWrap actions={actionsFor(book)} />
        ))}
      </Card>
    </Section>
  );
}
