import { QueryClient } from '@tanstack/react-query';

export const RECORD_PAGES_KEY = 'recordPages';

export function createQueryClient(): QueryClient {
  // Without networkMode 'always', TanStack Query pauses while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      // A failed read goes to the error screen, so that an outdated figure is never shown as current.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      // gcTime 0 drops a mutation's variables, such as a password, as soon as its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Reloads every query after a write. The record list goes first, because the user is waiting for it. */
export function refreshQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ queryKey: [RECORD_PAGES_KEY] });
  void queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== RECORD_PAGES_KEY });
}
