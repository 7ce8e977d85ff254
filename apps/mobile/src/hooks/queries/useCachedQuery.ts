import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { useRuntime } from '../useRuntime';

/** Loading while both `data` and `error` are absent. */
export interface QueryState<T> {
  data: T | undefined;
  /** Set only when there is no data to show. */
  error: Error | null;
  refetch(): void;
}

/** Shows the stored copy of a response at once, and replaces it when the API answers. */
export function useCachedQuery<T>(
  key: string,
  schema: z.ZodType<T>,
  fetchResponse: () => Promise<T>,
): QueryState<T> {
  const { responseCache } = useRuntime();
  const storedQuery = useQuery({
    queryKey: ['stored', key],
    queryFn: () => responseCache.readResponse(key, schema),
  });
  const remoteQuery = useQuery({
    queryKey: ['remote', key],
    queryFn: async () => {
      const response = await fetchResponse();
      await responseCache.writeResponse(key, response);
      return response;
    },
  });

  const data = remoteQuery.data ?? storedQuery.data ?? undefined;
  return {
    data,
    error: data || storedQuery.isPending ? null : remoteQuery.error,
    refetch: () => void remoteQuery.refetch(),
  };
}
