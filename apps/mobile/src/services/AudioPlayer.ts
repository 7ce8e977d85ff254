export interface ChannelStatus {
  /** `buffering`: asked to play, but waiting for data. After `failed`, the source must be loaded again. */
  state: 'paused' | 'buffering' | 'playing' | 'ended' | 'failed';
  positionMs: number;
}

/** One native player. Commands may be given before the source has loaded; none of them throws. */
export interface AudioChannel {
  /** Replaces the source with an absolute `url`, paused at its start. */
  loadSource(url: string): void;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  /** Keeps the pitch, and also applies to later sources. */
  setRate(rate: number): void;
  /**
   * Reports the position while playing, and each change of state that no command asked for: a call or the
   * lock screen pausing or resuming, a stall, the end, a failure. Returns a function that unsubscribes.
   */
  subscribe(listener: (status: ChannelStatus) => void): () => void;
}

export interface LockScreenMetadata {
  title: string;
  subtitle: string;
  artworkUrl: string;
}

/** Two channels, so that hearing a word discards neither the narration's buffer nor its position. */
export interface AudioPlayer {
  /** Lessons and Daily Reads. The lock screen controls this channel. */
  narration: AudioChannel;
  /** Words, single sentences and recordings. */
  clip: AudioChannel;
  showLockScreenControls(metadata: LockScreenMetadata): void;
  hideLockScreenControls(): void;
}
