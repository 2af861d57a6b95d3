import { counted, formatCount } from '@bookcubby/rules';
import { useMemo } from 'react';
import { useLibrary } from '@/data';

/** The counts under the Library's title. */
export function useCatalogFacts(shownCount: number): string[] {
  const entries = useLibrary((library) => library.catalog());
  const copies = useMemo(
    () => entries.reduce((sum, entry) => sum + entry.circulating, 0),
    [entries],
  );
  const books = counted(entries.length, 'book');
  return shownCount < entries.length
    ? [`${formatCount(shownCount)} of ${books}`]
    : [books, counted(copies, 'copy', 'copies')];
}
