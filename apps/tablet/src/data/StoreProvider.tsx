import type { LibraryStore } from '@bookcubby/store';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { StoreContext } from './store';
import { TodayProvider } from './today';

function newQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the tablet's own database, so they must not wait for a network.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}

export function StoreProvider(props: { store: LibraryStore; children: ReactNode }): ReactNode {
  const { store, children } = props;
  const [queries] = useState(newQueryClient);
  useEffect(
    () => store.subscribe(() => void queries.invalidateQueries({ queryKey: ['library'] })),
    [store, queries],
  );
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={queries}>
        <TodayProvider>{children}</TodayProvider>
      </QueryClientProvider>
    </StoreContext>
  );
}
