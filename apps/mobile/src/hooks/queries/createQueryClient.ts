import { QueryClient } from '@tanstack/react-query';

export const STALE_TIME_MS = 5 * 60_000;

/** Queries also read local files, so they run offline too. A failure is shown at once, with a retry button. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
