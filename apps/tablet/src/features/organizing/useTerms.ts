import { countFacet, sortByName } from '@bookcubby/rules';
import type { Done, Library, LibraryStore } from '@bookcubby/store';
import { useMemo } from 'react';
import { useLibrary } from '@/data';

export type TermKind = 'genre' | 'tag' | 'author';

export interface ManagedTerm {
  /** What the catalog's filter of this kind knows it by. */
  key: string;
  name: string;
  count: number;
}

interface TermActions {
  rename: (store: LibraryStore, key: string, name: string) => Promise<Done<unknown>>;
  remove?: (store: LibraryStore, key: string) => Promise<Done<unknown>>;
}

export const TERM_ACTIONS: Record<TermKind, TermActions> = {
  genre: {
    rename: (store, key, name) => store.renameGenre(key, name),
    remove: (store, key) => store.deleteGenre(key),
  },
  tag: {
    rename: (store, key, name) => store.renameTerm('tags', key, name),
    remove: (store, key) => store.deleteTag(key),
  },
  author: { rename: (store, key, name) => store.renameTerm('authors', key, name) },
};

/** Each kind in order of name, which puts a misspelling next to the right spelling. */
export function useTerms(): Record<TermKind, ManagedTerm[]> {
  const entries = useLibrary((library) => library.catalog());
  const genres = useLibrary((library) => library.genres());
  const genre = useMemo(() => {
    const counts = countFacet(entries, 'genre');
    return genres.map(({ id, name }) => ({ key: id, name, count: counts.get(id) ?? 0 }));
  }, [entries, genres]);
  return {
    genre,
    tag: useSorted((library) => library.tags()),
    author: useSorted((library) => library.authors()),
  };
}

function useSorted(select: (library: Library) => ManagedTerm[]): ManagedTerm[] {
  const terms = useLibrary(select);
  return useMemo(() => sortByName(terms, (term) => term.name), [terms]);
}
