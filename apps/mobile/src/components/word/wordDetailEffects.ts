import { useEffect } from 'react';
import { useRuntime } from '@/hooks/useRuntime';

/** Pauses the lesson on mount, so that it does not run on while the learner reads an entry. */
export function usePausePlayback(): void {
  const { playbackStore } = useRuntime();
  useEffect(() => {
    playbackStore.pauseAll();
  }, [playbackStore]);
}

/** Adds `headword` to the recent look-ups. The learner did not ask for this write, so a failure is silent. */
export function useRecordLookup(headword: string | undefined): void {
  const { recentLookupStore } = useRuntime().dictionaryStore;
  useEffect(() => {
    if (headword !== undefined) recentLookupStore.recordLookups([headword]).catch(() => undefined);
  }, [recentLookupStore, headword]);
}
