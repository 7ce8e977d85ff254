import {
  type DictEntry,
  type DictionaryResponse,
  dictionaryResponseSchema,
  entriesResponseSchema,
} from '@mynah/shared';
import type { ApiClient } from './apiClient';

/** Short, because on a poor connection a search falls back to the stored entries. */
const SEARCH_TIMEOUT_MS = 6000;

/** Fetches the entries that `query` is the headword or a form of; with none, spelling suggestions. */
export function fetchMatches(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<DictionaryResponse> {
  return api.request({
    url: '/dictionary',
    params: { q: query },
    signal,
    timeout: SEARCH_TIMEOUT_MS,
    schema: dictionaryResponseSchema,
  });
}

export async function fetchCompletions(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<DictEntry[]> {
  const { entries } = await api.request({
    url: '/dictionary/completions',
    params: { q: query },
    signal,
    timeout: SEARCH_TIMEOUT_MS,
    schema: entriesResponseSchema,
  });
  return entries;
}

/** Takes at most `MAX_LOOKUP_BATCH_SIZE` headwords, and omits the unknown ones. */
export async function fetchEntries(api: ApiClient, headwords: readonly string[]): Promise<DictEntry[]> {
  const { entries } = await api.request({
    method: 'POST',
    url: '/dictionary/lookup',
    data: { headwords },
    schema: entriesResponseSchema,
  });
  return entries;
}
