import { z } from 'zod';
import type { AppStorage } from '@/storage/appStorage';
import { openPersistedStore, type ReadonlyStore } from './persistedStore';

const MAX_LOOKUP_COUNT = 20;

/** The headwords that the learner opened last, newest first. */
export interface RecentLookupStore extends ReadonlyStore<string[]> {
  /** Moves `headwords` to the start of the list. */
  recordLookups(headwords: readonly string[]): Promise<void>;
  clearLookups(): Promise<void>;
}

export async function openRecentLookupStore(storage: AppStorage): Promise<RecentLookupStore> {
  const store = await openPersistedStore(storage, 'recentLookups', z.array(z.string()), []);
  return {
    ...store,
    recordLookups: (headwords) =>
      store.updateState((state) => [...new Set([...headwords, ...state])].slice(0, MAX_LOOKUP_COUNT)),
    clearLookups: () => store.updateState(() => []),
  };
}
