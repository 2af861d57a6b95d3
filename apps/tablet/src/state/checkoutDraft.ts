import { create } from 'zustand';

export interface UnknownBook {
  isbn13: string;
  title: string;
}

export interface CheckoutDraft {
  /** The class whose names are showing. */
  classKey: string | null;
  studentId: string | null;
  bookIds: readonly string[];
  /** Scanned, but not in the catalog until they are given a title. */
  unknown: readonly UnknownBook[];
  search: string;
  /** Null means the usual loan period. */
  dueDate: string | null;
}

const BLANK: CheckoutDraft = {
  classKey: null,
  studentId: null,
  bookIds: [],
  unknown: [],
  search: '',
  dueDate: null,
};

export const useCheckoutDraft = create<CheckoutDraft>(() => BLANK);

export const changeCheckout: (change: Partial<CheckoutDraft>) => void = useCheckoutDraft.setState;

export function startCheckout(prefilled?: Partial<CheckoutDraft>): void {
  changeCheckout({ ...BLANK, ...prefilled });
}

/** Clears all that belonged to one child. The class and the due date stay. */
export function callNextChild(): void {
  useCheckoutDraft.setState(({ classKey, dueDate }) => ({ ...BLANK, classKey, dueDate }));
}

export function hasPile(
  { bookIds, unknown }: CheckoutDraft = useCheckoutDraft.getState(),
): boolean {
  return bookIds.length + unknown.length > 0;
}

export function addToPile(bookId: string): void {
  useCheckoutDraft.setState(({ bookIds }) => ({ bookIds: [...new Set([bookId, ...bookIds])] }));
}

export function removeFromPile(...goneIds: string[]): void {
  useCheckoutDraft.setState(({ bookIds }) => ({
    bookIds: bookIds.filter((id) => !goneIds.includes(id)),
  }));
}

export function addUnknown(isbn13: string): void {
  useCheckoutDraft.setState(({ unknown }) =>
    unknown.some((book) => book.isbn13 === isbn13)
      ? {}
      : { unknown: [{ isbn13, title: '' }, ...unknown] },
  );
}

export function titleUnknown(isbn13: string, title: string): void {
  useCheckoutDraft.setState(({ unknown }) => ({
    unknown: unknown.map((book) => (book.isbn13 === isbn13 ? { isbn13, title } : book)),
  }));
}

export function removeUnknown(isbn13: string): void {
  useCheckoutDraft.setState(({ unknown }) => ({
    unknown: unknown.filter((book) => book.isbn13 !== isbn13),
  }));
}
