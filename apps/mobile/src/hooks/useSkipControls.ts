import { useTranslation } from 'react-i18next';
import type { Reading } from '@/domain/reading/Reading';
import { getSentenceStartMs } from '@/domain/reading/sentenceTiming';
import { showToast } from '@/interaction/toast';
import { usePlayback, useReadingPlayback } from './usePlayback';
import { useRuntime } from './useRuntime';

interface SkipControl {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export interface SkipControls {
  previous: SkipControl;
  next: SkipControl;
}

/** Previous and Next by sentence. They keep playing or stay paused. */
export function useSentenceSkip(reading: Reading): SkipControls {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const sentenceIndex = useReadingPlayback(reading, (playback) => playback.sentenceIndex);
  const lastIndex = reading.sentences.length - 1;
  const seekToSentence = (index: number): void =>
    playbackStore.seekReading(reading, getSentenceStartMs(reading.sentences, index));

  return {
    previous: {
      label: t('player.previousSentence'),
      onPress: () => seekToSentence(Math.max(sentenceIndex - 1, 0)),
    },
    next: {
      label: t('player.nextSentence'),
      disabled: sentenceIndex === lastIndex,
      onPress: () => seekToSentence(Math.min(sentenceIndex + 1, lastIndex)),
    },
  };
}

/** Previous and Next of the current `reading`: by lesson in a playlist, and otherwise by sentence. */
export function useQueueSkip(reading: Reading): SkipControls {
  const { t } = useTranslation();
  const { playbackStore } = useRuntime();
  const sentenceControls = useSentenceSkip(reading);
  const hasPlaylist = usePlayback((state) => state.playlistId !== null);
  const hasNextLesson = usePlayback(
    (state) => state.upcomingLessonIds.length > 0 || state.repeatMode === 'all',
  );

  async function playPreviousLesson(): Promise<void> {
    const isAtStart = playbackStore.getState().sentenceIndex === 0;
    if (!isAtStart || (await playbackStore.playPreviousLesson()) === 'unplayable')
      playbackStore.seekReading(reading, 0);
  }

  async function playNextLesson(): Promise<void> {
    if ((await playbackStore.playNextLesson()) === 'unplayable') showToast(t('player.nothingPlayable'));
  }

  if (!hasPlaylist) return sentenceControls;
  return {
    previous: { label: t('player.previousLesson'), onPress: () => void playPreviousLesson() },
    next: { label: t('player.nextLesson'), disabled: !hasNextLesson, onPress: () => void playNextLesson() },
  };
}
