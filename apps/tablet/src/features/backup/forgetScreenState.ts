import { stopSelecting } from '@/state/bookSelection';
import { resetCatalogQuery } from '@/state/catalogQuery';
import { startCheckout } from '@/state/checkoutDraft';
import { showInPane } from '@/state/panes';

/** Filters and selections name records of a library that has just been replaced. */
export function forgetScreenState(): void {
  resetCatalogQuery();
  stopSelecting();
  startCheckout();
  showInPane({ bookId: null, studentId: null });
}
