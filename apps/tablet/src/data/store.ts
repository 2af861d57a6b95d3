import type { Library, LibraryStore } from '@bookcubby/store';
import { createContext, use, useSyncExternalStore } from 'react';

export const StoreContext = createContext<LibraryStore | null>(null);

export function useStore(): LibraryStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore needs a StoreProvider above it');
  return store;
}

/**
 * Reads from the library, and renders again when the answer changes. `select` must give the same
 * object for as long as nothing has, as the library's own look-ups do.
 */
export function useLibrary<Value>(select: (library: Library) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => select(store.library));
}
