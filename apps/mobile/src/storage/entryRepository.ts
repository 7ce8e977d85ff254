import { type DictEntry, dictEntrySchema, normalizeHeadword } from '@mynah/shared';
import pLimit from 'p-limit';
import { z } from 'zod';
import { matchHeadwords } from '@/domain/dictionary/matchHeadwords';
import type { AppServices } from '@/services/AppServices';
import { StorageWriteError } from './errors';
import { readCachedValue } from './readCachedValue';
import { encodeValue } from './versionedJson';

const INDEX_DIRECTORY = 'dictionary/index';
/** Only the last segment is rewritten, which keeps a write's cost independent of the entry count. */
const SEGMENT_CAPACITY = 128;

/** Files are named by `fileId`, because a headword such as "24/7" or "a.m." is not a safe file name. */
const indexRecordSchema = z.object({ key: z.string(), forms: z.array(z.string()), fileId: z.uuid() });
type IndexRecord = z.infer<typeof indexRecordSchema>;
const segmentSchema = z.array(indexRecordSchema);

const getSegmentPath = (segmentIndex: number): string => `${INDEX_DIRECTORY}/${segmentIndex}.json`;
const getEntryPath = ({ fileId }: IndexRecord): string => `dictionary/entries/${fileId}.json`;

/**
 * Dictionary entries on the phone: one file each, and an append-only index that is held in memory.
 * Entries can be fetched again, so a missing or corrupt file is only a cache miss.
 */
export interface EntryRepository {
  hasEntry(headword: string): boolean;
  /** Omits the headwords that are not stored. */
  readEntries(headwords: readonly string[]): Promise<DictEntry[]>;
  /** Rejects with a `StorageWriteError`. */
  writeEntries(entries: readonly DictEntry[]): Promise<void>;
  /** Returns the normalized headwords that `query` is a form or a prefix of, best first. */
  searchHeadwords(query: string): string[];
  /** Returns the path for the audio of a stored entry, or null if the entry is not stored. */
  getAudioPath(headword: string): string | null;
}

/** Refuses writes once `signal` is aborted, so that work in flight cannot bring deleted data back. */
export async function openEntryRepository(
  { fileStore, createUuid }: Pick<AppServices, 'fileStore' | 'createUuid'>,
  signal: AbortSignal,
): Promise<EntryRepository> {
  const runInQueue = pLimit(1);

  async function writeFile(path: string, value: unknown): Promise<void> {
    if (signal.aborted) throw new StorageWriteError(path, 'The entry repository is closed');
    await fileStore.writeText(path, encodeValue(value)).catch((cause: unknown) => {
      throw new StorageWriteError(path, cause);
    });
  }

  const segments = await Promise.all(
    fileStore
      .listDirectory(INDEX_DIRECTORY)
      .map(
        async (_name, index) =>
          (await readCachedValue(fileStore, getSegmentPath(index), segmentSchema)) ?? [],
      ),
  );
  // A later record of a key replaces an earlier one.
  const recordsByKey = new Map(segments.flat().map((record) => [record.key, record]));
  const findRecord = (headword: string): IndexRecord | undefined =>
    recordsByKey.get(normalizeHeadword(headword));

  async function appendToIndex(records: readonly IndexRecord[]): Promise<void> {
    const isLastSegmentFull = (segments.at(-1)?.length ?? SEGMENT_CAPACITY) >= SEGMENT_CAPACITY;
    const segmentIndex = isLastSegmentFull ? segments.length : segments.length - 1;
    const segment = [...(segments[segmentIndex] ?? []), ...records];
    await writeFile(getSegmentPath(segmentIndex), segment);
    segments[segmentIndex] = segment;
    for (const record of records) recordsByKey.set(record.key, record);
  }

  return {
    searchHeadwords: (query) => matchHeadwords([...recordsByKey.values()], query),

    hasEntry(headword) {
      const record = findRecord(headword);
      return record !== undefined && fileStore.hasFile(getEntryPath(record));
    },

    getAudioPath(headword) {
      const record = findRecord(headword);
      return record ? `dictionary/audio/${record.fileId}.m4a` : null;
    },

    async readEntries(headwords) {
      const paths = new Set(headwords.flatMap((headword) => findRecord(headword) ?? []).map(getEntryPath));
      const entries = await Promise.all(
        [...paths].map((path) => readCachedValue(fileStore, path, dictEntrySchema)),
      );
      return entries.filter((entry) => entry !== null);
    },

    writeEntries: (entries) =>
      runInQueue(async () => {
        const changedRecords: IndexRecord[] = [];
        for (const entry of entries) {
          const storedRecord = findRecord(entry.headword);
          const record = {
            key: normalizeHeadword(entry.headword),
            forms: entry.forms.map(normalizeHeadword),
            fileId: storedRecord?.fileId ?? createUuid(),
          };
          await writeFile(getEntryPath(record), entry);
          if (record.forms.join() !== storedRecord?.forms.join()) changedRecords.push(record);
        }
        if (changedRecords.length > 0) await appendToIndex(changedRecords);
      }),
  };
}
