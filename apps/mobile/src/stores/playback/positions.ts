import { z } from 'zod';
import type { Reading } from '@/domain/reading/Reading';
import type { AppStorage } from '@/storage/appStorage';
import { openPersistedStore } from '../persistedStore';

const MAX_POSITION_COUNT = 100;

/** Pairs of a reading's key and a sentence index, oldest first. */
const positionsSchema = z.array(z.tuple([z.string(), z.int().nonnegative()]));

/** Where each unfinished reading resumes. */
export interface Positions {
  getResumeIndex(reading: Reading): number;
  setResumeIndex(reading: Reading, sentenceIndex: number): void;
}

const getKey = ({ kind, id }: Reading): string => `${kind}/${id}`;

export async function openPositions(storage: AppStorage): Promise<Positions> {
  const store = await openPersistedStore(storage, 'playbackPositions', positionsSchema, []);
  const indexByKey = new Map(store.getState());

  function getResumeIndex(reading: Reading): number {
    const sentenceIndex = indexByKey.get(getKey(reading)) ?? 0;
    return sentenceIndex < reading.sentences.length ? sentenceIndex : 0;
  }

  return {
    getResumeIndex,

    setResumeIndex(reading, sentenceIndex) {
      if (sentenceIndex === getResumeIndex(reading)) return;
      indexByKey.delete(getKey(reading));
      if (sentenceIndex > 0) indexByKey.set(getKey(reading), sentenceIndex);
      // A full disk must not interrupt listening, and the next sentence writes again.
      store.updateState(() => [...indexByKey].slice(-MAX_POSITION_COUNT)).catch(() => undefined);
    },
  };
}
