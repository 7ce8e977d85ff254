import { createStore } from 'zustand/vanilla';
import { isSameReading, type Reading } from '@/domain/reading/Reading';
import type { CoreRuntime } from './coreRuntime';
import type { DownloadStore } from './downloadStore';
import type { EntitlementStore } from './entitlementStore';
import type { ReadonlyStore } from './persistedStore';
import { type Clip, type ClipOptions, type ClipResult, createClips } from './playback/clips';
import { createLessonSource } from './playback/lessonSource';
import { createNarration } from './playback/narration';
import {
  isPlaybackActive,
  NO_PLAYLIST,
  NO_READING,
  type PlaybackState,
  type RepeatMode,
} from './playback/playbackState';
import { openPositions } from './playback/positions';
import { createQueue, type QueueResult } from './playback/queue';
import { createReconnection } from './playback/reconnection';
import type { PlaylistStore } from './playlistStore';

/** Owns all sound, and plays one at a time. A command that takes a `reading` makes it the current one. */
export interface PlaybackStore extends ReadonlyStore<PlaybackState> {
  /** Plays from `positionMs`; by default, from where the learner stopped. */
  playReading(reading: Reading, positionMs?: number): void;
  seekReading(reading: Reading, positionMs: number): void;
  setRepeatMode(reading: Reading, repeatMode: RepeatMode): void;
  /** Returns the index of the sentence at which `reading` would resume. */
  getResumeIndex(reading: Reading): number;
  /** Never rejects. The state's `skipReasons` tells why lessons were skipped. */
  playPlaylist(playlistId: string, startLessonId?: string): Promise<QueueResult>;
  playNextLesson(): Promise<QueueResult>;
  playPreviousLesson(): Promise<QueueResult>;
  /** Pauses the narration, which keeps its position. Never rejects. */
  playClip(clip: Clip, options?: ClipOptions): Promise<ClipResult>;
  pauseAll(): void;
  /** Silences everything and leaves no current reading. */
  stopPlayback(): void;
}

interface PlaybackDependencies {
  downloadStore: DownloadStore;
  entitlementStore: EntitlementStore;
  playlistStore: PlaylistStore;
}

export async function openPlaybackStore(
  core: CoreRuntime,
  { downloadStore, entitlementStore, playlistStore }: PlaybackDependencies,
): Promise<PlaybackStore> {
  const { deviceStore, preferenceStore, addCleanup } = core;
  const { audioPlayer } = core.services;
  const store = createStore<PlaybackState>(() => ({
    ...NO_READING,
    ...NO_PLAYLIST,
    repeatMode: 'off',
    commandCount: 0,
  }));

  const positions = await openPositions(core.storage);
  const lessonSource = createLessonSource({ deviceStore, downloadStore, entitlementStore });
  const clips = createClips(core);
  const narration = createNarration(core, {
    store,
    lessonSource,
    onEnd() {
      reconnection.startWaiting();
      if (store.getState().playlistId !== null) void queue.playNextLesson();
      else if (store.getState().repeatMode === 'all') narration.play();
    },
    onFailure(reason) {
      reconnection.startWaiting();
      queue.skipCurrentLesson(reason);
    },
  });
  const queue = createQueue({ store, narration, lessonSource, positions, playlistStore });
  const reconnection = createReconnection(core, { store, narration, queue });

  function makeCurrent(reading: Reading): void {
    store.setState(({ commandCount }) => ({ commandCount: commandCount + 1 }));
    if (isSameReading(store.getState().reading, reading)) return;
    store.setState({ ...NO_PLAYLIST, repeatMode: 'off' });
    narration.selectReading(reading, positions.getResumeIndex(reading));
  }

  function changeLesson(startLesson: () => Promise<QueueResult>): Promise<QueueResult> {
    clips.stopClip();
    if (store.getState().repeatMode === 'sentence') store.setState({ repeatMode: 'off' });
    return startLesson();
  }

  function pauseAll(): void {
    reconnection.stopWaiting();
    narration.pause();
    clips.stopClip();
  }

  function stopPlayback(): void {
    pauseAll();
    narration.stop();
    store.setState({ ...NO_PLAYLIST, repeatMode: 'off' });
  }

  function stopLockedLesson(): void {
    const { reading, playlistId, status } = store.getState();
    const access = entitlementStore.getAccess({ free: !reading?.isPaid });
    // A renewal that is not confirmed yet must not cut a subscriber off in mid-sentence.
    if (access === 'granted' || (access === 'needsConnection' && isPlaybackActive(status))) return;
    if (playlistId !== null && isPlaybackActive(status)) queue.skipCurrentLesson('locked');
    else stopPlayback();
  }

  function savePosition({ reading, positionMs, sentenceIndex }: PlaybackState): void {
    if (reading) positions.setResumeIndex(reading, positionMs === reading.durationMs ? 0 : sentenceIndex);
  }

  function handlePlaybackStart({ status }: PlaybackState, previous: PlaybackState): void {
    if (status !== 'playing' || previous.status === 'playing') return;
    // The lock screen can start the narration while a clip is playing.
    clips.stopClip();
    queue.clearCurrentSkipReason();
  }

  const applyRate = (): void => audioPlayer.narration.setRate(preferenceStore.getState().playbackRate);
  applyRate();
  addCleanup(preferenceStore.subscribe(applyRate));
  addCleanup(store.subscribe(savePosition));
  addCleanup(store.subscribe(handlePlaybackStart));
  addCleanup(playlistStore.subscribe(queue.refreshUpcomingLessons));
  addCleanup(entitlementStore.subscribe(stopLockedLesson));
  // Access also ends with time, and player events are the only ones that arrive in the background.
  addCleanup(audioPlayer.narration.subscribe(stopLockedLesson));
  addCleanup(deviceStore.subscribe(stopLockedLesson));
  addCleanup(stopPlayback);

  return {
    ...store,
    pauseAll,
    stopPlayback,
    getResumeIndex: positions.getResumeIndex,
    playPlaylist: (playlistId, startLessonId) =>
      changeLesson(() => queue.playPlaylist(playlistId, startLessonId)),
    playNextLesson: () => changeLesson(queue.playNextLesson),
    playPreviousLesson: () => changeLesson(queue.playPreviousLesson),

    playReading(reading, positionMs) {
      clips.stopClip();
      makeCurrent(reading);
      if (positionMs !== undefined) narration.seekTo(positionMs);
      narration.play();
    },

    seekReading(reading, positionMs) {
      makeCurrent(reading);
      narration.seekTo(positionMs);
    },

    setRepeatMode(reading, repeatMode) {
      makeCurrent(reading);
      store.setState({ repeatMode });
    },

    playClip(clip, options) {
      pauseAll();
      return clips.playClip(clip, options);
    },
  };
}
