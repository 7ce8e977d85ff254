import { type DictEntry, headwordSchema, MAX_LOOKUP_BATCH_SIZE, normalizeHeadword } from '@mynah/shared';
import { chunk } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { fetchEntries } from '@/api/dictionary';
import { createEntryAudioFiles } from '@/storage/entryAudioFiles';
import { openEntryRepository } from '@/storage/entryRepository';
import type { CoreRuntime } from './coreRuntime';
import { openRecentLookupStore, type RecentLookupStore } from './recentLookupStore';
import { startSavedWordDownloads } from './savedWordDownloads';

const AUDIO_DOWNLOAD_CONCURRENCY = 3;

/** The offline dictionary. In the background it stores the entry and audio of every live word card. */
export interface DictionaryStore {
  recentLookupStore: RecentLookupStore;
  /** Returns the stored entries among `headwords`, with no network call. */
  readStoredEntries(headwords: readonly string[]): Promise<DictEntry[]>;
  /** Returns the normalized headwords of the stored entries that `query` is a form or a prefix of. */
  searchStoredHeadwords(query: string): string[];
  /** Reads stored entries, then fetches and stores the others. Omits those that it cannot get. */
  loadEntries(headwords: readonly string[]): Promise<DictEntry[]>;
  /** Fetches and stores the current version of an entry. Resolves with null for an unknown `headword`. */
  refreshEntry(headword: string): Promise<DictEntry | null>;
  /** Stores the entries that are missing. Rejects if they cannot be fetched or written. */
  downloadEntries(headwords: readonly string[]): Promise<void>;
  /** Returns the stored audio's URI, or else the API's URL. */
  getAudioUrl(entry: DictEntry): string;
  hasStoredAudio(entry: DictEntry): boolean;
}

/** Drops duplicates, and invalid headwords, for which the API would reject the whole batch. */
function splitIntoBatches(headwords: readonly string[]): string[][] {
  const keys = [...new Set(headwords.map(normalizeHeadword))].filter(
    (key) => headwordSchema.safeParse(key).success,
  );
  return chunk(keys, MAX_LOOKUP_BATCH_SIZE);
}

export async function openDictionaryStore(core: CoreRuntime): Promise<DictionaryStore> {
  const { api, deviceStore, services } = core;
  const abortController = new AbortController();
  core.addCleanup(() => abortController.abort());
  const [repository, recentLookupStore] = await Promise.all([
    openEntryRepository(services, abortController.signal),
    openRecentLookupStore(core.storage),
  ]);
  const audioFiles = createEntryAudioFiles(services.fileStore, repository, abortController.signal);
  const limitConcurrency = pLimit(AUDIO_DOWNLOAD_CONCURRENCY);

  /** A full disk must not hide entries that the API returned. */
  async function fetchAndCacheEntries(headwords: readonly string[]): Promise<DictEntry[]> {
    const entries = await fetchEntries(api, headwords);
    await repository.writeEntries(entries).catch(() => undefined);
    return entries;
  }

  async function downloadEntries(headwords: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(headwords.filter((headword) => !repository.hasEntry(headword)))) {
      await repository.writeEntries(await fetchEntries(api, batch));
    }
  }

  async function downloadAudio(headword: string): Promise<void> {
    if (audioFiles.findUri(headword)) return;
    const [entry] = await repository.readEntries([headword]);
    if (entry) await audioFiles.downloadAudio(headword, api.resolveUrl(entry.audioUrl));
  }

  startSavedWordDownloads(core, async (headwords) => {
    try {
      await downloadEntries(headwords);
    } catch {
      return headwords;
    }
    const results = await Promise.allSettled(
      headwords.map((headword) => limitConcurrency(() => downloadAudio(headword))),
    );
    return headwords.filter((_, index) => results[index]?.status === 'rejected');
  });

  return {
    recentLookupStore,
    downloadEntries,
    readStoredEntries: repository.readEntries,
    searchStoredHeadwords: repository.searchHeadwords,
    refreshEntry: async (headword) => (await fetchAndCacheEntries([headword]))[0] ?? null,
    getAudioUrl: (entry) => audioFiles.findUri(entry.headword) ?? entry.audioUrl,
    hasStoredAudio: (entry) => audioFiles.findUri(entry.headword) !== null,

    async loadEntries(headwords) {
      const entries = await repository.readEntries(headwords);
      if (!deviceStore.getState().isOnline) return entries;
      const storedKeys = new Set(entries.map((entry) => normalizeHeadword(entry.headword)));
      const missingHeadwords = headwords.filter((headword) => !storedKeys.has(normalizeHeadword(headword)));
      for (const batch of splitIntoBatches(missingHeadwords)) {
        entries.push(...(await fetchAndCacheEntries(batch).catch(() => [])));
      }
      return entries;
    },
  };
}
