import type { DictEntry } from '@mynah/shared';
import { useIsOnline } from '@/hooks/useDevice';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns null while offline, unless the audio is stored. */
export function useWordAudioUrl(entry: DictEntry): string | null {
  const { dictionaryStore } = useRuntime();
  return useIsOnline() || dictionaryStore.hasStoredAudio(entry) ? dictionaryStore.getAudioUrl(entry) : null;
}
