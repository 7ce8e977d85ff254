import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/interaction/toast';
import type { Clip } from '@/stores/playback/clips';
import { useRuntime } from './useRuntime';

interface ClipControls {
  status: 'idle' | 'loading' | 'playing';
  playClip(): void;
  stopClip(): void;
}

/** Plays `clip` on demand. The sound stops when the component unmounts or gets a different clip. */
export function useClip(clip: Clip | null): ClipControls {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const [status, setStatus] = useState<ClipControls['status']>('idle');
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), [clip?.url, clip?.startMs]);

  async function playClip(): Promise<void> {
    if (!clip) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('loading');
    const options = { signal: controller.signal, onProgress: () => setStatus('playing') };
    const result = await playbackStore.playClip(clip, options);
    if (controllerRef.current === controller) setStatus('idle');
    if (result === 'failed') showToast(t('common.audioUnavailable'));
  }

  return { status, playClip: () => void playClip(), stopClip: () => controllerRef.current?.abort() };
}
