import { isAudioUrlExpiring } from '@/domain/reading/audioUrl';
import type { Reading } from '@/domain/reading/Reading';
import { findSentenceIndex, getRepeatEndMs, getSentenceStartMs } from '@/domain/reading/sentenceTiming';
import type { ChannelStatus } from '@/services/AudioPlayer';
import type { CoreRuntime } from '../coreRuntime';
import type { LessonSource } from './lessonSource';
import { isPlaybackActive, NO_READING, type PlaybackStateStore, type SkipReason } from './playbackState';

/** Android reports nothing when it is told to play at the very end of a source. */
const SEEK_END_MARGIN_MS = 250;

/** Plays the current reading on the narration channel, and keeps the state in sync with it. */
export interface Narration {
  /** Makes `reading` current, paused at the start of a sentence. */
  selectReading(reading: Reading, sentenceIndex: number): void;
  /** Keeps the lock screen's controls: Android cannot show them again from the background. */
  clearReading(): void;
  /** Clears the reading and hides the lock screen's controls. */
  stop(): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Silences the channel and shows `loading`. The signal aborts when a later command supersedes the caller. */
  beginLoading(): AbortSignal;
}

interface NarrationDependencies {
  store: PlaybackStateStore;
  lessonSource: LessonSource;
  onEnd(): void;
  onFailure(reason: SkipReason): void;
}

export function createNarration(
  { services, api, addCleanup }: CoreRuntime,
  { store, lessonSource, onEnd, onFailure }: NarrationDependencies,
): Narration {
  const { audioPlayer, clock } = services;
  const channel = audioPlayer.narration;
  /** The channel holds the current reading's audio. */
  let isLoaded = false;
  let loadingController = new AbortController();

  function stopChannel(): void {
    loadingController.abort();
    channel.pause();
  }

  function beginLoading(): AbortSignal {
    stopChannel();
    loadingController = new AbortController();
    store.setState({ status: 'loading' });
    return loadingController.signal;
  }

  function selectReading(reading: Reading, requestedIndex: number): void {
    stopChannel();
    isLoaded = false;
    const sentenceIndex = Math.min(requestedIndex, reading.sentences.length - 1);
    const positionMs = getSentenceStartMs(reading.sentences, sentenceIndex);
    store.setState({ reading, status: 'paused', sentenceIndex, positionMs });
  }

  function clearReading(): void {
    stopChannel();
    isLoaded = false;
    store.setState(NO_READING);
  }

  function seekTo(targetMs: number): void {
    const { reading, status } = store.getState();
    if (!reading) return;
    const positionMs = Math.max(Math.min(targetMs, (reading.durationMs ?? 0) - SEEK_END_MARGIN_MS), 0);
    if (isLoaded) channel.seekTo(positionMs);
    const sentenceIndex = findSentenceIndex(reading.sentences, positionMs);
    store.setState({ positionMs, sentenceIndex, status: status === 'ended' ? 'paused' : status });
  }

  function startChannel(): void {
    const { reading, positionMs } = store.getState();
    if (!reading?.audioUrl) return;
    if (!isLoaded) {
      channel.loadSource(api.resolveUrl(reading.audioUrl));
      if (positionMs > 0) channel.seekTo(positionMs);
      const { title, subtitle, coverUrl } = reading;
      audioPlayer.showLockScreenControls({ title, subtitle, artworkUrl: api.resolveUrl(coverUrl) });
      isLoaded = true;
    }
    store.setState({ status: 'loading' });
    channel.play();
  }

  function reportFailure(reason: SkipReason): void {
    store.setState({ status: 'failed' });
    onFailure(reason);
  }

  /** Continues from a newly signed URL or a new download. Without one, calls `onUnchanged`. */
  async function refreshLesson(lesson: Reading, onUnchanged: (reason: SkipReason) => void): Promise<void> {
    const signal = beginLoading();
    const { reading, skipReason = 'unavailable' } = await lessonSource.loadPlayableLesson(lesson.id);
    if (signal.aborted) return;
    if (!reading || reading.audioUrl === lesson.audioUrl) {
      onUnchanged(skipReason);
      return;
    }
    selectReading(reading, store.getState().sentenceIndex);
    startChannel();
  }

  function play(): void {
    const { reading, status, positionMs } = store.getState();
    if (!reading || isPlaybackActive(status)) return;
    if (positionMs === reading.durationMs) seekTo(0);
    // If no new URL can be had, the channel may still have the audio in its buffer.
    if (isAudioUrlExpiring(reading, clock.getNow())) void refreshLesson(reading, startChannel);
    else startChannel();
  }

  function handleFailure(reading: Reading): void {
    isLoaded = false;
    const { status, sentenceIndex } = store.getState();
    if (!isPlaybackActive(status)) return;
    seekTo(getSentenceStartMs(reading.sentences, sentenceIndex));
    if (reading.kind === 'lesson') void refreshLesson(reading, reportFailure);
    else reportFailure('unavailable');
  }

  function handleProgress({ sentences, durationMs }: Reading, { state, positionMs }: ChannelStatus): void {
    const { repeatMode, sentenceIndex: previousIndex } = store.getState();
    const isRepeating = repeatMode === 'sentence';
    const hasPassedSentence = state === 'playing' && positionMs >= getRepeatEndMs(sentences, previousIndex);
    if (isRepeating && (hasPassedSentence || state === 'ended')) {
      seekTo(getSentenceStartMs(sentences, previousIndex));
      channel.play();
    } else if (state === 'ended') {
      store.setState({ status: 'ended', positionMs: durationMs ?? 0, sentenceIndex: sentences.length - 1 });
      onEnd();
    } else {
      const index = findSentenceIndex(sentences, positionMs);
      const sentenceIndex = isRepeating ? Math.min(index, previousIndex) : index;
      store.setState({ status: state === 'buffering' ? 'loading' : state, positionMs, sentenceIndex });
    }
  }

  const unsubscribe = channel.subscribe((status) => {
    const { reading } = store.getState();
    if (reading && isLoaded) {
      if (status.state === 'failed') handleFailure(reading);
      else handleProgress(reading, status);
    } else if (status.state === 'playing') {
      // The lock screen resumed a source that is no longer the current reading's.
      channel.pause();
      play();
    }
  });
  addCleanup(unsubscribe);

  return {
    selectReading,
    clearReading,
    play,
    seekTo,
    beginLoading,

    pause() {
      stopChannel();
      if (isPlaybackActive(store.getState().status)) store.setState({ status: 'paused' });
    },

    stop() {
      clearReading();
      audioPlayer.hideLockScreenControls();
    },
  };
}
