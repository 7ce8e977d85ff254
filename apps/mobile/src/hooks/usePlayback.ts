import { useStore } from 'zustand';
import { isSameReading, type Reading } from '@/domain/reading/Reading';
import { getSentenceStartMs } from '@/domain/reading/sentenceTiming';
import type { PlaybackState } from '@/stores/playback/playbackState';
import { useRuntime } from './useRuntime';

type ReadingPlayback = Pick<PlaybackState, 'status' | 'positionMs' | 'sentenceIndex' | 'repeatMode'>;

/** The state changes many times a second, so `selectValue` returns a primitive or a stored reference. */
export function usePlayback<T>(selectValue: (state: PlaybackState) => T): T {
  return useStore(useRuntime().playbackStore, selectValue);
}

/** Selects from the playback of `reading`. One that is not current is paused where the learner stopped. */
export function useReadingPlayback<T>(reading: Reading, selectValue: (playback: ReadingPlayback) => T): T {
  const { playbackStore } = useRuntime();
  return usePlayback((state) => {
    if (isSameReading(state.reading, reading)) return selectValue(state);
    const sentenceIndex = playbackStore.getResumeIndex(reading);
    const positionMs = getSentenceStartMs(reading.sentences, sentenceIndex);
    return selectValue({ status: 'paused', repeatMode: 'off', sentenceIndex, positionMs });
  });
}
