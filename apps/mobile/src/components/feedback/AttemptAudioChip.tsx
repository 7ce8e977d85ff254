import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/domain/duration';
import type { Attempt } from '@/domain/feedback/Attempt';
import { useClip } from '@/hooks/useClip';
import { useRuntime } from '@/hooks/useRuntime';
import { Chip } from '../common';

/** Plays the attempt's recording, if it has one. */
export function AttemptAudioChip({
  attempt: { audioPath, audioDurationMs },
}: {
  attempt: Attempt;
}): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useRuntime().services;
  const clip =
    audioPath !== null && fileStore.hasFile(audioPath) ? { url: fileStore.getUri(audioPath) } : null;
  const { status, playClip, stopClip } = useClip(clip);
  if (!clip) return null;
  const isIdle = status === 'idle';
  return (
    <Chip
      icon={isIdle ? 'play-arrow' : 'stop'}
      aria-label={t(isIdle ? 'recording.playOwn' : 'recording.stopPlayback')}
      onPress={isIdle ? playClip : stopClip}
    >
      {formatDuration(audioDurationMs)}
    </Chip>
  );
}
