import type { Book } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { useGenre, useStore } from '@/data';
import { CoverArt } from './CoverArt';

export function Cover({ book, width }: { book: Book; width?: number }): ReactNode {
  const store = useStore();
  const genre = useGenre(book.genreId);
  return (
    <CoverArt
      title={book.title}
      author={book.authors[0]}
      genre={genre?.name}
      photo={book.coverUri && store.coverAddress(book.coverUri)}
      width={width}
    />
  );
}
