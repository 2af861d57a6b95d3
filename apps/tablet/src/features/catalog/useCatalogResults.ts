import { filterCatalog, searchCatalog, type CatalogEntry } from '@bookcubby/rules';
import { useMemo } from 'react';
import { useLibrary } from '@/data';
import { useCatalogQuery } from '@/state/catalogQuery';

/** The books that the search and the filters leave, in the chosen order. */
export function useCatalogResults(): readonly CatalogEntry[] {
  const entries = useLibrary((library) => library.catalog(library.device.catalogOrder));
  const { text, filters } = useCatalogQuery();
  const filtered = useMemo(() => filterCatalog(entries, filters), [entries, filters]);
  return useMemo(() => searchCatalog(filtered, text), [filtered, text]);
}
