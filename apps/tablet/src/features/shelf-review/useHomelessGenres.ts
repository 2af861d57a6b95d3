import type { Genre } from '@bookcubby/records';
import { countFacet } from '@bookcubby/rules';
import { useMemo } from 'react';
import { useLibrary } from '@/data';

export type HomelessGenre = Genre & { count: number };

/** Genres that have books but that no shelf lists, the largest first. */
export function useHomelessGenres(): HomelessGenre[] {
  const catalog = useLibrary((library) => library.catalog());
  const genres = useLibrary((library) => library.genres());
  const shelves = useLibrary((library) => library.shelves());
  return useMemo(() => {
    const counts = countFacet(catalog, 'genre');
    const housed = new Set(shelves.flatMap((shelf) => shelf.genreIds));
    return genres
      .map((genre) => ({ ...genre, count: counts.get(genre.id) ?? 0 }))
      .filter(({ id, count }) => count > 0 && !housed.has(id))
      .sort((a, b) => b.count - a.count);
  }, [catalog, genres, shelves]);
}
