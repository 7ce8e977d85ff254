import type { StoreApi } from 'zustand/vanilla';
import type { Reading } from '@/domain/reading/Reading';

export type PlaybackStatus = 'paused' | 'loading' | 'playing' | 'ended' | 'failed';

/** `all` repeats the playlist, or the reading if it plays alone. */
export type RepeatMode = 'off' | 'sentence' | 'all';

/** `offline`: the lesson needs a connection. `unavailable`: it has no narration, or that failed to load. */
export type SkipReason = 'locked' | 'offline' | 'unavailable';

export interface PlaybackState {
  /** The current lesson or Daily Read. */
  reading: Reading | null;
  status: PlaybackStatus;
  positionMs: number;
  sentenceIndex: number;
  repeatMode: RepeatMode;
  /** Counts play and seek commands. A reader that was scrolled away follows the narration again after one. */
  commandCount: number;
  /** Null when the reading plays alone. */
  playlistId: string | null;
  upcomingLessonIds: readonly string[];
  /** Why lessons of the playlist were skipped, by lesson id. */
  skipReasons: Readonly<Partial<Record<string, SkipReason>>>;
}

export type PlaybackStateStore = StoreApi<PlaybackState>;

export const NO_PLAYLIST = { playlistId: null, upcomingLessonIds: [], skipReasons: {} };
export const NO_READING = { reading: null, status: 'paused', positionMs: 0, sentenceIndex: 0 } as const;

/** Tells whether the narration is playing or about to, so that a control offers Pause. */
export function isPlaybackActive(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'loading';
}
