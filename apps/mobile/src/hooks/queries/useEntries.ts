import { type DictEntry, normalizeHeadword } from '@mynah/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../useRuntime';

type EntryMap = ReadonlyMap<string, DictEntry>;

interface EntriesState {
  /** By `normalizeHeadword`. While `isLoading`, it may already hold the stored entries. */
  entries: EntryMap;
  isLoading: boolean;
  refetch(): void;
}

const NO_ENTRIES: EntryMap = new Map();

function indexEntries(entries: readonly DictEntry[]): EntryMap {
  return new Map(entries.map((entry) => [normalizeHeadword(entry.headword), entry]));
}

/** Loads the entries of `headwords`, and omits those that are neither stored nor available from the API. */
export function useEntries(headwords: readonly string[]): EntriesState {
  const { dictionaryStore } = useRuntime();
  const keys = [...new Set(headwords.map(normalizeHeadword))].sort();

  // A slow request for one missing entry must not delay those that are stored.
  const storedQuery = useQuery({
    queryKey: ['entries', 'stored', keys],
    queryFn: () => dictionaryStore.readStoredEntries(keys),
    select: indexEntries,
    placeholderData: keepPreviousData,
  });
  const loadedQuery = useQuery({
    queryKey: ['entries', 'loaded', keys],
    queryFn: () => dictionaryStore.loadEntries(keys),
    select: indexEntries,
    // An incomplete result is loaded again on the next mount or reconnection.
    staleTime: ({ state }) => (state.data?.length === keys.length ? Infinity : 0),
  });

  return {
    entries: loadedQuery.data ?? storedQuery.data ?? NO_ENTRIES,
    isLoading: keys.length > 0 && loadedQuery.isPending,
    refetch: () => void loadedQuery.refetch(),
  };
}
