import { type DictEntry, MAX_HEADWORD_LENGTH, normalizeHeadword } from '@mynah/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchCompletions, fetchMatches } from '@/api/dictionary';
import { mergeSearchResults, type SearchEntries } from '@/domain/dictionary/mergeSearchResults';
import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/stores/runtime';

const DEBOUNCE_DELAY_MS = 150;

interface SearchResponse extends SearchEntries {
  query: string;
  suggestions: readonly string[];
  /** Why the API gave no answer. The entries are then the stored ones. */
  error: unknown;
}

export interface SearchResult extends SearchResponse {
  entries: readonly DictEntry[];
  hasHiddenMatches: boolean;
}

interface DictionarySearch {
  text: string;
  setText(text: string): void;
  hasQuery: boolean;
  isTooLong: boolean;
  isFetching: boolean;
  /** The previous query's result stays until the next one arrives. Null before the first. */
  result: SearchResult | null;
  /** Searches for `text` as a complete word. */
  submitText(text: string): void;
  retrySearch(): void;
}

async function searchDictionary(
  { api, dictionaryStore }: Runtime,
  query: string,
  signal: AbortSignal,
): Promise<SearchResponse> {
  try {
    const [{ entries: matches, suggestions }, completions] = await Promise.all([
      fetchMatches(api, query, signal),
      fetchCompletions(api, query, signal),
    ]);
    return { query, matches, completions, suggestions, error: null };
  } catch (error) {
    const completions = await dictionaryStore.readStoredEntries(dictionaryStore.searchStoredHeadwords(query));
    return { query, matches: [], completions, suggestions: [], error };
  }
}

export function useDictionarySearch(): DictionarySearch {
  const runtime = useRuntime();
  const [input, setInput] = useState({ text: '', isSubmitted: false });
  const [debouncedQuery, setDebouncedQuery] = useState('');
  const normalizedText = normalizeHeadword(input.text);
  const isTooLong = normalizedText.length > MAX_HEADWORD_LENGTH;
  const query = isTooLong ? '' : normalizedText;

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), query === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['dictionarySearch', debouncedQuery],
    queryFn: ({ signal }) =>
      debouncedQuery === '' ? null : searchDictionary(runtime, debouncedQuery, signal),
    placeholderData: keepPreviousData,
    // Reconnecting refetches stale queries, which replaces an offline result.
    staleTime: 0,
  });

  return {
    text: input.text,
    setText: (text) => setInput({ text, isSubmitted: false }),
    hasQuery: query !== '',
    isTooLong,
    isFetching,
    result: data ? { ...data, ...mergeSearchResults(data, input.isSubmitted && data.query === query) } : null,
    submitText: (text) => setInput({ text, isSubmitted: true }),
    retrySearch: () => void refetch(),
  };
}
