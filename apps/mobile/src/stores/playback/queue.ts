import { listUpcomingLessonIds } from '@/domain/reading/listUpcomingLessonIds';
import type { Reading } from '@/domain/reading/Reading';
import type { PlaylistStore } from '../playlistStore';
import type { LessonSource } from './lessonSource';
import type { Narration } from './narration';
import {
  isPlaybackActive,
  NO_PLAYLIST,
  type PlaybackStateStore,
  type PlaybackStatus,
  type SkipReason,
} from './playbackState';
import type { Positions } from './positions';

/** `unplayable`: every lesson was skipped. `cancelled`: a later command superseded this one. */
export type QueueResult = 'started' | 'unplayable' | 'cancelled';

/** Chooses which lesson of a playlist plays. It uses no timer, because Android pauses those in the background. */
export interface Queue {
  playPlaylist(playlistId: string, startLessonId?: string): Promise<QueueResult>;
  playNextLesson(): Promise<QueueResult>;
  playPreviousLesson(): Promise<QueueResult>;
  /** Marks the current lesson as skipped, and continues with the next one that is not. */
  skipCurrentLesson(reason: SkipReason): void;
  clearCurrentSkipReason(): void;
  /** Brings the upcoming lessons up to date with the stored playlist, without touching playback. */
  refreshUpcomingLessons(): void;
}

interface QueueDependencies {
  store: PlaybackStateStore;
  narration: Narration;
  lessonSource: LessonSource;
  positions: Positions;
  playlistStore: PlaylistStore;
}

export function createQueue({
  store,
  narration,
  lessonSource,
  positions,
  playlistStore,
}: QueueDependencies): Queue {
  const findLessonIds = (): readonly string[] | undefined =>
    playlistStore.getState().find(({ id }) => id === store.getState().playlistId)?.lessonIds;

  function setSkipReason(lessonId: string, reason: SkipReason | undefined): void {
    const { [lessonId]: _previousReason, ...otherReasons } = store.getState().skipReasons;
    store.setState({ skipReasons: reason ? { ...otherReasons, [lessonId]: reason } : otherReasons });
  }

  /** Returns the playlist up to and including the current lesson. */
  function listPlayedLessonIds(): string[] {
    const { upcomingLessonIds } = store.getState();
    return findLessonIds()?.filter((lessonId) => !upcomingLessonIds.includes(lessonId)) ?? [];
  }

  function listNextLessonIds(): string[] {
    const { upcomingLessonIds, repeatMode } = store.getState();
    return [...upcomingLessonIds, ...(repeatMode === 'all' ? listPlayedLessonIds() : [])];
  }

  function refreshUpcomingLessons(): void {
    const { reading, upcomingLessonIds } = store.getState();
    const lessonIds = findLessonIds();
    if (!lessonIds) store.setState(NO_PLAYLIST);
    if (!lessonIds || !reading) return;
    store.setState({ upcomingLessonIds: listUpcomingLessonIds(lessonIds, reading.id, upcomingLessonIds) });
    // iOS suspends a silent app within seconds, so the gap between lessons must not wait for the API.
    const [nextLessonId] = listNextLessonIds();
    if (nextLessonId) lessonSource.prefetchLesson(nextLessonId);
  }

  function restoreStatus(status: PlaybackStatus): void {
    if (!store.getState().reading) {
      narration.stop();
    } else if (isPlaybackActive(status)) {
      narration.pause();
      narration.play();
    } else {
      store.setState({ status });
    }
  }

  /** Plays the first playable of `lessonIds`. If there is none, the current lesson is left as it was. */
  async function playFirstPlayable(
    lessonIds: readonly string[],
    getStartIndex: (reading: Reading) => number = () => 0,
  ): Promise<QueueResult> {
    const previousStatus = store.getState().status;
    const signal = narration.beginLoading();
    for (const lessonId of lessonIds) {
      const { reading, skipReason } = await lessonSource.loadPlayableLesson(lessonId);
      if (signal.aborted) return 'cancelled';
      setSkipReason(lessonId, skipReason);
      if (reading) {
        narration.selectReading(reading, getStartIndex(reading));
        narration.play();
        refreshUpcomingLessons();
        return 'started';
      }
    }
    restoreStatus(previousStatus);
    return 'unplayable';
  }

  return {
    refreshUpcomingLessons,
    playNextLesson: () => playFirstPlayable(listNextLessonIds()),

    playPlaylist(playlistId, startLessonId) {
      if (playlistId !== store.getState().playlistId) {
        narration.clearReading();
        store.setState({ ...NO_PLAYLIST, playlistId });
      }
      const lessonIds = findLessonIds() ?? [];
      const startIndex = Math.max(
        lessonIds.findIndex((lessonId) => lessonId === startLessonId),
        0,
      );
      return playFirstPlayable(lessonIds.slice(startIndex), positions.getResumeIndex);
    },

    playPreviousLesson() {
      const currentLessonId = store.getState().reading?.id;
      return playFirstPlayable(
        listPlayedLessonIds()
          .filter((lessonId) => lessonId !== currentLessonId)
          .reverse(),
      );
    },

    clearCurrentSkipReason() {
      const { reading, skipReasons } = store.getState();
      if (reading && skipReasons[reading.id]) setSkipReason(reading.id, undefined);
    },

    skipCurrentLesson(reason) {
      const { reading, playlistId } = store.getState();
      if (!reading || playlistId === null) return;
      setSkipReason(reading.id, reason);
      if (reason === 'locked') narration.clearReading();
      // Excluding skipped lessons ends the cycle when a repeating playlist has only failing ones.
      const { skipReasons } = store.getState();
      void playFirstPlayable(listNextLessonIds().filter((lessonId) => !skipReasons[lessonId]));
    },
  };
}
