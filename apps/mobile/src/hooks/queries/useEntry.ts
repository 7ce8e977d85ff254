import { type DictEntry, normalizeHeadword } from '@mynah/shared';
import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../useRuntime';
import type { QueryState } from './useCachedQuery';

/** Shows the stored entry at once, and refreshes it from the API. `data` is null for an unknown `headword`. */
export function useEntry(headword: string): QueryState<DictEntry | null> {
  const { dictionaryStore } = useRuntime();
  const key = normalizeHeadword(headword);
  const storedQuery = useQuery({
    queryKey: ['entry', 'stored', key],
    queryFn: () => dictionaryStore.readStoredEntries([key]),
    // A download may have stored the entry since the last read.
    staleTime: 0,
  });
  const remoteQuery = useQuery({
    queryKey: ['entry', 'remote', key],
    queryFn: () => dictionaryStore.refreshEntry(key),
  });

  const entry = remoteQuery.data ?? storedQuery.data?.[0];
  const refetch = (): void => void remoteQuery.refetch();
  if (entry || storedQuery.isFetching) return { data: entry, error: null, refetch };
  return { data: remoteQuery.data, error: remoteQuery.error, refetch };
}
