import type { Copy } from '@bookcubby/records';
import { counted, type CatalogEntry } from '@bookcubby/rules';
import type { Draft } from '../Draft';
import { Refusal } from '../errors';

export function putNewCopies(draft: Draft, bookId: string, count: number, after = 0): Copy[] {
  return Array.from({ length: count }, (_, i) =>
    draft.put('copies', {
      id: draft.newId(),
      bookId,
      copyNumber: after + i + 1,
      status: 'Available',
    }),
  );
}

function putMoreCopies(draft: Draft, { book, copies }: CatalogEntry, count: number): Copy[] {
  return putNewCopies(draft, book.id, count, copies.at(-1)?.copyNumber);
}

export function addCopy(draft: Draft, bookId: string): Copy {
  return putMoreCopies(draft, draft.entry(bookId), 1)[0]!;
}

/** Fewer copies means taking Available ones, highest number first. */
export async function setCopyCount(
  draft: Draft,
  entry: CatalogEntry,
  count: number,
): Promise<void> {
  const surplus = entry.circulating - count;
  if (surplus <= 0) return void putMoreCopies(draft, entry, -surplus);
  if (surplus > entry.available) {
    const out = entry.circulating - entry.available;
    throw new Refusal(`${counted(out, 'copy is', 'copies are')} checked out`, 'copies');
  }
  const taken = entry.copies.filter((copy) => copy.status === 'Available').slice(-surplus);
  const lent = await draft.everLent(taken);
  for (const copy of taken) {
    if (lent.has(copy.id)) draft.put('copies', { ...copy, status: 'Retired' });
    else draft.remove('copies', copy.id);
  }
}

export function retireCopy(draft: Draft, copyId: string): Copy {
  const copy = draft.existing('copies', copyId);
  if (copy.status !== 'Available') throw new Refusal('Only a copy that is in can be retired.');
  return draft.put('copies', { ...copy, status: 'Retired' });
}

export function bringBackCopy(draft: Draft, copyId: string): Copy {
  const copy = draft.existing('copies', copyId);
  if (copy.status !== 'Retired') throw new Refusal('That copy is not retired.');
  draft.existing('books', copy.bookId);
  return draft.put('copies', { ...copy, status: 'Available' });
}
