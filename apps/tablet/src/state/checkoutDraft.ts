import { create } from 'zustand';

export interface UnknownBook {
  isbn13: string;
  title: string;
}

export interface CheckoutDraft {
  studentId: string | null;
  bookIds: readonly string[];
  /** Scanned, but not in the catalog until they are given a title. */
  unknown: readonly UnknownBook[];
  /** Null means the usual loan period. */
  dueDate: string | null;
}

const BLANK: CheckoutDraft = { studentId: null, bookIds: [], unknown: [], dueDate: null };

export const useCheckoutDraft = create<CheckoutDraft>(() => BLANK);

export function startCheckout(prefilled?: Partial<CheckoutDraft>): void {
  useCheckoutDraft.setState({ ...BLANK, ...prefilled });
}

export function setBorrower(studentId: string | null): void {
  useCheckoutDraft.setState({ studentId });
}

export function setDueDate(dueDate: string): void {
  useCheckoutDraft.setState({ dueDate });
}

export function addToPile(bookId: string): void {
  useCheckoutDraft.setState(({ bookIds }) => ({ bookIds: [...new Set([bookId, ...bookIds])] }));
}

export function removeFromPile(bookId: string): void {
  useCheckoutDraft.setState(({ bookIds }) => ({ bookIds: bookIds.filter((id) => id !== bookId) }));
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

/** Only the teacher may add to the catalog. */
export function clearForStudent(): void {
  useCheckoutDraft.setState({ unknown: [] });
}
