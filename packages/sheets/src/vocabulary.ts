import { fold } from '@bookcubby/rules';

export interface HeaderMatch<Meaning> {
  meaning: Meaning;
  /** Lower is better, for when several columns have the same meaning. */
  rank: number;
}

const ASIDE = /[([][^()[\]]*[)\]]/g;
const INEXACT = 0.5;

/** A header without its case, accents, spaces and punctuation. */
export function headerKey(header: string): string {
  return fold(header).replace(/[^a-z0-9]/g, '');
}

/** Builds a header look-up from each meaning's comma-separated names, the likeliest first. */
export function vocabulary<Meaning extends string>(
  names: Partial<Record<Meaning, string>>,
): (header: string) => HeaderMatch<Meaning> | null {
  const known = new Map<string, HeaderMatch<Meaning>>();
  for (const [meaning, list] of Object.entries(names) as [Meaning, string][]) {
    list.split(',').forEach((name, rank) => known.set(headerKey(name), { meaning, rank }));
  }
  return (header) => {
    const exact = known.get(headerKey(header));
    if (exact) return exact;
    const near = known.get(headerKey(header.replace(ASIDE, '').split('/')[0]!));
    return near ? { ...near, rank: near.rank + INEXACT } : null;
  };
}
