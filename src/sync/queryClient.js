import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Request results decide whether the server is reachable, so a request is always tried.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && error.status >= 500,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
