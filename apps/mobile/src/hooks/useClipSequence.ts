import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/interaction/toast';
import type { Clip } from '@/stores/playback/clips';
import { useAbortController } from './useAbortController';
import { useRuntime } from './useRuntime';

export interface ClipSequence {
  /** Returns the time played of `clip`, or null unless it is the one playing. */
  getElapsedMs(clip: Clip): number | null;
  /** Plays `clips` back to back. One that fails is skipped; any other sound ends the sequence. */
  playClips(clips: readonly Clip[]): void;
  stopClips(): void;
}

export function useClipSequence(): ClipSequence {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const { renewSignal, abortSignal } = useAbortController();
  const [position, setPosition] = useState<{ url: string; elapsedMs: number } | null>(null);

  async function playClips(clips: readonly Clip[]): Promise<void> {
    const signal = renewSignal();
    for (const clip of clips) {
      const onProgress = (elapsedMs: number): void => setPosition({ url: clip.url, elapsedMs });
      onProgress(0);
      const result = await playbackStore.playClip(clip, { signal, onProgress });
      if (signal.aborted) return;
      if (result === 'interrupted') break;
      if (result === 'failed') showToast(t('common.audioUnavailable'));
    }
    setPosition(null);
  }

  return {
    getElapsedMs: (clip) => (position?.url === clip.url ? position.elapsedMs : null),
    playClips: (clips) => void playClips(clips),
    stopClips() {
      abortSignal();
      setPosition(null);
    },
  };
}
