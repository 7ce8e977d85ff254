import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { showToast } from '@/interaction/toast';
import type { Clip } from '@/stores/playback/clips';
import type { ReadonlyStore } from '@/stores/persistedStore';
import { useAbortController } from './useAbortController';
import { useRuntime } from './useRuntime';

interface ClipPosition {
  url: string;
  elapsedMs: number;
}

export interface ClipSequence {
  /** Null while nothing plays. Changes many times a second, so only the tracks subscribe to it. */
  position: ReadonlyStore<ClipPosition | null>;
  /** Plays `clips` back to back. One that fails is skipped; any other sound ends the sequence. */
  playClips(clips: readonly Clip[]): void;
  stopClips(): void;
}

export function useClipSequence(): ClipSequence {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const { renewSignal, abortSignal } = useAbortController();
  const [position] = useState(() => createStore<ClipPosition | null>(() => null));

  async function playClips(clips: readonly Clip[]): Promise<void> {
    const signal = renewSignal();
    for (const clip of clips) {
      const onProgress = (elapsedMs: number): void => position.setState({ url: clip.url, elapsedMs });
      onProgress(0);
      const result = await playbackStore.playClip(clip, { signal, onProgress });
      if (signal.aborted) return;
      if (result === 'interrupted') break;
      if (result === 'failed') showToast(t('common.audioUnavailable'));
    }
    position.setState(null);
  }

  return {
    position,
    playClips: (clips) => void playClips(clips),
    stopClips() {
      abortSignal();
      position.setState(null);
    },
  };
}
